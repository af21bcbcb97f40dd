import { z } from 'zod';
import { FACTIONS, LINES } from 'domain/auctions';
import { createPersistedStore } from 'stores/persistence';

/** The pickers of the Auctions tab. */
export const useAuctionSelectionStore = createPersistedStore({
    name: 'auctionSelection',
    version: 1,
    schemas: {
        line: z.enum(LINES),
        ruleset: z.string(),
        faction: z.enum(FACTIONS),
        realmSlugByRegion: z.record(z.string(), z.string())
    },
    defaults: { line: 'retail', ruleset: 'normal', faction: 'alliance', realmSlugByRegion: {} }
});
