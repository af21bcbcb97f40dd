package main

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"ninefold/server/internal/application"
	"ninefold/server/internal/auction"
	"ninefold/server/internal/game"
	"ninefold/server/internal/media"
)

// Ids that have existed for many years.
const (
	checkLocale  = game.LocaleEnglish
	checkClassID = 1  // Warrior
	checkSpecID  = 71 // Arms
	checkAffixID = 10 // Fortified
)

func (c *checkCommand) checkKeystoneEndpoints(ctx context.Context, app *application.Application) {
	client := app.Publisher
	c.startCheck("keystone season")(client.FetchCurrentKeystoneSeason(ctx, c.region))
	c.startCheck("affix")(client.FetchAffix(ctx, c.region, checkLocale, checkAffixID))
	period, err := client.FetchCurrentPeriod(ctx, c.region)
	c.startCheck("keystone period")(period, err)
	boards, err := client.FetchLeaderboards(ctx, c.region)
	if c.startCheck("leaderboard index")(boards, err) {
		c.startCheck("leaderboard")(client.FetchLeaderboardAffixes(ctx, c.region, boards[0], period.ID))
		c.startCheck("keystone dungeon")(client.FetchDungeon(ctx, c.region, checkLocale, boards[0].DungeonID))
	}
}

func (c *checkCommand) checkStaticEndpoints(ctx context.Context, app *application.Application) {
	client := app.Publisher
	c.startCheck("class index")(client.FetchBuild(ctx, c.region, game.LineRetail))
	c.startCheck("Forever class index")(client.FetchBuild(ctx, c.region, game.LineForever))
	c.startCheck("class")(client.FetchClass(ctx, c.region, checkLocale, checkClassID))
	for _, raid := range app.Season.Vault.Raids {
		c.startCheck(fmt.Sprint("raid ", raid.ID))(client.FetchInstance(ctx, c.region, checkLocale, raid.ID))
	}
	iconURL, err := client.FetchIconURL(ctx, c.region, media.KindClass, checkClassID)
	if c.startCheck("media")(iconURL, err) {
		c.startCheck("picture host")(client.DownloadPicture(ctx, iconURL))
	}
	treeIDs, err := client.FetchTalentTreeIDs(ctx, c.region)
	if c.startCheck("talent tree index")(treeIDs, err) {
		c.startCheck("talent tree")(client.FetchRawSpec(ctx, c.region, checkLocale, treeIDs[checkSpecID], checkSpecID))
	}
	names, err := client.FetchTalentNames(ctx, c.region)
	if c.startCheck("talent index")(names, err) && len(names) > 0 {
		newestID := slices.Max(slices.Collect(maps.Keys(names)))
		c.startCheck("talent")(client.FetchTalentDetails(ctx, c.region, checkLocale, newestID))
	}
	c.startCheck("Forever talent trees")(client.FetchForeverTrees(ctx, c.region, checkLocale, checkClassID))
}

func (c *checkCommand) checkMarketEndpoints(ctx context.Context, app *application.Application) {
	client := app.Publisher
	checkMarket := func(name string, market auction.Market) {
		market.Region = c.region
		c.startCheck(name)(client.FetchSnapshot(ctx, market, time.Time{}))
	}
	c.startCheck("token price")(client.FetchTokenPrice(ctx, c.region))
	checkMarket("commodities", auction.Market{Kind: auction.KindCommodities})
	realms, err := client.FetchRealms(ctx, c.region)
	if c.startCheck("realm search")(realms, err) && len(realms) > 0 {
		checkMarket("realm auctions", auction.Market{Kind: auction.KindRealm, PublisherID: realms[0].ConnectedRealmID})
	}
	for _, ruleset := range app.Season.Auctions.Rulesets {
		if slices.Contains(ruleset.Regions, c.region) {
			house := auction.Market{Kind: auction.KindHouse, RulesetID: ruleset.ID, PublisherID: ruleset.Houses["neutral"]}
			checkMarket("Forever auctions, "+ruleset.Name, house)
		}
	}
	for _, catalog := range []auction.Catalog{
		auction.CatalogRetail, auction.CatalogPets, auction.CatalogForever, auction.CatalogClassicEra,
	} {
		c.startCheck("item catalog, " + catalog.Name)(client.FetchCatalogPage(ctx, c.region, catalog, 1))
	}
}

func (c *checkCommand) checkCharacterEndpoints(ctx context.Context, app *application.Application) {
	client, address := app.Publisher, c.character
	if address.NameSlug == "" {
		fmt.Fprintln(c.output, "skipped  character endpoints: -character is not set")
		return
	}
	c.startCheck("character summary")(client.FetchSummary(ctx, address, checkLocale))
	c.startCheck("character status")(client.FetchValidity(ctx, address))
	c.startCheck("character portrait")(client.FetchPortraitURL(ctx, address))
	c.startCheck("character equipment")(client.FetchEquipment(ctx, address, checkLocale))
	c.startCheck("character statistics")(client.FetchTotals(ctx, address))
	c.startCheck("character talents")(client.FetchActiveLoadout(ctx, address))
	c.startCheck("character keystone profile")(client.FetchKeystoneProfile(ctx, address, checkLocale))
	c.startCheck("character keystone season")(client.FetchKeystoneSeason(ctx, address, checkLocale, app.Season.Vault.SeasonID))
	c.startCheck("character raids")(client.FetchRaidEncounters(ctx, address, checkLocale))
	c.startCheck("character dungeons")(client.FetchDungeonEncounters(ctx, address, checkLocale))
	c.startCheck("character achievement statistics")(client.FetchAchievementStatistics(ctx, address))
	c.startCheck("character quests")(client.FetchCompletedQuests(ctx, address))
}

func (c *checkCommand) checkForeverCharacterEndpoints(ctx context.Context, app *application.Application) {
	client, address := app.Publisher, c.foreverCharacter
	if address.NameSlug == "" {
		fmt.Fprintln(c.output, "skipped  Forever character endpoints: -forever-character is not set")
		return
	}
	c.startCheck("Forever summary")(client.FetchSummary(ctx, address, checkLocale))
	c.startCheck("Forever statistics")(client.FetchForeverStats(ctx, address, checkLocale))
	c.startCheck("Forever talents")(client.FetchSpecializations(ctx, address, checkLocale))
	c.startCheck("Forever professions")(client.FetchProfessions(ctx, address, checkLocale))
	c.startCheck("Forever honor")(client.FetchHonor(ctx, address, checkLocale))
	c.startCheck("Forever reputations")(client.FetchReputations(ctx, address, checkLocale))
	gear, err := client.FetchEquipment(ctx, address, checkLocale)
	if c.startCheck("Forever equipment")(gear, err) && len(gear) > 0 {
		c.startCheck("Forever item")(client.FetchForeverItemLevel(ctx, c.region, gear[0].ItemID))
	}
}
