import { StyleSheet, View } from 'react-native';
import { colors, withAlpha } from 'assets/theme';

const CELL_COLORS = [
    [colors.raid, colors.raid, null],
    [colors.dungeons, colors.dungeons, colors.dungeons],
    [colors.world, null, null]
];

const getLitStyle = (color) => ({ backgroundColor: color, boxShadow: `0 0 22px ${withAlpha(color, 0.45)}` });

/** Ninefold's mark: a partly unlocked vault. */
export function Logo() {
    return (
        <View aria-hidden style={styles.grid}>
            {CELL_COLORS.map((rowColors, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    {rowColors.map((color, columnIndex) => (
                        <View key={columnIndex} style={[styles.cell, color && getLitStyle(color)]} />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: 10 },
    row: { flexDirection: 'row', gap: 10 },
    cell: { width: 46, height: 46, borderRadius: 13, backgroundColor: colors.fillStrong }
});
