import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

let nextToastId = 1;

/**
 * Shows a message for a few seconds, replacing the previous one.
 *
 * @param {string} message Translated text.
 * @param {{actionLabel?: string, onAction?: () => void}} [action]
 */
export function showToast(message, action) {
    useToastStore.setState({ toast: { id: nextToastId++, message, ...action } });
}

/** Hides the toast `id`, unless another one has replaced it. */
export function dismissToast(id) {
    useToastStore.setState((state) => (state.toast?.id === id ? { toast: null } : state));
}
