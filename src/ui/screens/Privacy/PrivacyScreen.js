/** SEAM */
export function PrivacyScreen() {
    return null;
}
