package publisher

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/characterdetail"
)

const (
	recordedHunter  = "level10_hunter"
	recordedWarrior = "level32_warrior"
	recordedPriest  = "level60_priest"
)

// newForeverSampleClient serves the recorded Forever character called name at foreverTestAddress.
func newForeverSampleClient(t *testing.T, name string) *Client {
	samples := map[string]string{}
	for _, resource := range []string{
		"status", "equipment", "statistics", "specializations", "professions", "pvp-summary", "reputations",
	} {
		file := "market/forever/character_" + strings.ReplaceAll(resource, "-", "_") + "_" + name + ".json"
		samples["/profile/wow/character/first-last/"+resource] = file
	}
	return newSampleClient(t, samples)
}

func TestFetchValidity_AcceptsTheRecordedForeverCharacters(t *testing.T) {
	for _, name := range []string{recordedHunter, recordedWarrior, recordedPriest} {
		t.Run(name, func(t *testing.T) {
			actual, err := newForeverSampleClient(t, name).FetchValidity(t.Context(), foreverTestAddress)

			require.NoError(t, err)
			require.True(t, actual.Valid)
			require.Positive(t, actual.PublisherID)
		})
	}
}

func TestFetchPortraitURL_FindsTheRecordedForeverWarriorsAvatar(t *testing.T) {
	client := newSampleClient(t, map[string]string{
		"/profile/wow/character/first-last/character-media": "market/forever/character_media_level32_warrior.json",
	})

	actual, err := client.FetchPortraitURL(t.Context(), foreverTestAddress)

	require.NoError(t, err)
	require.Regexp(t, `^https://.+-avatar\.jpg$`, actual)
}

func TestFetchEquipment_MapsTheRecordedForeverCharacters(t *testing.T) {
	for name, expected := range map[string]struct {
		itemCount int
		ranged    string
		itemLevel *int
	}{
		recordedHunter:  {11, "Cracked Shortbow", new(8)},
		recordedWarrior: {17, "Quilboar Blaster", new(29)},
		recordedPriest:  {18, "Woestave", nil},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := newForeverSampleClient(t, name).FetchEquipment(t.Context(), foreverTestAddress, "en_US")

			require.NoError(t, err)
			require.Len(t, actual, expected.itemCount)
			require.Equal(t, expected.ranged, findGearSlot(actual, "RANGED").Name)
			require.Equal(t, expected.itemLevel, characterdetail.CalculateItemLevel(actual))
		})
	}
}

func TestFetchEquipment_MapsRecordedAmmo(t *testing.T) {
	actual, err := newForeverSampleClient(t, recordedHunter).FetchEquipment(t.Context(), foreverTestAddress, "en_US")

	require.NoError(t, err)
	require.Equal(t, []string{"Adds 1.5 damage per second"}, findGearSlot(actual, "AMMO").Properties)
}

func TestFetchProfessions_MapsTheRecordedCharacters(t *testing.T) {
	for name, expected := range map[string][]characterdetail.Profession{
		recordedHunter: {
			{ID: 186, Name: "Mining", IsPrimary: true, Skill: 4, Max: 75, RecipeCount: 2},
			{ID: 185, Name: "Cooking", Skill: 1, Max: 75, RecipeCount: 4},
		},
		recordedWarrior: {
			{ID: 186, Name: "Mining", IsPrimary: true, Skill: 152, Max: 225, RecipeCount: 8},
			{ID: 164, Name: "Blacksmithing", IsPrimary: true, Skill: 170, Max: 225, RecipeCount: 68},
			{ID: 185, Name: "Cooking", Skill: 42, Max: 75, RecipeCount: 6},
			{ID: 356, Name: "Fishing", Skill: 23, Max: 75, RecipeCount: 2},
			{ID: 129, Name: "First Aid", Skill: 188, Max: 225, RecipeCount: 13},
		},
		recordedPriest: {
			{ID: 197, Name: "Tailoring", IsPrimary: true, Skill: 245, Max: 300, RecipeCount: 51},
			{ID: 333, Name: "Enchanting", IsPrimary: true, Skill: 300, Max: 300, RecipeCount: 84},
			{ID: 185, Name: "Cooking", Skill: 209, Max: 225, RecipeCount: 22},
			{ID: 356, Name: "Fishing", Skill: 43, Max: 75, RecipeCount: 2},
			{ID: 129, Name: "First Aid", Skill: 54, Max: 150, RecipeCount: 3},
		},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := newForeverSampleClient(t, name).FetchProfessions(t.Context(), foreverTestAddress, "en_US")

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestFetchProfessions_ReadsASkillThatHasNoTier(t *testing.T) {
	client := newFixedBodyClient(t, `{"secondaries": [{"profession": {"id": 356, "name": "Fishing"}, "skill_points": 9, "max_skill_points": 75}]}`)

	actual, err := client.FetchProfessions(t.Context(), foreverTestAddress, "en_US")

	require.NoError(t, err)
	require.Equal(t, []characterdetail.Profession{{ID: 356, Name: "Fishing", Skill: 9, Max: 75}}, actual)
}

func TestFetchHonor_MapsTheRecordedCharacters(t *testing.T) {
	for name, expected := range map[string]characterdetail.Honor{
		recordedHunter: {Battlegrounds: []characterdetail.Battleground{}},
		recordedWarrior: {Honor: 59, Battlegrounds: []characterdetail.Battleground{
			{ID: 489, Name: "Warsong Gulch", Played: 1, Won: 1}, {ID: 2997, Name: "Darkspear Islands", Played: 1, Won: 1},
		}},
		recordedPriest: {Battlegrounds: []characterdetail.Battleground{}},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := newForeverSampleClient(t, name).FetchHonor(t.Context(), foreverTestAddress, "en_US")

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestFetchReputations_MapsTheRecordedCharactersHighestFirst(t *testing.T) {
	for name, expected := range map[string]struct {
		count   int
		highest characterdetail.Reputation
	}{
		recordedHunter:  {4, characterdetail.Reputation{FactionID: 72, Faction: "Stormwind", Standing: "Friendly", Tier: 4, Value: 4075, Max: 6000}},
		recordedWarrior: {13, characterdetail.Reputation{FactionID: 81, Faction: "Thunder Bluff", Standing: "Honored", Tier: 5, Value: 6312, Max: 12000}},
		recordedPriest:  {17, characterdetail.Reputation{FactionID: 72, Faction: "Stormwind", Standing: "Revered", Tier: 6, Value: 3756, Max: 21000}},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := newForeverSampleClient(t, name).FetchReputations(t.Context(), foreverTestAddress, "en_US")

			require.NoError(t, err)
			require.Len(t, actual, expected.count)
			require.Equal(t, expected.highest, actual[0])
		})
	}
}

func TestFetchSpecializations_MapsTheRecordedCharacters(t *testing.T) {
	for name, expected := range map[string]map[string]int{
		recordedHunter:  {},
		recordedWarrior: {"Fury": 23},
		recordedPriest:  {"Discipline": 12, "Holy": 3, "Shadow Magic": 36},
	} {
		t.Run(name, func(t *testing.T) {
			specializations, err := newForeverSampleClient(t, name).FetchSpecializations(t.Context(), foreverTestAddress, "en_US")

			require.NoError(t, err)
			actual := map[string]int{}
			for _, specialization := range specializations {
				actual[specialization.Name] = specialization.SpentPoints
			}
			require.Equal(t, expected, actual)
		})
	}
}

func TestFetchSpecializations_IgnoresTheInactiveGroup(t *testing.T) {
	client := newFixedBodyClient(t, `{"specialization_groups": [
		{"is_active": false, "specializations": [{"specialization": {"id": 26}, "spent_points": 31}]},
		{"is_active": true, "specializations": [{"specialization": {"id": 256}, "spent_points": 5}]}]}`)

	actual, err := client.FetchSpecializations(t.Context(), foreverTestAddress, "en_US")

	require.NoError(t, err)
	require.Equal(t, []characterdetail.Specialization{{ID: 256, SpentPoints: 5, RankByTalentID: map[int]int{}}}, actual)
}
