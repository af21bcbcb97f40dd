/** SEAM */
export function ReminderButton() {
    return null;
}
