import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { refreshControlColors, screenContentStyle } from 'ui/components/ScreenScrollView';
import { Text } from 'ui/primitives/Text';
import { RosterBanner } from 'ui/widgets/RosterBanner';
import { BoardHeader, BoardRow, BoardSkeletonRows } from './BoardRows';
import { ClosestRewards } from './ClosestRewards';
import { PastWeeks } from './PastWeeks';
import { VaultPlaceholder } from './VaultPlaceholder';
import { WaitingRewards } from './WaitingRewards';

/** The rendered height in screens. FlatList's default of 21 exceeds the largest account's board. */
const WINDOW_SIZE = 5;

/**
 * A signed-in player's Vault tab. The board's rows are the list's items, and the other sections surround them.
 *
 * @param {{model: ReturnType<typeof import('./useVaultScreen').useVaultScreen>}} props
 */
export function VaultList({ model }) {
    const { t } = useTranslation();
    const { characters, loadingCount, rosterQuery, refresh, isRefreshing, openCharacter } = model;
    const hasVaults = characters.length > 0;
    const listRef = useRef(null);
    useScrollToTop(listRef);

    const renderItem = ({ item, index }) => (
        <BoardRow
            character={item}
            showsRealm={characters.some(({ id, name }) => name === item.name && id !== item.id)}
            isLast={index === characters.length - 1 && loadingCount === 0}
            onOpen={openCharacter}
        />
    );

    return (
        <FlatList
            ref={listRef}
            data={characters}
            renderItem={renderItem}
            windowSize={WINDOW_SIZE}
            contentContainerStyle={screenContentStyle}
            refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} {...refreshControlColors} />}
            ListHeaderComponent={
                <View style={styles.header}>
                    <RosterBanner query={rosterQuery} onRetry={refresh} />
                    {hasVaults && (
                        <>
                            <WaitingRewards characters={characters} />
                            <ClosestRewards characters={characters} onOpenCharacter={openCharacter} />
                            <BoardHeader />
                        </>
                    )}
                </View>
            }
            ListEmptyComponent={<VaultPlaceholder model={model} />}
            ListFooterComponent={
                hasVaults && (
                    <>
                        <BoardSkeletonRows count={loadingCount} />
                        <Text variant='caption' color={colors.textSecondary} style={styles.legend}>
                            {t('vault.board.legend')}
                        </Text>
                        <PastWeeks characters={characters} />
                    </>
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.lg },
    legend: { marginTop: spacing.sm, marginBottom: spacing.lg }
});
