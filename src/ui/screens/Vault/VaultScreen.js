/** SEAM */
export function VaultScreen() {
    return null;
}
