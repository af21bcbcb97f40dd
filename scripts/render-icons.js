// Renders the vault mark as the app icons, the launch screen mark and the notification icon.
const { mkdir } = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Ninefold/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ROWS = [
    { color: '#F5A24B', unlockedCount: 2 },
    { color: '#8CF7FF', unlockedCount: 3 },
    { color: '#DBA1FF', unlockedCount: 1 }
];

// The mark is 100 units wide.
const SLOT_SIZE = 29;
const SLOT_PITCH = 35.5;

function drawSlots(getPaint) {
    const slots = ROWS.flatMap(({ color, unlockedCount }, rowIndex) =>
        [0, 1, 2].map((columnIndex) => {
            const position = `x="${columnIndex * SLOT_PITCH}" y="${rowIndex * SLOT_PITCH}"`;
            const paint = getPaint(columnIndex < unlockedCount, color);
            return `<rect ${position} width="${SLOT_SIZE}" height="${SLOT_SIZE}" rx="8" ${paint}/>`;
        })
    );
    return slots.join('');
}

const COLOR_MARK =
    `<g filter="url(#glow)" opacity="0.5">${drawSlots((isUnlocked, color) => `fill="${isUnlocked ? color : 'none'}"`)}</g>` +
    drawSlots((isUnlocked, color) => (isUnlocked ? `fill="${color}"` : 'fill="#ECECF4" opacity="0.16"'));

// Android tints these and reads only their alpha channel.
const MONOCHROME_MARK = drawSlots((isUnlocked) => `fill="#FFFFFF" opacity="${isUnlocked ? 1 : 0.35}"`);

/** Centers a mark on a square canvas. `markRatio` is the share of the canvas's width that it takes. */
function composeSvg({ mark, markRatio, backgroundRadius }) {
    const margin = (100 - 100 * markRatio) / 2;
    const background =
        backgroundRadius === undefined
            ? ''
            : `<rect width="100" height="100" rx="${backgroundRadius}" fill="url(#ground)"/>`;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 100 100">
        <filter id="glow" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="5"/></filter>
        <radialGradient id="ground" cx="0.1" cy="0" r="1.1">
            <stop stop-color="#2A2D6B"/><stop offset="1" stop-color="#03052E"/>
        </radialGradient>
        ${background}<g transform="translate(${margin} ${margin}) scale(${markRatio})">${mark}</g>
    </svg>`;
}

// Android masks an adaptive icon and a launch mark to a circle, which a ratio of 0.44 stays within.
const LAUNCH_MARK = { mark: COLOR_MARK, markRatio: 0.44 };

const IMAGES = [
    {
        file: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
        size: 1024,
        mark: COLOR_MARK,
        markRatio: 0.64,
        backgroundRadius: 0
    },
    ...[2, 3].map((scale) => ({
        file: `${IOS_DIRECTORY}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
        size: 288 * scale,
        ...LAUNCH_MARK
    })),
    { file: `${ANDROID_DIRECTORY}/drawable-xxxhdpi/launch_mark.png`, size: 288 * 4, ...LAUNCH_MARK },
    ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => {
        const mipmapDirectory = `${ANDROID_DIRECTORY}/mipmap-${density}`;
        return [
            {
                file: `${mipmapDirectory}/ic_launcher.png`,
                size: 48 * scale,
                mark: COLOR_MARK,
                markRatio: 0.64,
                backgroundRadius: 22
            },
            { file: `${mipmapDirectory}/ic_launcher_foreground.png`, size: 108 * scale, ...LAUNCH_MARK },
            {
                file: `${mipmapDirectory}/ic_launcher_monochrome.png`,
                size: 108 * scale,
                ...LAUNCH_MARK,
                mark: MONOCHROME_MARK
            },
            {
                file: `${ANDROID_DIRECTORY}/drawable-${density}/ic_notification.png`,
                size: 24 * scale,
                mark: MONOCHROME_MARK,
                markRatio: 0.84
            }
        ];
    })
];

async function renderImage({ file, size, ...composition }) {
    const filePath = path.join(PROJECT_DIRECTORY, file);
    const image = sharp(Buffer.from(composeSvg(composition))).resize(size);
    // The App Store rejects an icon that has an alpha channel.
    const isOpaque = composition.backgroundRadius === 0;
    await mkdir(path.dirname(filePath), { recursive: true });
    await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(filePath);
}

Promise.all(IMAGES.map(renderImage)).then(() => console.log(`Rendered ${IMAGES.length} images.`));
