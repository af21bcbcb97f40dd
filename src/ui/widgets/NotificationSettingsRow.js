/** SEAM */
export function NotificationSettingsRow() {
    return null;
}
