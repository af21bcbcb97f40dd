/** SEAM */
export function TalentsScreen() {
    return null;
}
