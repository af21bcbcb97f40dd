const COPPER_PER_SILVER = 100;
export const COPPER_PER_GOLD = 10_000;

/**
 * @param {number} copper A non-negative integer.
 * @returns {{gold: number, silver: number, copper: number}}
 */
export function splitCopper(copper) {
    return {
        gold: Math.floor(copper / COPPER_PER_GOLD),
        silver: Math.floor((copper % COPPER_PER_GOLD) / COPPER_PER_SILVER),
        copper: copper % COPPER_PER_SILVER
    };
}

/**
 * Returns the non-zero denominations of a price, largest first. A price of zero is "0 copper".
 *
 * @param {number} copper
 * @returns {{unit: 'gold' | 'silver' | 'copper', amount: number}[]}
 */
export function listCoins(copper) {
    const coins = Object.entries(splitCopper(copper))
        .map(([unit, amount]) => ({ unit, amount }))
        .filter((coin) => coin.amount > 0);
    return coins.length > 0 ? coins : [{ unit: 'copper', amount: 0 }];
}
