import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { spacing } from 'assets/theme';
import { SORT_ORDERS } from 'domain/roster';
import { getRowPosition } from 'ui/components/CardRow';
import { OptionSheet } from 'ui/components/OptionSheet';
import { Screen } from 'ui/components/Screen';
import { refreshControlColors, screenContentStyle } from 'ui/components/ScreenScrollView';
import { SectionTitle } from 'ui/components/SectionTitle';
import { RosterBanner } from 'ui/widgets/RosterBanner';
import { AffixStrip } from './AffixStrip';
import { CharacterActionsSheet } from './CharacterActionsSheet';
import { CharacterRow } from './CharacterRow';
import { HomeHeader } from './HomeHeader';
import { LowLevelToggleRow } from './LowLevelToggleRow';
import { ManageRosterSheet } from './ManageRosterSheet';
import { ResetCard } from './ResetCard';
import { RosterActions } from './RosterActions';
import { RosterPlaceholder } from './RosterPlaceholder';
import { useHomeScreen } from './useHomeScreen';

/** A title and the rows that fit below the summary on the tallest phone. */
const INITIAL_ITEM_COUNT = 8;

/** The account's week: the reset, the affixes and every character with its vault. */
export function HomeScreen() {
    const { t } = useTranslation();
    const home = useHomeScreen();
    const { query, roster, actions, filter, sheet } = home;
    const listRef = useRef(null);
    useScrollToTop(listRef);

    useEffect(() => {
        listRef.current.scrollToOffset({ offset: 0, animated: false });
    }, [filter.isOpen, filter.text]);

    function renderItem({ item, index }) {
        if (item.type === 'title') {
            return (
                <SectionTitle
                    title={t(`home.groups.${item.groupName}`)}
                    actionLabel={t('home.sort.action')}
                    onAction={index === 0 && roster.characters.length > 1 ? () => sheet.open('sort') : undefined}
                    style={[styles.title, index > 0 && styles.laterTitle]}
                />
            );
        }
        const position = getRowPosition(item.rowIndex, item.rowCount);
        if (item.type === 'lowLevelToggle') {
            return (
                <LowLevelToggleRow
                    count={item.count}
                    maxLevel={roster.maxLevel}
                    isExpanded={home.showsLowLevels}
                    onPress={home.toggleLowLevels}
                    {...position}
                />
            );
        }
        return (
            <CharacterRow
                character={item.character}
                maxLevel={roster.maxLevel}
                isRosterLoading={home.isLoadingRows}
                onOpen={home.openCharacter}
                onShowActions={sheet.openCharacterActions}
                onHide={actions.hide}
                {...position}
            />
        );
    }

    return (
        <Screen>
            <HomeHeader roster={roster} isLoadingRows={home.isLoadingRows} filter={filter} />
            <FlatList
                ref={listRef}
                data={home.items}
                renderItem={renderItem}
                initialNumToRender={INITIAL_ITEM_COUNT}
                keyboardDismissMode='on-drag'
                keyboardShouldPersistTaps='handled'
                contentContainerStyle={screenContentStyle}
                refreshControl={
                    <RefreshControl
                        refreshing={actions.isRefreshing}
                        onRefresh={actions.refresh}
                        {...refreshControlColors}
                    />
                }
                ListHeaderComponent={
                    !filter.isOpen && (
                        <View style={styles.summary}>
                            <RosterBanner query={query} onRetry={actions.refresh} style={styles.banner} />
                            <ResetCard characters={roster?.characters} onPress={home.openWeeklyReset} />
                            <AffixStrip onPress={home.openWeeklyReset} />
                        </View>
                    )
                }
                ListEmptyComponent={<RosterPlaceholder query={query} actions={actions} filterText={filter.text} />}
                ListFooterComponent={
                    roster?.characters.length > 0 &&
                    !filter.isOpen && (
                        <RosterActions roster={roster} actions={actions} onManage={() => sheet.open('manage')} />
                    )
                }
            />
            <OptionSheet
                visible={sheet.name === 'sort'}
                onClose={sheet.close}
                title={t('home.sort.title')}
                options={SORT_ORDERS.map((value) => ({ value, label: t(`home.sort.orders.${value}`) }))}
                value={home.sortOrder}
                onChange={home.setSortOrder}
            />
            {sheet.name === 'manage' && roster && (
                <ManageRosterSheet characters={roster.characters} actions={actions} onClose={sheet.close} />
            )}
            {sheet.character && (
                <CharacterActionsSheet character={sheet.character} actions={actions} onClose={sheet.close} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 6, paddingBottom: 6 },
    banner: { marginBottom: 6 },
    title: { marginBottom: spacing.sm },
    laterTitle: { marginTop: spacing.md }
});
