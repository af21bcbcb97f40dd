import { z } from 'zod';
import { REMINDER_LEAD_HOURS } from 'domain/vaultReminder';
import { createPersistedStore } from 'stores/persistence';

/** The orders of domain/roster that the vault board offers. */
export const BOARD_SORT_ORDERS = ['itemLevel', 'vault', 'lastPlayed', 'name'];

export const useVaultSettingsStore = createPersistedStore({
    name: 'vaultSettings',
    version: 1,
    schemas: {
        sortOrder: z.enum(BOARD_SORT_ORDERS),
        isReminderEnabled: z.boolean(),
        reminderLeadHours: z.literal(REMINDER_LEAD_HOURS)
    },
    defaults: { sortOrder: 'itemLevel', isReminderEnabled: false, reminderLeadHours: 12 }
});
