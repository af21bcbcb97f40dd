/**
 * Returns a colour with an opacity.
 *
 * @param {string} color A colour in the form #RRGGBB.
 * @param {number} alpha From 0 to 1.
 */
export function withAlpha(color, alpha) {
    const [red, green, blue] = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
    return `rgba(${red}, ${green}, ${blue}, ${alpha})`;
}

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const VIOLET = '#9095FF';
const PINK = '#DBA1FF';
const CYAN = '#8CF7FF';

export const colors = {
    background: '#03052E',
    tabBar: '#070A36',
    sheet: '#232B5D',
    backdrop: withAlpha('#01021A', 0.72),

    text: '#ECECF4',
    textSecondary: '#B1B5D1',
    textOnAccent: '#0B0D3A',

    accent: CYAN,
    accentPink: PINK,
    violet: VIOLET,

    raid: '#F5A24B',
    dungeons: CYAN,
    world: PINK,

    positive: '#5BE39B',
    negative: '#FF96A3',
    warning: '#FFD36B',
    danger: '#C0392B',

    gold: '#FFD36B',
    silver: '#C9CCDD',
    copper: '#D98E5B',

    border: withAlpha(WHITE, 0.07),
    borderStrong: withAlpha(WHITE, 0.14),
    outline: withAlpha(VIOLET, 0.6),
    fill: withAlpha(WHITE, 0.07),
    fillStrong: withAlpha(WHITE, 0.11),
    track: withAlpha(BLACK, 0.38),
    selected: withAlpha(VIOLET, 0.38),
    transparent: 'transparent'
};

/** Keyed by the publisher's quality type. */
export const qualityColors = {
    POOR: '#A9ADCB',
    COMMON: '#E6E8F5',
    UNCOMMON: '#5BE39B',
    RARE: '#5AA9FF',
    EPIC: '#C77DFF',
    LEGENDARY: '#F5A24B',
    ARTIFACT: '#E6CC80',
    HEIRLOOM: '#4FD8FF'
};

/** The game's class colours, with the dark ones lightened to a contrast of 4.5 on a card. */
export const classColors = {
    warrior: '#C69B6D',
    paladin: '#F48CBA',
    hunter: '#AAD372',
    rogue: '#FFF468',
    priest: '#FFFFFF',
    deathKnight: '#FF6B7D',
    shaman: '#4DA6FF',
    mage: '#3FC7EB',
    warlock: '#A5A6FF',
    monk: '#00FF98',
    druid: '#FF7C0A',
    demonHunter: '#D583F2',
    evoker: '#4FC3A9'
};

/** Values for the `colors` prop of Gradient. */
export const gradients = {
    accent: [PINK, CYAN],
    card: [withAlpha(VIOLET, 0.2), withAlpha(VIOLET, 0.07)],
    sheet: [colors.sheet, '#12164A']
};

export const spacing = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, screen: 20, xl: 24 };

export const radii = { sm: 8, md: 12, lg: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, button: 50 };

/** Milliseconds. */
export const durations = { fast: 150, normal: 220, slow: 300 };

/** Each family name is both the file name (Android) and the PostScript name (iOS). */
export const fonts = {
    regular: 'HindVadodara-Regular',
    medium: 'HindVadodara-Medium',
    semibold: 'HindVadodara-SemiBold',
    bold: 'HindVadodara-Bold'
};

export const typography = {
    display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
    title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
    heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
    caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
    micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
    section: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18, letterSpacing: 1.2, textTransform: 'uppercase' }
};
