/** SEAM */
export function VaultTab() {
    return null;
}
