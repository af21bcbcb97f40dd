/** SEAM */
export function MarketScreen() {
    return null;
}
