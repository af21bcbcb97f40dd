/** SEAM */
export function HomeScreen() {
    return null;
}
