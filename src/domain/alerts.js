import { z } from 'zod';
import { COPPER_PER_GOLD } from 'domain/money';

/** @typedef {import('api/schema').components['schemas']['PriceAlert']} PriceAlert */
/** @typedef {Pick<PriceAlert, 'targetGold' | 'direction'>} AlertTarget */

export const MAX_ALERTS_PER_REGION = 5;
const MAX_TARGET_GOLD = 10_000_000;
export const ALERT_DIRECTIONS = ['below', 'above'];

/** Digits in groups of three with one kind of separator, such as 200,000 or 200.000 or 200 000. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}([,.' ])\d{3}(\1\d{3})*$/;

/**
 * Reads a whole amount of gold as a player types it.
 * @param {string} text
 * @returns {number | null} Null for a fraction, a negative number or other text.
 */
export function parseGold(text) {
    // NFKC turns full-width digits and no-break spaces into their ASCII forms.
    const normalized = text.normalize('NFKC').trim();
    const isWholeNumber = /^\d+$/.test(normalized) || GROUPED_DIGITS.test(normalized);
    return isWholeNumber ? Number(normalized.replace(/\D/g, '')) : null;
}

/** Validates the alert form. The messages are locale keys. */
export const alertFormSchema = z.object({
    direction: z.enum(ALERT_DIRECTIONS),
    targetGold: z
        .string()
        .trim()
        .min(1, 'market.form.targetRequired')
        .transform(parseGold)
        .pipe(
            z
                .number('market.form.targetNotWhole')
                .min(1, 'market.form.targetOutOfRange')
                .max(MAX_TARGET_GOLD, 'market.form.targetOutOfRange')
        )
});

/**
 * Reports whether the price is at or beyond the target, in which case the alert waits for the next crossing.
 * @param {AlertTarget} target
 * @param {number} priceCopper
 */
export function isTargetReached({ targetGold, direction }, priceCopper) {
    const targetCopper = targetGold * COPPER_PER_GOLD;
    return direction === 'above' ? priceCopper >= targetCopper : priceCopper <= targetCopper;
}

/**
 * Returns how far the price has to move to reach the target, as a fraction of the price.
 * @param {AlertTarget} target
 * @param {number} priceCopper
 */
export function getTargetDistance({ targetGold }, priceCopper) {
    return Math.abs(targetGold * COPPER_PER_GOLD - priceCopper) / priceCopper;
}

/**
 * Suggests a target a given fraction away from the price, rounded to three significant digits.
 * @param {number} priceCopper
 * @param {PriceAlert['direction']} direction
 * @param {number} fraction
 */
export function suggestTargetGold(priceCopper, direction, fraction) {
    const gold = (priceCopper / COPPER_PER_GOLD) * (direction === 'above' ? 1 + fraction : 1 - fraction);
    return Math.min(Math.max(Math.round(Number(gold.toPrecision(3))), 1), MAX_TARGET_GOLD);
}
