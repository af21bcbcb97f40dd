package publisher

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/season"
	"ninefold/server/internal/vault"
)

// calculateRecordedVault returns the vault of the recorded character in US period 969, which is in season 12.
func calculateRecordedVault(t *testing.T) vault.Status {
	const characterPath = "/profile/wow/character/realm/name"
	client := newSampleClient(t, map[string]string{
		characterPath + "/encounters/raids":        "profile/character-encounters-raids.json",
		characterPath + "/encounters/dungeons":     "profile/character-encounters-dungeons.json",
		characterPath + "/mythic-keystone-profile": "profile/character-mythic-keystone-profile.json",
	})
	address := character.Address{Region: game.RegionUS, Line: game.LineRetail, RealmSlug: "realm", NameSlug: "name"}
	raids, err := client.FetchRaidEncounters(t.Context(), address, game.LocaleEnglish)
	require.NoError(t, err)
	dungeons, err := client.FetchDungeonEncounters(t.Context(), address, game.LocaleEnglish)
	require.NoError(t, err)
	keystones, err := client.FetchKeystoneProfile(t.Context(), address, game.LocaleEnglish)
	require.NoError(t, err)

	data, err := season.Load("")
	require.NoError(t, err)
	rules := data.Vault
	rules.SeasonID, rules.Raids = 12, []season.Raid{{ID: 1200}, {ID: 1207}, {ID: 1208}}
	rules.DungeonInstanceIDs = []int{1196, 1197, 1198, 1199, 1201, 1202, 1203, 1204}

	reset := time.UnixMilli(1721746800000)
	logoutAt := reset.Add(4 * 24 * time.Hour)
	observation := vault.NewObservation(character.Character{LastLogoutAt: logoutAt, FetchedAt: logoutAt}, character.Activity{
		Raids:           character.Document[[]character.Instance]{Value: raids, Found: true, LastLogoutAt: logoutAt},
		Dungeons:        character.Document[[]character.Instance]{Value: dungeons, Found: true, LastLogoutAt: logoutAt},
		KeystoneProfile: character.Document[character.KeystoneProfile]{Value: keystones, Found: true, LastLogoutAt: logoutAt},
	}, rules)
	period := vault.Period{Week: game.GetWeek(reset, reset), ID: 969, SeasonID: 12}
	return vault.Calculate([]vault.Observation{observation}, nil, period, rules)
}

func TestRecordedVault_CountsBossesListedTwiceOnce(t *testing.T) {
	var bossIDs []int
	for _, boss := range calculateRecordedVault(t).Rows.Raid.Activities {
		bossIDs = append(bossIDs, boss.SourceID)
	}

	assert.ElementsMatch(t, []int{2522, 2529, 2530}, bossIDs)
}

func TestRecordedVault_DoesNotCountKeystonesAgainAsMythicKills(t *testing.T) {
	assert.Equal(t, []int{8, 8, 8}, calculateRecordedVault(t).DungeonRuns)
}

func TestRecordedVault_UnlocksAtLeastTwoSlots(t *testing.T) {
	status := calculateRecordedVault(t)

	assert.Equal(t, 2, status.SlotsUnlocked)
	assert.Equal(t, vault.AccuracyLowerBound, status.Rows.World.Accuracy)
}
