/** SEAM */
export function useVaultReminder() {
    return null;
}
