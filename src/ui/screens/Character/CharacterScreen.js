/** SEAM */
export function CharacterScreen() {
    return null;
}
