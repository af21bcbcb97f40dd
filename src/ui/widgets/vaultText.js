/** @typedef {import('api/schema').components['schemas']['VaultGrade']} VaultGrade */

const MAX_REMINDER_NAME_COUNT = 5;

/**
 * Returns a grade in words: "Heroic", "+10" or "Tier 8".
 *
 * @param {import('i18next').TFunction} t
 * @param {VaultGrade} grade
 */
export function formatGrade(t, { difficulty, level }) {
    if (level) {
        return t(difficulty ? 'vault.grades.keyLevel' : 'vault.grades.tier', { level });
    }
    return t(difficulty ? `vault.difficulties.${difficulty}` : 'vault.grades.unknown');
}

/**
 * Returns a grade's reward: "318", or "302+" when it may be higher.
 *
 * @param {import('i18next').TFunction} t
 * @param {VaultGrade} grade
 */
export function formatItemLevel(t, { itemLevel, isMinimum }) {
    return isMinimum ? t('vault.slot.minimum', { itemLevel }) : String(itemLevel);
}

/**
 * Returns a row's count in words: "5 bosses", "At least 3 runs" or "None yet".
 *
 * @param {import('i18next').TFunction} t
 * @param {import('domain/vault').VaultRowName} rowName
 * @param {import('domain/vault').VaultRow} row
 */
export function formatRowCount(t, rowName, { count, accuracy }) {
    if (count > 0) {
        const text = t(`vault.counts.${rowName}`, { count });
        return accuracy === 'lowerBound' ? t('vault.counts.atLeast', { text }) : text;
    }
    return t(accuracy === 'exact' ? 'vault.counts.none' : 'vault.counts.noneSeen');
}

/**
 * Returns the title and body of the reminder notification.
 *
 * @param {import('i18next').TFunction} t
 * @param {import('domain/vaultReminder').ReminderPlan} plan
 * @param {number} leadHours
 */
export function formatReminder(t, { characters, isCurrentWeek }, leadHours) {
    const firstNames = characters
        .slice(0, MAX_REMINDER_NAME_COUNT)
        .map(({ name, emptySlotCount }) =>
            isCurrentWeek ? t('vault.reminder.character', { name, count: emptySlotCount }) : name
        )
        .join(', ');
    const unnamedCount = characters.length - MAX_REMINDER_NAME_COUNT;
    const names =
        unnamedCount > 0 ? t('vault.reminder.namesWithMore', { names: firstNames, count: unnamedCount }) : firstNames;
    return {
        title: t('vault.reminder.notificationTitle', { count: leadHours }),
        body: t(isCurrentWeek ? 'vault.reminder.body' : 'vault.reminder.laterWeekBody', { names })
    };
}
