import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';
import { spacing } from 'assets/theme';
import { getRowPosition } from 'ui/components/CardRow';
import { refreshControlColors, screenContentStyle } from 'ui/components/ScreenScrollView';
import { SectionTitle } from 'ui/components/SectionTitle';
import { SectionView } from 'ui/screens/Character/SectionView';
import { QueryBanner } from 'ui/widgets/QueryBanner';

/** Enough to fill the tallest phone. Each group's header and footer count as cells. */
const INITIAL_CELL_COUNT = 12;

const renderGroupTitle = ({ section }) =>
    section.title ? <SectionTitle title={section.title} style={styles.spaced} /> : null;
const renderGroupGap = () => <View style={styles.spaced} />;

/**
 * SectionView for a section that is a long list of cards. It scrolls by itself and is virtualized.
 *
 * @template Item
 * @param {object} props Also accepts `query`, `name` and `glyph`, as in SectionView.
 * @param {(data: any) => {key: string, title?: string, data: Item[]}[]} props.listGroups One group per card.
 * @param {(item: Item) => string | number} props.getKey
 * @param {(item: Item, position: {isFirst: boolean, isLast: boolean}) => import('react').ReactNode} props.renderRow
 * @param {() => void} props.onRefresh
 * @param {boolean} props.isRefreshing
 */
export function SectionListView({ query, name, glyph, listGroups, getKey, renderRow, onRefresh, isRefreshing }) {
    const { state, data } = query.data?.[name] ?? {};
    const hasRows = state === 'ready' && data.length > 0;

    return (
        <SectionList
            sections={hasRows ? listGroups(data) : []}
            keyExtractor={(item) => String(getKey(item))}
            renderItem={({ item, index, section }) => renderRow(item, getRowPosition(index, section.data.length))}
            renderSectionHeader={renderGroupTitle}
            renderSectionFooter={renderGroupGap}
            stickySectionHeadersEnabled={false}
            initialNumToRender={INITIAL_CELL_COUNT}
            contentContainerStyle={screenContentStyle}
            refreshControl={
                <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} {...refreshControlColors} />
            }
            ListHeaderComponentStyle={hasRows ? undefined : styles.placeholder}
            ListHeaderComponent={
                <>
                    <QueryBanner query={query} style={styles.spaced} />
                    <SectionView query={query} name={name} glyph={glyph} bannerStyle={styles.spaced} />
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    spaced: { marginBottom: spacing.md },
    placeholder: { flexGrow: 1 }
});
