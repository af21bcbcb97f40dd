package publisher

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/talent"
)

func parseActiveLoadout(t *testing.T, specializations string) *talent.Loadout {
	t.Helper()
	var body talentSpecializationsJSON
	content := `{"active_specialization": {"id": 63}, "specializations": [` + specializations + `]}`
	require.NoError(t, json.Unmarshal([]byte(content), &body))
	return body.findActiveLoadout()
}

func TestFindActiveLoadout_IsNilWithoutTheLoadoutsField(t *testing.T) {
	require.Nil(t, parseActiveLoadout(t, `{"specialization": {"id": 63}}`))
}

func TestFindActiveLoadout_TakesTheActiveLoadoutOfTheActiveSpec(t *testing.T) {
	actual := parseActiveLoadout(t, `
		{"specialization": {"id": 62}, "loadouts": [{"is_active": true, "selected_spec_talents": [{"id": 1, "rank": 1}]}]},
		{"specialization": {"id": 63}, "loadouts": [
			{"is_active": false, "selected_spec_talents": [{"id": 2, "rank": 1}]},
			{"is_active": true, "selected_spec_talents": [{"id": 3, "rank": 1, "tooltip": {"talent": {"id": 30}}}]}]}`)

	require.Equal(t, &talent.Loadout{SpecID: 63, Nodes: []talent.Selection{{NodeID: 3, Rank: 1, TalentID: 30}}}, actual)
}

func TestFindActiveLoadout_SkipsGrantedNodes(t *testing.T) {
	actual := parseActiveLoadout(t, `{"specialization": {"id": 63}, "loadouts": [
		{"is_active": true, "selected_class_talents": [{"id": 1, "rank": 1, "default_points": 1}]}]}`)

	require.Empty(t, actual.Nodes)
}

func TestFindActiveLoadout_SumsTheTiersOfTheApexNode(t *testing.T) {
	actual := parseActiveLoadout(t, `{"specialization": {"id": 63}, "loadouts": [{"is_active": true, "selected_spec_talents": [
		{"id": 9, "rank": 1, "tooltip": {"talent": {"id": 90}}},
		{"id": 9, "rank": 2, "tooltip": {"talent": {"id": 91}}},
		{"id": 9, "rank": 1, "tooltip": {"talent": {"id": 92}}}]}]}`)

	require.Equal(t, []talent.Selection{{NodeID: 9, Rank: 4}}, actual.Nodes)
}

func TestFetchActiveLoadout_ReadsARecordedCharacter(t *testing.T) {
	client := newSampleClient(t, map[string]string{
		"/profile/wow/character/realm/name/specializations": "talents/character-specializations/character-specializations_rogue_12.0.1.json",
	})
	address := character.Address{Region: game.RegionUS, Line: game.LineRetail, RealmSlug: "realm", NameSlug: "name"}

	actual, err := client.FetchActiveLoadout(t.Context(), address)

	require.NoError(t, err)
	require.Equal(t, []int{261, 53}, []int{actual.SpecID, *actual.HeroTreeID})
	pointCount := 0
	for _, selection := range actual.Nodes {
		pointCount += selection.Rank
	}
	const level80Points, heroSelectionRank = 31 + 30 + 10, 1
	require.Equal(t, level80Points+heroSelectionRank, pointCount)
}
