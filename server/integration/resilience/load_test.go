package resilience_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
)

const playerCount = 500

// productionRateLimits restores the defaults that testserver lifts.
var productionRateLimits = map[string]string{"RATE_LIMIT_ADDRESS": "", "RATE_LIMIT_ACCOUNT": "", "RATE_LIMIT_SIGN_IN": ""}

type playerRequest struct {
	method, path string
	body         any
}

// listSessionRequests returns what a player's app sends while its user visits each tab.
func listSessionRequests(characterID string) []playerRequest {
	return []playerRequest{
		{http.MethodGet, "/week?region=eu", nil},
		{http.MethodGet, rosterPath, nil},
		{http.MethodGet, "/affixes?region=eu", nil},
		{http.MethodGet, "/token?region=eu", nil},
		{http.MethodPut, "/alerts", exampleAlert},
		{http.MethodGet, "/classes?region=eu", nil},
		{http.MethodGet, "/auctions?region=eu&line=retail&q=ore", nil},
		{http.MethodGet, "/characters/" + characterID, nil},
		{http.MethodGet, rosterPath, nil},
	}
}

func TestLoad_FiveHundredPlayersOnTwoInstancesGetOnlySuccesses(t *testing.T) {
	first := testserver.Start(t, productionRateLimits, map[string]string{"REGIONS": "eu"})
	first.Clock.Freeze(testTime)
	instances := []*testserver.Server{first, first.StartInstance()}
	var (
		sessions []func() []string
		group    sync.WaitGroup
	)
	for index := range playerCount {
		sessions = append(sessions, prepareSession(instances, index))
	}

	failures := make([][]string, playerCount)
	for index, runSession := range sessions {
		group.Go(func() { failures[index] = runSession() })
	}
	group.Wait()

	require.Empty(t, slices.Concat(failures...))
}

// prepareSession signs a player in and returns a function that alternates its requests between the instances and
// lists those that failed.
func prepareSession(instances []*testserver.Server, playerIndex int) func() []string {
	accountID, address := int64(1000+playerIndex), fmt.Sprintf("198.18.%d.%d", playerIndex/256, playerIndex%256)
	character := standin.Character{Region: game.RegionEU, RealmSlug: "draenor", Name: fmt.Sprint("Player", playerIndex), Level: 90}
	instances[0].Publisher.AddCharacters(accountID, character)
	guest := instances[0].NewClient("")
	guest.Address = address
	token := guest.SignIn(accountID, game.RegionEU).AccessToken
	return func() (failures []string) {
		for index, request := range listSessionRequests(character.FormatID()) {
			client := instances[(playerIndex+index)%len(instances)].NewClient(token)
			client.Address = address
			if response := client.Send(request.method, request.path, request.body); response.Status/100 != 2 {
				failures = append(failures, fmt.Sprintf("%s %s: %s", request.method, request.path, response.Body))
			}
		}
		return failures
	}
}
