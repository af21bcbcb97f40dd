/** SEAM */
export function SettingsScreen() {
    return null;
}
