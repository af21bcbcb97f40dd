import { showToast } from 'stores/toast';

const TOOLBAR_CLEARANCE = 54;

/**
 * Shows a toast above the calculator's toolbar, so that Undo and Save stay within reach.
 * @param {string} message
 */
export function showCalculatorToast(message) {
    showToast(message, { clearance: TOOLBAR_CLEARANCE });
}
