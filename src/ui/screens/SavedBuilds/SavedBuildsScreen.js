/** SEAM */
export function SavedBuildsScreen() {
    return null;
}
