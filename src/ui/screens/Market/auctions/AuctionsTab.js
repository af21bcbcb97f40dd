import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from 'assets/theme';
import { getMarketKey, MAX_SEARCH_LENGTH } from 'domain/auctions';
import { useIsOnline } from 'stores/network';
import { useRegion } from 'stores/settings';
import { SearchField } from 'ui/components/SearchField';
import { MarketPickers } from './MarketPickers';
import { SearchPrompt } from './SearchPrompt';
import { SearchResults } from './SearchResults';
import { useMarketSelection } from './useMarketSelection';
import { useSearchQuery } from './useSearchQuery';

/**
 * The market pickers and the search field, over the results or a prompt.
 *
 * @param {{isActive: boolean, onSelectTab: (name: string) => void, onSubtitleChange: (text: string | null) => void}} props
 */
export function AuctionsTab({ isActive, onSelectTab, onSubtitleChange }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const region = useRegion();
    const selection = useMarketSelection();
    const search = useSearchQuery();
    const [openPicker, setOpenPicker] = useState(null);
    const openRealmPicker = useCallback(() => setOpenPicker('realm'), []);
    const isEnabled = useIsFocused() && isActive && selection.isResolved;
    const contentProps = { market: selection.market, isEnabled, onSubtitleChange };

    return (
        <>
            <View style={styles.controls}>
                <MarketPickers selection={selection} openPicker={openPicker} onOpenPicker={setOpenPicker} />
                <SearchField
                    label={t('auctions.search.label')}
                    value={search.text}
                    onChangeText={search.setText}
                    onSubmitEditing={search.submit}
                    maxLength={MAX_SEARCH_LENGTH}
                    disabled={!isOnline}
                />
            </View>
            {search.query ? (
                // The key keeps one market's results from standing in for another's while those load.
                <SearchResults
                    key={`${region}:${getMarketKey(selection.market)}`}
                    {...contentProps}
                    query={search.query}
                    realmSlug={selection.realm?.slug}
                    onChooseRealm={openRealmPicker}
                />
            ) : (
                <SearchPrompt
                    {...contentProps}
                    isTooShort={search.isTooShort}
                    onSuggest={search.setText}
                    onOpenWatchlist={() => onSelectTab('watchlist')}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    controls: { gap: spacing.xs, marginTop: -spacing.xs, marginBottom: spacing.md, marginHorizontal: spacing.screen }
});
