// Package characterdetail_test checks GET /characters/{characterId} against the stand-in publisher.
package characterdetail_test

import (
	"maps"
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/character"
	"ninefold/server/internal/characterdetail"
	"ninefold/server/internal/game"
)

const (
	mageID   = "eu-argent-dawn-emberlyn"
	druidID  = "eu-argent-dawn-thornhide"
	hunterID = "eu-forever-brann-stonebrow"
)

type player struct {
	*testserver.Server
	client *testserver.Client
}

// signIn starts a server, lets arrange change the publisher, and loads the roster of the spec account.
func signIn(t *testing.T, arrange ...func(*standin.Server)) player {
	server := testserver.Start(t)
	// No test crosses a reset.
	server.Clock.Set(game.GetDefaultWeek(game.RegionEU, time.Now()).Start.Add(game.WeekDuration / 2))
	for _, change := range arrange {
		change(server.Publisher)
	}
	p := player{server, server.SignIn(standin.SpecAccountID, game.RegionEU)}
	p.client.Get("/characters?region=eu")
	p.WaitUntilIdle()
	return p
}

func (p player) refreshRoster() {
	p.Clock.Advance(time.Minute)
	p.client.Send(http.MethodPost, "/characters/refresh?region=eu", nil)
	p.WaitUntilIdle()
}

func (p player) requestDetail(id string, locale game.Locale) characterdetail.Detail {
	return testserver.Decode[characterdetail.Detail](p.client.Get("/characters/" + url.PathEscape(id) + "?locale=" + string(locale)))
}

// getDetail asks again while a section is loading, as the app does.
func (p player) getDetail(id string, locale game.Locale) characterdetail.Detail {
	for {
		detail := p.requestDetail(id, locale)
		if !slices.Contains(slices.Collect(maps.Values(listStates(detail))), characterdetail.StateLoading) {
			return detail
		}
	}
}

// listStates returns the state of each section that detail has, by its JSON name.
func listStates(detail characterdetail.Detail) map[string]characterdetail.State {
	states := map[string]characterdetail.State{}
	addState(states, "gear", detail.Gear)
	addState(states, "totals", detail.Totals)
	addState(states, "mythicPlus", detail.MythicPlus)
	addState(states, "raids", detail.Raids)
	addState(states, "stats", detail.Stats)
	addState(states, "talents", detail.Talents)
	addState(states, "professions", detail.Professions)
	addState(states, "honor", detail.Honor)
	addState(states, "reputations", detail.Reputations)
	return states
}

func addState[T any](states map[string]characterdetail.State, name string, section *characterdetail.Section[T]) {
	if section != nil {
		states[name] = section.State
	}
}

func findItem(detail characterdetail.Detail, slot string) characterdetail.GearItem {
	items := *detail.Gear.Data
	return items[slices.IndexFunc(items, func(item characterdetail.GearItem) bool { return item.Slot == slot })]
}

func TestGetDetail_RefusesAGuest(t *testing.T) {
	p := signIn(t)

	require.Equal(t, http.StatusUnauthorized, p.NewClient("").Get("/characters/"+mageID).Status)
}

func TestGetDetail_RefusesTheCharacterOfAnotherAccount(t *testing.T) {
	p := signIn(t)
	other := p.SignIn(standin.EmptyAccountID, game.RegionEU)

	other.Get("/characters/"+mageID).RequireProblem(http.StatusNotFound, "character_not_found")
}

func TestGetDetail_MakesNoPublisherCallForACachedCharacter(t *testing.T) {
	for _, id := range []string{mageID, hunterID} {
		t.Run(id, func(t *testing.T) {
			p := signIn(t)
			expected := p.getDetail(id, "en_US")
			p.WaitUntilIdle()
			p.Publisher.ClearRequests()

			actual := p.getDetail(id, "en_US")

			p.WaitUntilIdle()
			require.Equal(t, expected, actual)
			require.Empty(t, p.Publisher.ListRequests(""))
		})
	}
}

func TestGetDetail_FetchesAgainAfterALogout(t *testing.T) {
	p := signIn(t)
	p.getDetail(mageID, "en_US")
	p.Publisher.UpdateCharacter(mageID, func(c *standin.Character) { c.ItemLevel = 320 })
	p.Publisher.LogOut(mageID)
	p.refreshRoster()
	p.getDetail(mageID, "en_US")
	p.WaitUntilIdle()

	actual := p.getDetail(mageID, "en_US")

	require.Equal(t, new(324), findItem(actual, "HEAD").ItemLevel)
}

func TestGetDetail_PartialNotFoundEmptiesOnlyGear(t *testing.T) {
	p := signIn(t)
	p.Publisher.UpdateCharacter(mageID, func(c *standin.Character) { c.MissingResources = []string{"/equipment"} })

	actual := listStates(p.getDetail(mageID, "en_US"))

	require.Equal(t, map[string]characterdetail.State{
		"gear": "missing", "totals": "ready", "mythicPlus": "ready", "raids": "ready",
	}, actual)
}

func TestGetDetail_AnUnreadableResourceFailsOnlyItsSection(t *testing.T) {
	p := signIn(t)
	p.Publisher.AddFault(standin.Fault{Match: "/reputations", Body: new("<html>Bad gateway</html>")})

	actual := listStates(p.getDetail(hunterID, "en_US"))

	require.Equal(t, map[string]characterdetail.State{
		"gear": "ready", "stats": "ready", "talents": "ready", "professions": "ready", "honor": "ready",
		"reputations": "failed",
	}, actual)
}

func TestGetDetail_RecoversFromAFailureUnaided(t *testing.T) {
	p := signIn(t)
	p.Publisher.AddFault(standin.Fault{Match: "/equipment", Body: new("<html>")})
	p.getDetail(mageID, "en_US")
	p.Publisher.ClearFaults()

	actual := p.getDetail(mageID, "en_US")

	require.Equal(t, characterdetail.StateReady, actual.Gear.State)
}

func TestGetDetail_AnswersWhileOneResourceHangs(t *testing.T) {
	p := signIn(t)
	p.Publisher.AddFault(standin.Fault{Match: "/equipment", Hang: true})

	actual := p.requestDetail(mageID, "en_US")

	require.Equal(t, characterdetail.StateLoading, actual.Gear.State)
}

func TestGetDetail_KeepsStoredGearThroughAFailureAndMarksItStale(t *testing.T) {
	p := signIn(t)
	expected := p.getDetail(mageID, "en_US").Gear
	p.Publisher.LogOut(mageID)
	p.refreshRoster()
	p.Publisher.AddFault(standin.Fault{Match: "/equipment", Body: new(`{"equipped_items": [`)})

	actual := p.getDetail(mageID, "en_US").Gear

	expected.IsStale = true
	require.Equal(t, expected, actual)
}

func TestGetDetail_HasNoSectionsForAnUnavailableCharacter(t *testing.T) {
	p := signIn(t)
	p.getDetail(mageID, "en_US")
	p.Publisher.UpdateCharacter(mageID, func(c *standin.Character) { c.IsMissing = true })
	p.refreshRoster()

	actual := p.getDetail(mageID, "en_US")

	require.Equal(t, characterdetail.Detail{CharacterID: mageID, Line: "retail", Status: character.StatusUnavailable}, actual)
}

func TestGetDetail_OpensACharacterWhoseIDIsNotASCII(t *testing.T) {
	p := signIn(t, func(publisher *standin.Server) {
		publisher.AddCharacters(standin.SpecAccountID,
			standin.Character{Region: "eu", Name: "달빛검", RealmSlug: "aggra-português", Level: 20, ItemLevel: 30})
	})

	actual := p.getDetail("eu-aggra-português-달빛검", "en_US")

	require.Equal(t, characterdetail.StateReady, actual.Gear.State)
}
