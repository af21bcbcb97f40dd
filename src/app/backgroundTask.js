/** SEAM */
export function runBackgroundTask() {
    return null;
}
