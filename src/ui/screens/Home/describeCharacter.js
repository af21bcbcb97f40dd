/**
 * Returns the line under a character's name: "Fire Mage · Draenor", which starts with the level
 * for Forever and below the level cap.
 *
 * @param {import('api/characters').Character} character
 * @param {number} maxLevel
 * @param {import('i18next').TFunction} t
 */
export function describeCharacter(character, maxLevel, t) {
    const { line, level, specName, className, realmName, rulesetName } = character;
    const isForever = line === 'forever';
    const role =
        isForever || level < maxLevel
            ? t('home.row.levelAndClass', { level, specName, className })
            : t('home.row.specAndClass', { specName, className });
    return [role.replace(/ +/g, ' ').trim(), isForever ? rulesetName : realmName].filter(Boolean).join(' · ');
}
