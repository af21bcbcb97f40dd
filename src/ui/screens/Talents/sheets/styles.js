import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'assets/theme';

export const styles = StyleSheet.create({
    buttonRow: { flexDirection: 'row', gap: spacing.sm },
    button: { flex: 1, paddingHorizontal: spacing.sm },

    codeBox: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.track },
    divider: { height: 1, marginTop: spacing.xs, backgroundColor: colors.border },

    searchField: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
    searchList: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
    matchTexts: { flex: 1 },
    matchTitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    matchName: { flex: 1 },
    matchTreeName: { maxWidth: '40%' }
});
