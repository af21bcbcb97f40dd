import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { Text } from 'ui/primitives/Text';
import { calculateTreeLayout } from 'ui/widgets/talents/treeLayout';
import { TalentTree } from 'ui/widgets/TalentTree';

/** A tree with more columns gives up the screen margins, to keep its nodes large enough for a thumb. */
const MAX_COLUMNS_WITH_MARGINS = 7;
const HIGHLIGHT_OFFSET = 160;

/**
 * Scrolls its children and, below them, a tree. It brings the highlighted node into view.
 * @param {object} props Also accepts the props of TalentTree.
 * @param {import('domain/talents/rules').TalentTree | null} props.tree
 */
export function TreeScrollView({ tree, highlightedNodeId, children, ...treeProps }) {
    const { t } = useTranslation();
    const scrollViewRef = useRef(null);
    const windowWidth = useWindowDimensions().width;
    const width = windowWidth - (tree?.columnCount > MAX_COLUMNS_WITH_MARGINS ? 0 : 2 * spacing.md);

    useEffect(() => {
        const center = tree && calculateTreeLayout(tree, width).centers.get(highlightedNodeId);
        if (center) {
            scrollViewRef.current.scrollTo({ y: Math.max(0, center.y - HIGHLIGHT_OFFSET) });
        }
    }, [tree, width, highlightedNodeId]);

    return (
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
            {children}
            {tree && (
                <>
                    <TalentTree tree={tree} width={width} highlightedNodeId={highlightedNodeId} {...treeProps} />
                    <Text variant='caption' color={colors.textSecondary} align='center'>
                        {t('talents.hint')}
                    </Text>
                </>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.md }
});
