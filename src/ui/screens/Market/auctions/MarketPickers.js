import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from 'assets/theme';
import { FACTIONS, LINES } from 'domain/auctions';
import { useAuctionSelectionStore } from 'stores/auctionSelection';
import { BottomSheet } from 'ui/components/BottomSheet';
import { Chip } from 'ui/components/Chip';
import { OptionSheet } from 'ui/components/OptionSheet';
import { SegmentedControl } from 'ui/components/SegmentedControl';
import { useAuctionText } from 'ui/screens/Market/items/useAuctionText';
import { QueryPlaceholder } from 'ui/widgets/QueryView';

/**
 * The game-line segment, followed by the realm picker or by the ruleset and faction pickers.
 *
 * @param {object} props
 * @param {ReturnType<import('./useMarketSelection').useMarketSelection>} props.selection
 * @param {'realm' | 'ruleset' | 'faction' | null} props.openPicker
 * @param {(name: string | null) => void} props.onOpenPicker
 */
export function MarketPickers({ selection, openPicker, onOpenPicker }) {
    const { t } = useTranslation();
    const { formatRuleset } = useAuctionText();
    const { market, realm, ruleset, rulesets } = selection;

    const getSheetProps = (name) => ({
        visible: openPicker === name,
        title: t(`auctions.pickers.${name}`),
        onClose: () => onOpenPicker(null)
    });
    const renderChip = (name, label) => (
        <Chip
            dropdown
            label={label}
            accessibilityLabel={`${t(`auctions.pickers.${name}`)}: ${label}`}
            onPress={() => onOpenPicker(name)}
        />
    );

    return (
        <>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps='handled'
                style={styles.scrollView}
                contentContainerStyle={styles.row}
            >
                <SegmentedControl
                    label={t('auctions.pickers.line')}
                    options={LINES.map((line) => ({ value: line, label: t(`auctions.lines.${line}`) }))}
                    value={market.line}
                    onChange={(line) => useAuctionSelectionStore.save({ line })}
                />
                {market.line === 'forever' ? (
                    <>
                        {renderChip('ruleset', formatRuleset(ruleset))}
                        {renderChip('faction', t(`auctions.factions.${market.faction}`))}
                    </>
                ) : (
                    renderChip('realm', realm?.name ?? t('auctions.pickers.chooseRealm'))
                )}
            </ScrollView>

            <RealmSheet selection={selection} {...getSheetProps('realm')} />
            <OptionSheet
                {...getSheetProps('ruleset')}
                options={rulesets.map((option) => ({ value: option.key, label: formatRuleset(option) }))}
                value={ruleset.key}
                onChange={(key) => useAuctionSelectionStore.save({ ruleset: key })}
            />
            <OptionSheet
                {...getSheetProps('faction')}
                options={FACTIONS.map((faction) => ({
                    value: faction,
                    label: t(`auctions.factions.${faction}`),
                    description: faction === 'neutral' ? t('auctions.pickers.neutralDescription') : undefined
                }))}
                value={market.faction}
                onChange={(faction) => useAuctionSelectionStore.save({ faction })}
            />
        </>
    );
}

function RealmSheet({ selection: { realm, realmsQuery, selectRealm }, ...sheetProps }) {
    const { t } = useTranslation();
    if (!realmsQuery.data) {
        return (
            <BottomSheet {...sheetProps}>
                <QueryPlaceholder compact query={realmsQuery} />
            </BottomSheet>
        );
    }
    return (
        <OptionSheet
            {...sheetProps}
            searchLabel={t('auctions.pickers.searchRealms')}
            options={realmsQuery.data.realms.map(({ slug, name }) => ({ value: slug, label: name }))}
            value={realm?.slug}
            onChange={selectRealm}
        />
    );
}

const styles = StyleSheet.create({
    // The row scrolls under the screen's margins when long names do not fit.
    scrollView: { marginHorizontal: -spacing.screen },
    row: { alignItems: 'center', gap: 6, paddingHorizontal: spacing.screen }
});
