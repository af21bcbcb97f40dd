/** SEAM */
export function useAlertDelivery() {
    return null;
}
