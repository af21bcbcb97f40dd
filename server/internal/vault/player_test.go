package vault_test

import (
	"maps"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/season"
	"ninefold/server/internal/vault"
)

const (
	lfr    = character.DifficultyLFR
	normal = character.DifficultyNormal
	heroic = character.DifficultyHeroic
	mythic = character.DifficultyMythic

	periodID         = 1097
	keystoneDuration = 25 * time.Minute
	// keystoneIDOffset turns a journal instance id into a keystone dungeon id, which differs from it.
	keystoneIDOffset = -700
)

var reset = time.Date(2027, time.January, 6, 4, 0, 0, 0, time.UTC)

// atHour returns the time that is hours after the reset. A negative value is in the previous week.
func atHour(hours float64) time.Time {
	return reset.Add(time.Duration(hours * float64(time.Hour)))
}

// getWeekIndex returns 0 for the week that starts at reset, and -1 for the one before it.
func getWeekIndex(instant time.Time) int {
	return int(math.Floor(instant.Sub(reset).Hours() / (7 * 24)))
}

type killKey struct {
	instanceID, bossID int
	difficulty         character.Difficulty
}

// player is a character's in-game state behind the publisher's visibility rules: documents change only at logout,
// show lifetime counters with their latest timestamp, and keep only the best keystone run of each dungeon.
type player struct {
	rules  season.Vault
	period vault.Period

	raidKills, dungeonKills map[killKey]character.Encounter
	keystoneRuns            []character.KeystoneRun
	statistics              map[int]character.Statistic
	questTimes              map[int]time.Time

	logoutAt  time.Time
	published character.Activity
	// observations is keyed by logout time, like the vault_observations table.
	observations map[time.Time]vault.Observation
}

func loadRules(t testing.TB) season.Vault {
	t.Helper()
	data, err := season.Load("")
	require.NoError(t, err)
	return data.Vault
}

func newPlayer(rules season.Vault) *player {
	return &player{
		rules:        rules,
		period:       vault.Period{Week: game.GetWeek(reset, reset), ID: periodID, SeasonID: rules.SeasonID},
		raidKills:    map[killKey]character.Encounter{},
		dungeonKills: map[killKey]character.Encounter{},
		statistics:   map[int]character.Statistic{},
		questTimes:   map[int]time.Time{},
		observations: map[time.Time]vault.Observation{},
	}
}

// newVeteran returns a player with kills and delves from earlier weeks, not yet polled.
func newVeteran(rules season.Vault) *player {
	p := newPlayer(rules)
	for index := range rules.DungeonInstanceIDs {
		hour := float64(-150 + 5*index)
		p.runKeystone(index, 7, atHour(hour))
		p.runDungeon(index, mythic, atHour(hour+1))
		p.runDungeon(index, heroic, atHour(hour+2))
		p.runDelve(index+1, atHour(hour+3))
		p.killBoss(index, mythic, atHour(hour+4))
	}
	p.logOut(atHour(-24))
	return p
}

// newPlayerWithBaseline returns a veteran who was polled just after the reset.
func newPlayerWithBaseline(t *testing.T) *player {
	p := newVeteran(loadRules(t))
	p.poll(atHour(0.1))
	return p
}

func recordKill(kills map[killKey]character.Encounter, key killKey, killedAt time.Time) {
	kills[key] = character.Encounter{ID: key.bossID, KillCount: kills[key].KillCount + 1, LastKillAt: killedAt}
}

func (p *player) killBoss(bossIndex int, difficulty character.Difficulty, killedAt time.Time) {
	raid := p.rules.Raids[0]
	recordKill(p.raidKills, killKey{raid.ID, raid.BossIDs[bossIndex], difficulty}, killedAt)
}

func (p *player) runDungeon(dungeonIndex int, difficulty character.Difficulty, killedAt time.Time) {
	recordKill(p.dungeonKills, killKey{p.rules.DungeonInstanceIDs[dungeonIndex], 1, difficulty}, killedAt)
}

// runKeystone completes a timed run, and returns it so that a test can change it.
func (p *player) runKeystone(dungeonIndex, keyLevel int, completedAt time.Time) *character.KeystoneRun {
	p.runDungeon(dungeonIndex, mythic, completedAt.Add(-time.Second))
	p.keystoneRuns = append(p.keystoneRuns, character.KeystoneRun{
		DungeonID:   p.rules.DungeonInstanceIDs[dungeonIndex] + keystoneIDOffset,
		KeyLevel:    keyLevel,
		Timed:       true,
		Duration:    keystoneDuration,
		CompletedAt: completedAt,
	})
	return &p.keystoneRuns[len(p.keystoneRuns)-1]
}

func (p *player) increaseStatistic(statisticID int, updatedAt time.Time) {
	p.statistics[statisticID] = character.Statistic{Quantity: p.statistics[statisticID].Quantity + 1, UpdatedAt: updatedAt}
}

func (p *player) runDelve(tier int, completedAt time.Time) {
	p.increaseStatistic(p.rules.Delves.TotalStatisticID, completedAt)
	p.increaseStatistic(p.rules.Delves.TierStatisticIDs[tier-1][0], completedAt)
}

func (p *player) logOut(logoutAt time.Time) {
	weekIndex := getWeekIndex(logoutAt)
	weekRuns := slices.DeleteFunc(slices.Clone(p.keystoneRuns), func(run character.KeystoneRun) bool {
		return getWeekIndex(run.CompletedAt) != weekIndex
	})
	var questIDs []int
	for questID, completedAt := range p.questTimes {
		if getWeekIndex(completedAt) == weekIndex {
			questIDs = append(questIDs, questID)
		}
	}
	p.logoutAt = logoutAt
	p.published = character.Activity{
		KeystoneProfile: newDocument(logoutAt, character.KeystoneProfile{
			PeriodID: periodID + weekIndex,
			Runs:     listBestRuns(weekRuns),
		}),
		KeystoneSeason: newDocument(logoutAt, character.KeystoneSeason{Runs: listBestRuns(p.keystoneRuns)}),
		Raids:          newDocument(logoutAt, listInstances(p.raidKills)),
		Dungeons:       newDocument(logoutAt, listInstances(p.dungeonKills)),
		Statistics:     newDocument(logoutAt, maps.Clone(p.statistics)),
		Quests:         newDocument(logoutAt, questIDs),
	}
}

func (p *player) poll(polledAt time.Time) {
	subject := character.Character{LastLogoutAt: p.logoutAt, FetchedAt: polledAt}
	observation := vault.NewObservation(subject, p.published, p.rules)
	if stored, isStored := p.observations[p.logoutAt]; isStored {
		observation.FirstObservedAt = stored.FirstObservedAt
	}
	p.observations[p.logoutAt] = observation
}

func (p *player) logOutAndPoll(logoutAt time.Time) {
	p.logOut(logoutAt)
	p.poll(logoutAt.Add(time.Minute))
}

func (p *player) calculate(edits vault.Edits) vault.Status {
	return vault.Calculate(slices.Collect(maps.Values(p.observations)), edits, p.period, p.rules)
}

func newDocument[T any](logoutAt time.Time, value T) character.Document[T] {
	return character.Document[T]{Value: value, Found: true, LastLogoutAt: logoutAt}
}

func listBestRuns(runs []character.KeystoneRun) []character.KeystoneRun {
	best := map[int]character.KeystoneRun{}
	for _, run := range runs {
		if run.KeyLevel > best[run.DungeonID].KeyLevel {
			best[run.DungeonID] = run
		}
	}
	return slices.Collect(maps.Values(best))
}

func listInstances(kills map[killKey]character.Encounter) []character.Instance {
	encounters := map[int]map[character.Difficulty][]character.Encounter{}
	for key, encounter := range kills {
		if encounters[key.instanceID] == nil {
			encounters[key.instanceID] = map[character.Difficulty][]character.Encounter{}
		}
		encounters[key.instanceID][key.difficulty] = append(encounters[key.instanceID][key.difficulty], encounter)
	}
	var instances []character.Instance
	for instanceID, modes := range encounters {
		instance := character.Instance{ID: instanceID, InCurrentSeason: true}
		for difficulty, killed := range modes {
			instance.Modes = append(instance.Modes, character.Mode{Difficulty: difficulty, Encounters: killed})
		}
		instances = append(instances, instance)
	}
	return instances
}

func listItemLevels(row vault.Row) []int {
	return []int{row.Slots[0].ItemLevel, row.Slots[1].ItemLevel, row.Slots[2].ItemLevel}
}
