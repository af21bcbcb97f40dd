import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMarketStatus } from 'api/auctions';
import { spacing } from 'assets/theme';
import { useIsOnline } from 'stores/network';
import { useSettingsStore } from 'stores/settings';
import { Chip } from 'ui/components/Chip';
import { EmptyState } from 'ui/components/EmptyState';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { MarketStatusNotice } from 'ui/screens/Market/items/MarketStatusNotice';
import { QueryBanner } from 'ui/widgets/QueryBanner';
import { useSnapshotSubtitle } from './useSnapshotSubtitle';

const SUGGESTION_NAMES = ['ore', 'leather', 'flask', 'potion'];

/**
 * What the tab shows before a search: suggestions, the minimum length, or that search is offline.
 *
 * @param {object} props
 * @param {import('domain/auctions').Market} props.market
 * @param {boolean} props.isEnabled
 * @param {boolean} props.isTooShort
 * @param {(text: string) => void} props.onSuggest
 * @param {() => void} props.onOpenWatchlist
 * @param {(text: string | null) => void} props.onSubtitleChange
 */
export function SearchPrompt({ market, isEnabled, isTooShort, onSuggest, onOpenWatchlist, onSubtitleChange }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const statusQuery = useMarketStatus(market, { enabled: isEnabled });
    const status = statusQuery.data?.status;
    useSnapshotSubtitle(status, onSubtitleChange);

    // A search matches the data language or English, whatever the interface language is.
    const suggestionLanguage = useSettingsStore(({ dataLanguage }) => (dataLanguage === 'ko' ? 'ko' : 'en'));
    const suggestions = SUGGESTION_NAMES.map((name) => t(`auctions.suggestions.${name}`, { lng: suggestionLanguage }));

    return (
        <ScreenScrollView keyboardDismissMode='on-drag'>
            <QueryBanner query={statusQuery} />
            {isOnline ? (
                <>
                    <MarketStatusNotice status={status} />
                    <EmptyState
                        compact
                        glyph='gavel'
                        title={t(isTooShort ? 'auctions.search.tooShortTitle' : 'auctions.search.promptTitle')}
                        message={t('auctions.search.promptMessage')}
                        style={styles.prompt}
                    >
                        <View style={styles.suggestions}>
                            {suggestions.map((text) => (
                                <Chip key={text} label={text} onPress={() => onSuggest(text)} />
                            ))}
                        </View>
                    </EmptyState>
                </>
            ) : (
                <EmptyState
                    compact
                    glyph='unplugged'
                    title={t('auctions.search.offlineTitle')}
                    message={t('auctions.search.offlineMessage')}
                    actionLabel={t('auctions.search.openWatchlist')}
                    onAction={onOpenWatchlist}
                />
            )}
        </ScreenScrollView>
    );
}

const styles = StyleSheet.create({
    // At the top, the prompt stays visible above the keyboard.
    prompt: { flexGrow: 0, paddingHorizontal: 0 },
    suggestions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm }
});
