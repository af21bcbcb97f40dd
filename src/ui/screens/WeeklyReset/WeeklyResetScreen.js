/** SEAM */
export function WeeklyResetScreen() {
    return null;
}
