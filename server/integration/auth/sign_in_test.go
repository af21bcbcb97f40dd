package auth_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
)

// authorize signs the spec's account in up to our redirect to the app.
func authorize(client *testserver.Client) (code, verifier string) {
	authorizeURL, verifier := client.StartSignIn(game.RegionEU)
	return client.Get(client.Authorize(authorizeURL, "1")).GetLocation().Query().Get("code"), verifier
}

func TestSignIn_ReturnsAThirtyDaySession(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Freeze(time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC))

	session := server.NewClient("").SignIn(standin.SpecAccountID, game.RegionEU)

	require.Equal(t, "1", session.AccountID)
	require.Equal(t, "Tester#1001", session.Battletag)
	require.Equal(t, time.Date(2027, time.March, 31, 12, 0, 0, 0, time.UTC).UnixMilli(), session.ExpiresAt)
}

func TestStartSignIn_KeepsSecretsOutOfTheURL(t *testing.T) {
	authorizeURL, verifier := testserver.Start(t).NewClient("").StartSignIn(game.RegionEU)

	require.NotContains(t, authorizeURL, verifier)
	require.NotContains(t, authorizeURL, standin.ClientSecret)
}

func TestStartSignIn_RefusesBadBodies(t *testing.T) {
	client := testserver.Start(t, map[string]string{"REGIONS": "eu"}).NewClient("")
	for name, testCase := range map[string]struct {
		body   string
		status int
		code   string
	}{
		"unknown region":    {`{"region": "moon"}`, 400, "invalid_request"},
		"region not served": {`{"region": "us"}`, 400, "region_not_served"},
		"missing region":    {`{}`, 400, "invalid_request"},
		"malformed JSON":    {`{"region": `, 400, "invalid_request"},
		"oversized body":    {`{"region": "` + strings.Repeat("e", 70_000) + `"}`, 413, "body_too_large"},
	} {
		t.Log(name)
		client.Send(http.MethodPost, "/auth/start", testCase.body).RequireProblem(testCase.status, testCase.code)
	}
}

func TestCallback_RefusesAnUnknownState(t *testing.T) {
	testserver.Start(t).NewClient("").Get("/auth/callback?state=unknown&code=any").RequireProblem(400, "invalid_state")
}

func TestCallback_RefusesAReusedState(t *testing.T) {
	client := testserver.Start(t).NewClient("")
	authorizeURL, _ := client.StartSignIn(game.RegionEU)
	client.Get(client.Authorize(authorizeURL, "1"))

	client.Get(client.Authorize(authorizeURL, "1")).RequireProblem(400, "invalid_state")
}

func TestCallback_RefusesAWrongPublisherCode(t *testing.T) {
	client := testserver.Start(t).NewClient("")
	authorizeURL, _ := client.StartSignIn(game.RegionEU)
	parsed, err := url.Parse(authorizeURL)
	require.NoError(t, err)

	client.Get("/auth/callback?code=wrong&state="+parsed.Query().Get("state")).RequireProblem(400, "invalid_code")
}

func TestCallback_TellsTheAppOfACancelledSignIn(t *testing.T) {
	client := testserver.Start(t).NewClient("")
	authorizeURL, _ := client.StartSignIn(game.RegionEU)

	location := client.Get(client.Authorize(authorizeURL, "cancel")).GetLocation()

	require.Equal(t, "/auth/complete?error=access_denied", location.RequestURI())
}

func TestCallback_TellsTheAppOfADeclinedScope(t *testing.T) {
	client := testserver.Start(t).NewClient("")
	authorizeURL, _ := client.StartSignIn(game.RegionEU)

	location := client.Get(client.Authorize(strings.Replace(authorizeURL, "wow.profile", "openid", 1), "1")).GetLocation()

	require.Equal(t, "/auth/complete?error=scope_declined", location.RequestURI())
}

func TestCallback_TellsTheAppOfAPublisherOutage(t *testing.T) {
	server := testserver.Start(t)
	server.Publisher.AddFault(standin.Fault{Match: "/token", Status: 503})
	client := server.NewClient("")
	authorizeURL, _ := client.StartSignIn(game.RegionEU)

	location := client.Get(client.Authorize(authorizeURL, "1")).GetLocation()

	require.Equal(t, "/auth/complete?error=publisher_unavailable", location.RequestURI())
}

func TestExchange_RefusesAWrongVerifier(t *testing.T) {
	client := testserver.Start(t).NewClient("")
	code, _ := authorize(client)

	client.ExchangeCode(code, game.RegionEU, "wrong").RequireProblem(400, "invalid_code")
}

func TestExchange_KeepsTheCodeAfterAWrongVerifier(t *testing.T) {
	client := testserver.Start(t).NewClient("")
	code, verifier := authorize(client)
	client.ExchangeCode(code, game.RegionEU, "wrong")

	require.Equal(t, http.StatusOK, client.ExchangeCode(code, game.RegionEU, verifier).Status)
}

func TestExchange_RefusesAnotherRegion(t *testing.T) {
	client := testserver.Start(t).NewClient("")
	code, verifier := authorize(client)

	client.ExchangeCode(code, game.RegionUS, verifier).RequireProblem(400, "invalid_code")
}

func TestExchange_RefusesAReusedCode(t *testing.T) {
	client := testserver.Start(t).NewClient("")
	code, verifier := authorize(client)
	client.ExchangeCode(code, game.RegionEU, verifier)

	client.ExchangeCode(code, game.RegionEU, verifier).RequireProblem(400, "invalid_code")
}

func TestExchange_RefusesACodeAfterFiveMinutes(t *testing.T) {
	server := testserver.Start(t)
	client := server.NewClient("")
	code, verifier := authorize(client)
	server.Clock.Advance(5 * time.Minute)

	client.ExchangeCode(code, game.RegionEU, verifier).RequireProblem(400, "invalid_code")
}

func TestExchange_WorksOnAnotherInstance(t *testing.T) {
	server := testserver.Start(t)
	code, verifier := authorize(server.NewClient(""))

	response := server.StartInstance().NewClient("").ExchangeCode(code, game.RegionEU, verifier)

	require.Equal(t, http.StatusOK, response.Status)
}
