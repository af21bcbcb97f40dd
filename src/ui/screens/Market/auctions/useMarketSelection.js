import { useMemo } from 'react';
import { useAuctionRealms, useAuctionRulesets } from 'api/auctions';
import { useCharacters } from 'api/characters';
import { findDefaultRealmSlug } from 'domain/auctions';
import { useAuctionSelectionStore } from 'stores/auctionSelection';
import { useRegion } from 'stores/settings';

/** Resolves the pickers to a market of the current region. */
export function useMarketSelection() {
    const region = useRegion();
    const { line, ruleset: savedRulesetKey, faction, realmSlugByRegion } = useAuctionSelectionStore();
    const isForever = line === 'forever';
    const realmsQuery = useAuctionRealms({ enabled: !isForever });
    const rulesetsQuery = useAuctionRulesets({ enabled: isForever });
    const characters = useCharacters().data?.characters ?? [];

    const realmSlug = realmSlugByRegion[region] ?? findDefaultRealmSlug(characters);
    const realm = realmsQuery.data?.realms.find(({ slug }) => slug === realmSlug);
    // The saved ruleset may not exist in this region, and a region may have none.
    const rulesets = rulesetsQuery.data?.rulesets.length ? rulesetsQuery.data.rulesets : [{ key: savedRulesetKey }];
    const ruleset = rulesets.find(({ key }) => key === savedRulesetKey) ?? rulesets[0];

    const connectedRealmId = realm?.connectedRealmId ?? null;
    const market = useMemo(
        () =>
            isForever
                ? { line, ruleset: ruleset.key, faction, connectedRealmId: null }
                : { line, ruleset: null, faction: null, connectedRealmId },
        [connectedRealmId, faction, isForever, line, ruleset.key]
    );

    return {
        market,
        /** False while the list that decides the market is on its way. */
        isResolved: isForever ? !rulesetsQuery.isPending : !realmSlug || !realmsQuery.isPending,
        realm: isForever ? undefined : realm,
        realmsQuery,
        ruleset,
        rulesets,
        selectRealm: (slug) =>
            useAuctionSelectionStore.save({ realmSlugByRegion: { ...realmSlugByRegion, [region]: slug } })
    };
}
