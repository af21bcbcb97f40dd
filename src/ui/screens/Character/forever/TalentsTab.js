import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from 'assets/theme';
import { Card } from 'ui/components/Card';
import { Skeleton } from 'ui/components/Skeleton';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';
import { rowStyles } from 'ui/screens/Character/rowStyles';
import { SectionView } from 'ui/screens/Character/SectionView';
import { CardSkeleton } from 'ui/screens/Character/TabSkeleton';
import { TalentSheet } from 'ui/widgets/TalentSheet';
import { TalentTree } from 'ui/widgets/TalentTree';

/** A tree's name can be one long word, and has a third of the card's width. */
const MAX_TREE_NAME_FONT_SCALE = 1.15;

const ICON_KIND = 'forever-spell';

/**
 * A Forever character's three trees, read-only. It opens on the tree with the most points.
 *
 * @param {{query: import('@tanstack/react-query').UseQueryResult}} props
 */
export function TalentsTab({ query }) {
    const skeleton = (
        <>
            <CardSkeleton />
            <Skeleton width='100%' height={380} radius={radii.lg} />
        </>
    );
    return (
        <SectionView query={query} name='talents' glyph='spell-book' skeleton={skeleton}>
            {(trees) => <TreeViewer trees={trees} />}
        </SectionView>
    );
}

function TreeViewer({ trees }) {
    const { t } = useTranslation();
    const points = trees.map((entry) => entry.spentPoints);
    const highestPoints = Math.max(...points);
    const [treeIndex, setTreeIndex] = useState(points.indexOf(highestPoints));
    const [openNode, setOpenNode] = useState(null);
    const { tree, selections } = trees[treeIndex];
    const selectionByNodeId = useMemo(
        () => Object.fromEntries(selections.map((selection) => [selection.nodeId, selection])),
        [selections]
    );

    return (
        <>
            <Card style={styles.card}>
                <View style={rowStyles.line}>
                    <Text variant='title'>{points.join('/')}</Text>
                    <Text variant='caption' color={colors.textSecondary} align='right' style={rowStyles.fill}>
                        {t(highestPoints > 0 ? 'character.talents.hint' : 'character.talents.noPoints')}
                    </Text>
                </View>
                <View role='radiogroup' aria-label={t('character.talents.points')} style={styles.options}>
                    {trees.map((entry, index) => (
                        <TreeOption
                            key={entry.tree.id}
                            name={entry.tree.name}
                            spentPoints={entry.spentPoints}
                            isSelected={index === treeIndex}
                            onPress={() => setTreeIndex(index)}
                        />
                    ))}
                </View>
            </Card>
            <TalentTree
                readOnly
                tree={tree}
                selections={selectionByNodeId}
                iconKind={ICON_KIND}
                onNodePress={setOpenNode}
            />
            <TalentSheet
                node={openNode}
                selection={selectionByNodeId[openNode?.id]}
                iconKind={ICON_KIND}
                onClose={() => setOpenNode(null)}
            />
        </>
    );
}

function TreeOption({ name, spentPoints, isSelected, onPress }) {
    const { t } = useTranslation();

    return (
        <Touchable
            role='radio'
            label={t('character.talents.treeLabel', { name, count: spentPoints })}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.option, isSelected && styles.selectedOption]}
        >
            <Text variant='heading' color={spentPoints > 0 ? colors.gold : colors.textSecondary}>
                {spentPoints}
            </Text>
            <Text
                variant='micro'
                color={isSelected ? colors.text : colors.textSecondary}
                align='center'
                maxFontSizeMultiplier={MAX_TREE_NAME_FONT_SCALE}
            >
                {name}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    options: { flexDirection: 'row', gap: spacing.sm },
    option: {
        flex: 1,
        minHeight: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        paddingVertical: 6,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.transparent,
        backgroundColor: colors.fill
    },
    selectedOption: { borderColor: colors.outline, backgroundColor: colors.selected }
});
