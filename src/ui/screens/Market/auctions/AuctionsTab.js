/** SEAM */
export function AuctionsTab() {
    return null;
}
