package talents_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
	"ninefold/server/internal/talent"
)

const mageLoadoutPath = "/characters/eu-argent-dawn-emberlyn/loadout"

func countPoints(tree talent.Tree, loadout talent.Loadout) int {
	pointCount := 0
	for _, node := range tree.Nodes {
		for _, selection := range loadout.Nodes {
			if selection.NodeID == node.ID {
				pointCount += selection.Rank
			}
		}
	}
	return pointCount
}

func TestGetCharacterLoadout_FillsTheTreesOfTheActiveSpec(t *testing.T) {
	s := testserver.Start(t)

	loadout := testserver.Decode[talent.Loadout](s.SignIn(standin.SpecAccountID, game.RegionEU).Get(mageLoadoutPath))

	talents := getTalents(s, loadout.SpecID, game.LocaleEnglish)
	sunfury := talents.HeroTrees[1]
	require.Equal(t, []int{fireSpecID, sunfury.ID}, []int{loadout.SpecID, *loadout.HeroTreeID})
	require.Equal(t, []int{34, 34, 13},
		[]int{countPoints(talents.ClassTree, loadout), countPoints(talents.SpecTree, loadout), countPoints(sunfury, loadout)})
}

func TestGetCharacterLoadout_ExplainsAResponseWithoutLoadouts(t *testing.T) {
	s := testserver.Start(t)
	s.Publisher.SetLoadoutState(standin.LoadoutMissing)

	s.SignIn(standin.SpecAccountID, game.RegionEU).Get(mageLoadoutPath).RequireProblem(http.StatusNotFound, "loadout_missing")
}

func TestGetCharacterLoadout_ExplainsAMissingResource(t *testing.T) {
	s := testserver.Start(t)
	s.Publisher.AddFault(standin.Fault{Match: "/specializations", Status: http.StatusNotFound})

	s.SignIn(standin.SpecAccountID, game.RegionEU).Get(mageLoadoutPath).RequireProblem(http.StatusNotFound, "loadout_missing")
}

func TestGetCharacterLoadout_HasNoneForAForeverCharacter(t *testing.T) {
	client := testserver.Start(t).SignIn(standin.SpecAccountID, game.RegionEU)

	client.Get("/characters/eu-forever-brann-stonebrow/loadout").RequireProblem(http.StatusNotFound, "loadout_missing")
}

func TestGetCharacterLoadout_HidesAnotherAccountsCharacter(t *testing.T) {
	s := testserver.Start(t)
	s.SignIn(standin.SpecAccountID, game.RegionEU)

	s.SignIn(standin.EmptyAccountID, game.RegionEU).Get(mageLoadoutPath).RequireProblem(http.StatusNotFound, "character_not_found")
}

func TestGetCharacterLoadout_RefusesAGuest(t *testing.T) {
	require.Equal(t, http.StatusUnauthorized, testserver.Start(t).NewClient("").Get(mageLoadoutPath).Status)
}
