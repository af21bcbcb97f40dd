import { StyleSheet } from 'react-native';
import { spacing } from 'assets/theme';

/** The layouts that the rows of every tab share. */
export const rowStyles = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    compact: { paddingVertical: 10 },
    texts: { flex: 1, gap: 1 },
    textsWithBar: { flex: 1, gap: 6 },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    wrappingLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
    trailing: { alignItems: 'flex-end' }
});
