import { StyleSheet } from 'react-native';
import { spacing } from 'assets/theme';

/** The styles that the Vault tab's sections share. */
export const sectionStyles = StyleSheet.create({
    section: { gap: spacing.sm },
    fill: { flex: 1 }
});
