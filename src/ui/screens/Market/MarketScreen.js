import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from 'assets/theme';
import { useRegion } from 'stores/settings';
import { PillTabs } from 'ui/components/PillTabs';
import { Screen } from 'ui/components/Screen';
import { ScreenHeader } from 'ui/components/ScreenHeader';
import { AuctionsTab } from './auctions/AuctionsTab';
import { TokenTab } from './token/TokenTab';
import { WatchlistTab } from './watchlist/WatchlistTab';

const TAB_COMPONENTS = { token: TokenTab, auctions: AuctionsTab, watchlist: WatchlistTab };
const TAB_NAMES = Object.keys(TAB_COMPONENTS);

/**
 * The Market's header and tabs. The route parameter `tab` holds the selection. Each tab receives `isActive`,
 * `onSelectTab(name)` and `onSubtitleChange(text)`, whose text follows the region in the header.
 */
export function MarketScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const region = useRegion();
    const activeTab = useRoute().params?.tab ?? 'token';
    const [auctionsSubtitle, setAuctionsSubtitle] = useState(null);
    const [watchlistSubtitle, setWatchlistSubtitle] = useState(null);
    const subtitles = { auctions: auctionsSubtitle, watchlist: watchlistSubtitle };
    const subtitleSetters = { auctions: setAuctionsSubtitle, watchlist: setWatchlistSubtitle };

    function selectTab(tab) {
        Keyboard.dismiss();
        navigation.setParams({ tab });
    }

    return (
        <Screen>
            <ScreenHeader
                title={t('common.tabs.Market')}
                subtitle={[t(`common.regions.${region}`), subtitles[activeTab]].filter(Boolean).join(' · ')}
            />
            <PillTabs
                options={TAB_NAMES.map((name) => ({ value: name, label: t(`market.tabs.${name}`) }))}
                value={activeTab}
                onChange={selectTab}
                style={styles.tabs}
            />
            {TAB_NAMES.map((name) => (
                <TabPanel
                    key={name}
                    component={TAB_COMPONENTS[name]}
                    isActive={name === activeTab}
                    onSelectTab={selectTab}
                    onSubtitleChange={subtitleSetters[name]}
                />
            ))}
        </Screen>
    );
}

/** Mounts a tab on its first visit and then only hides it, so that its search and scroll position remain. */
function TabPanel({ component: Tab, isActive, ...tabProps }) {
    const [wasVisited, setWasVisited] = useState(isActive);
    if (isActive && !wasVisited) {
        setWasVisited(true);
    }
    return (
        wasVisited && (
            <View style={isActive ? styles.panel : styles.hiddenPanel}>
                <Tab isActive={isActive} {...tabProps} />
            </View>
        )
    );
}

const styles = StyleSheet.create({
    tabs: { marginTop: -spacing.xs, marginBottom: spacing.sm, marginHorizontal: spacing.screen },
    panel: { flex: 1 },
    hiddenPanel: { display: 'none' }
});
