import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

let nextToastId = 1;

/**
 * Shows a message for a few seconds, replacing the previous one.
 *
 * @param {string} message Translated text.
 * @param {object} [options]
 * @param {string} [options.actionLabel]
 * @param {() => void} [options.onAction]
 * @param {number} [options.clearance] Lifts the toast by this many dp, to clear controls above the tab bar.
 */
export function showToast(message, options) {
    useToastStore.setState({ toast: { id: nextToastId++, message, ...options } });
}

/** Hides the toast `id`, unless another one has replaced it. */
export function dismissToast(id) {
    useToastStore.setState((state) => (state.toast?.id === id ? { toast: null } : state));
}
