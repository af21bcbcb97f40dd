/** SEAM */
export function WatchlistTab() {
    return null;
}
