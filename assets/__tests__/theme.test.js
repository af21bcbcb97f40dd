import { classColors, colors, qualityColors } from 'assets/theme';

const MIN_CONTRAST = 4.5;

/** The opacity of the violet layer at a card's lightest edge. */
const CARD_OPACITY = 0.2;

const parseColor = (color) => [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);

function blendCard(surface) {
    const violet = parseColor(colors.violet);
    return parseColor(surface).map((channel, index) => channel + (violet[index] - channel) * CARD_OPACITY);
}

/** WCAG 2's relative luminance. */
function getLuminance(channels) {
    const [red, green, blue] = channels.map((value) =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const getContrast = (color, background) => (getLuminance(parseColor(color)) + 0.05) / (getLuminance(background) + 0.05);

test.each(Object.entries({ ...classColors, ...qualityColors, negative: colors.negative }))(
    '%s is readable on a card',
    (_name, color) => {
        expect(getContrast(color, blendCard(colors.background))).toBeGreaterThanOrEqual(MIN_CONTRAST);
    }
);

test('secondary text is readable on a card inside a sheet', () => {
    expect(getContrast(colors.textSecondary, blendCard(colors.sheet))).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test('a falling price is readable on a card inside a sheet', () => {
    expect(getContrast(colors.negative, blendCard(colors.sheet))).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
