// Package vault_test tests the vault through the real routes and jobs, PostgreSQL and the stand-in publisher.
package vault_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
	"ninefold/server/internal/httpapi"
	"ninefold/server/internal/vault"
)

const (
	accountID int64 = 100
	day             = 24 * time.Hour
	// conditionTimeout only ends a test that would otherwise hang.
	conditionTimeout = 2 * time.Minute
	pollInterval     = 20 * time.Millisecond
)

var (
	// saturday is far from every region's reset.
	saturday    = time.Date(2027, time.January, 9, 12, 0, 0, 0, time.UTC)
	nextEUReset = time.Date(2027, time.January, 13, 4, 0, 0, 0, time.UTC)
)

// player is a signed-in account with one character at the level cap, who last logged out ten days before saturday.
type player struct {
	*testserver.Client
	t           *testing.T
	server      *testserver.Server
	region      game.Region
	characterID string
}

func startServer(t *testing.T, settings ...map[string]string) *testserver.Server {
	t.Helper()
	server := testserver.Start(t, settings...)
	server.Clock.Freeze(saturday)
	return server
}

func buildCharacter(region game.Region, name string) standin.Character {
	lastLogoutAt := saturday.Add(-10 * day)
	return standin.Character{
		Region: region, Name: name, RealmSlug: "draenor", Level: standin.MaxLevel, LastLogoutAt: lastLogoutAt,
		Delves: slices.Repeat([]standin.Delve{{Tier: 8, At: lastLogoutAt}}, 20),
	}
}

// signIn adds the player's character and signs in. The roster has not been loaded yet.
func signIn(t *testing.T, server *testserver.Server, region game.Region) *player {
	t.Helper()
	subject := buildCharacter(region, "Mirel")
	server.Publisher.AddCharacters(accountID, subject)
	return &player{
		Client: server.SignIn(accountID, region), t: t, server: server, region: region, characterID: subject.FormatID(),
	}
}

// startPlayer returns an EU player whose baseline has been taken.
func startPlayer(t *testing.T) *player {
	t.Helper()
	p := signIn(t, startServer(t), game.RegionEU)
	p.refreshVault()
	return p
}

func (p *player) getRoster() httpapi.CharacterList {
	p.t.Helper()
	return testserver.Decode[httpapi.CharacterList](p.Get("/characters?region=" + string(p.region)))
}

// getVault returns the stored vault, before any refresh that reading it starts.
func (p *player) getVault() vault.Status {
	p.t.Helper()
	rows := p.getRoster().Characters
	index := slices.IndexFunc(rows, func(row httpapi.Character) bool { return row.ID == p.characterID })
	require.NotNil(p.t, rows[index].Vault)
	return *rows[index].Vault
}

// refreshVault pulls to refresh, late enough to be allowed, and returns the result.
func (p *player) refreshVault() vault.Status {
	p.t.Helper()
	p.server.Clock.Advance(10 * time.Second)
	require.Equal(p.t, http.StatusAccepted, p.Send(http.MethodPost, "/characters/refresh?region="+string(p.region), nil).Status)
	p.server.WaitUntilIdle()
	return p.getVault()
}

// play completes session an hour from now and logs out.
func (p *player) play(session standin.Session) {
	p.server.Clock.Advance(time.Hour)
	p.server.Publisher.Play(p.characterID, session)
}

func buildKills(bossCount int) standin.Session {
	var session standin.Session
	for _, boss := range standin.Raids[0].Bosses[:bossCount] {
		session.Kills = append(session.Kills, standin.Kill{RaidID: standin.Raids[0].ID, BossID: boss.ID, Difficulty: "HEROIC"})
	}
	return session
}

func buildDelves(count int) standin.Session {
	return standin.Session{Delves: slices.Repeat([]standin.Delve{{Tier: 8}}, count)}
}

func buildRun(dungeonIndex, keyLevel int) standin.Session {
	return standin.Session{Runs: []standin.Run{{DungeonID: standin.Dungeons[dungeonIndex].ID, KeyLevel: keyLevel}}}
}
