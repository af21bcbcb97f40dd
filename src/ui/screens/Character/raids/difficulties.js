import { colors, qualityColors } from 'assets/theme';

const DIFFICULTY_COLORS = {
    LFR: qualityColors.UNCOMMON,
    NORMAL: qualityColors.RARE,
    HEROIC: qualityColors.EPIC,
    MYTHIC: qualityColors.LEGENDARY
};

/**
 * Returns the colour, name and column heading of a difficulty. One that the app does not know, such as the
 * 10-player mode of an old raid, keeps the publisher's name.
 *
 * @param {import('api/schema').components['schemas']['RaidProgress']} progress
 * @param {import('i18next').TFunction} t
 */
export function describeDifficulty({ difficulty, difficultyName }, t) {
    const fallbackName = difficultyName || t('character.raids.otherDifficulty');
    return {
        color: DIFFICULTY_COLORS[difficulty] ?? colors.violet,
        name: t(`character.raids.difficulties.${difficulty}`, { defaultValue: fallbackName }),
        shortName: t(`character.raids.shortDifficulties.${difficulty}`, { defaultValue: fallbackName.slice(0, 3) })
    };
}
