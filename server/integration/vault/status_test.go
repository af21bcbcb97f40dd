package vault_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
	"ninefold/server/internal/vault"
)

func TestVault_UnlocksFiveSlotsForSpecCharacter(t *testing.T) {
	server := startServer(t)
	p := &player{
		Client: server.SignIn(standin.SpecAccountID, game.RegionUS), t: t, server: server,
		region: game.RegionUS, characterID: "us-argent-dawn-emberlyn",
	}

	status := p.refreshVault()

	assert.Equal(t, 5, status.RaidKills)
	assert.Len(t, status.DungeonRuns, 8)
	assert.Equal(t, 0, status.WorldActivities)
	assert.Equal(t, 5, status.SlotsUnlocked)
}

func TestVault_CountsOverTimeKeys(t *testing.T) {
	p := startPlayer(t)
	p.play(buildRun(0, 5))
	p.play(buildRun(1, 4))
	p.play(buildRun(2, 2))
	p.play(standin.Session{Runs: []standin.Run{{DungeonID: standin.Dungeons[3].ID, KeyLevel: 6, IsOverTime: true}}})

	slots := p.refreshVault().Rows.Dungeons.Slots

	assert.Equal(t, []int{6, 2, 0}, []int{slots[0].Level, slots[1].Level, slots[2].Level})
}

func TestVault_CountsDelvesAndPreyHunts(t *testing.T) {
	p := startPlayer(t)
	p.play(buildDelves(3))
	p.play(standin.Session{Quests: []standin.Quest{{ID: 91211}}})

	assert.Equal(t, 4, p.refreshVault().WorldActivities)
}

func TestVault_LogsUnknownContentAndStillLoads(t *testing.T) {
	p := startPlayer(t)
	p.play(standin.Session{Kills: []standin.Kill{{RaidID: 9999, BossID: 1, Difficulty: "STORY"}}})

	assert.Equal(t, 0, p.refreshVault().RaidKills)
	assert.Contains(t, p.server.GetLog(), "raidId=9999 difficulty=STORY")
}

func TestVault_IsEmptyInNewSeasonForCharacterLastPlayedBeforeIt(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetSeason(19, game.GetDefaultWeek(game.RegionEU, saturday).Start)
	p := signIn(t, server, game.RegionEU)
	server.Publisher.UpdateCharacter(p.characterID, func(subject *standin.Character) {
		subject.Rating = 2650
		subject.Runs = []standin.Run{{DungeonID: standin.Dungeons[0].ID, KeyLevel: 10, At: subject.LastLogoutAt}}
	})

	status := p.refreshVault()

	assert.Empty(t, status.DungeonRuns)
	assert.Equal(t, vault.AccuracyExact, status.Rows.Dungeons.Accuracy)
}

func TestVault_HidesItemLevelsInUnknownSeason(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetSeason(19, saturday.Add(-30*day))
	p := signIn(t, server, game.RegionEU)
	p.play(buildKills(2))

	slot := p.refreshVault().Rows.Raid.Slots[0]

	assert.Equal(t, vault.Slot{Threshold: 2, IsUnlocked: true, Grade: vault.Grade{Difficulty: "HEROIC"}}, slot)
}

// assertRollsOverAt checks that two bosses give one slot a second before reset, and only history a second after.
func assertRollsOverAt(t *testing.T, p *player, reset time.Time) {
	p.server.Clock.Freeze(reset.Add(-2 * time.Hour))
	p.play(buildKills(2))
	p.refreshVault()

	p.server.Clock.Freeze(reset.Add(-time.Second))
	before := p.getVault()
	p.server.WaitUntilIdle()
	p.server.Clock.Freeze(reset.Add(time.Second))
	after := p.getVault()

	assert.Equal(t, 1, before.SlotsUnlocked)
	assert.Equal(t, 0, after.SlotsUnlocked)
	assert.Equal(t, reset.UnixMilli(), after.WeekStart)
	assert.Equal(t, []vault.WeekSummary{{WeekStart: before.WeekStart, SlotsUnlocked: 1}}, after.History)
}

func TestVault_RollsOverAtEachRegionsReset(t *testing.T) {
	for region, reset := range map[game.Region]time.Time{
		game.RegionUS: time.Date(2027, time.January, 12, 15, 0, 0, 0, time.UTC),
		game.RegionEU: nextEUReset,
		game.RegionKR: time.Date(2027, time.January, 14, 23, 0, 0, 0, time.UTC),
		game.RegionTW: time.Date(2027, time.January, 12, 15, 0, 0, 0, time.UTC),
	} {
		t.Run(string(region), func(t *testing.T) {
			assertRollsOverAt(t, signIn(t, startServer(t), region), reset)
		})
	}
}

func TestVault_RollsOverAtPublisherPeriodThatDiffersFromDefault(t *testing.T) {
	wednesday := time.Date(2027, time.January, 13, 23, 0, 0, 0, time.UTC)
	server := startServer(t)
	server.Publisher.SetReset(game.RegionKR, wednesday)

	assertRollsOverAt(t, signIn(t, server, game.RegionKR), wednesday)
}

func TestVault_RollsOverAtSameUTCHourAfterDaylightSavingStarts(t *testing.T) {
	server := startServer(t)
	server.Clock.Freeze(time.Date(2027, time.March, 27, 12, 0, 0, 0, time.UTC))

	assertRollsOverAt(t, signIn(t, server, game.RegionEU), time.Date(2027, time.March, 31, 4, 0, 0, 0, time.UTC))
}

func TestVault_KeepsCountsDuringPublisherOutage(t *testing.T) {
	p := startPlayer(t)
	p.play(buildKills(2))
	expected := p.refreshVault()
	p.server.Publisher.AddFault(standin.Fault{Status: http.StatusServiceUnavailable})
	p.server.Clock.Advance(2 * time.Hour)

	assert.Equal(t, expected, p.getVault())
}

func TestVault_KeepsCountsWhenSameLogoutFailsToLoadInAnotherLocale(t *testing.T) {
	p := startPlayer(t)
	p.play(buildKills(2))
	expected := p.refreshVault()
	p.server.Publisher.AddFault(standin.Fault{Status: http.StatusServiceUnavailable, Match: "/encounters/"})

	p.Get("/characters?region=eu&locale=de_DE")
	p.server.WaitUntilIdle()

	assert.Equal(t, expected, p.getVault())
}

func TestVault_ListsOnlyPastFourWeeks(t *testing.T) {
	p := startPlayer(t)
	for week := range 5 {
		p.server.Clock.Freeze(saturday.Add(time.Duration(week) * game.WeekDuration))
		p.play(buildKills(2 * (week % 4)))
		p.refreshVault()
	}
	p.server.Clock.Freeze(nextEUReset.Add(4 * game.WeekDuration))
	p.Client = p.server.SignIn(accountID, p.region)

	var slotCounts []int
	for _, week := range p.getVault().History {
		slotCounts = append(slotCounts, week.SlotsUnlocked)
	}

	assert.Equal(t, []int{1, 2, 3, 0}, slotCounts)
}

func TestVaultContent_NamesBossesAndDungeonsInDataLanguage(t *testing.T) {
	content := testserver.Decode[vault.Content](startPlayer(t).Get("/vault/content?region=eu&locale=de_DE"))

	assert.Equal(t, "Aufseher Sessrik", content.Raids[0].Bosses[0].Name)
	assert.Len(t, content.Dungeons, 8)
}

func TestVaultContent_ListsNoRaidsInUnknownSeason(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetSeason(19, saturday.Add(-day))

	content := testserver.Decode[vault.Content](signIn(t, server, game.RegionEU).Get("/vault/content?region=eu"))

	assert.Empty(t, content.Raids)
}
