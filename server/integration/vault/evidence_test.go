package vault_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/vault"
)

const preyQuestID = 91211

// replaceDocument makes the publisher answer with body for each path that contains match, and for no other path.
func (p *player) replaceDocument(match, body string) {
	p.server.Publisher.ClearFaults()
	p.server.Publisher.AddFault(standin.Fault{Match: match, Body: &body})
}

func (p *player) updateCharacter(update func(*standin.Character)) {
	p.server.Publisher.UpdateCharacter(p.characterID, update)
}

// takeNextBaseline moves to the next reset and runs the baseline job.
func (p *player) takeNextBaseline() {
	p.server.Clock.Freeze(nextEUReset)
	p.server.RunJob("vault-baselines")
}

func TestVault_CountsRunWhoseTimestampShiftsBetweenLogoutsOnce(t *testing.T) {
	for name, session := range map[string]standin.Session{"keystone": buildRun(0, 10), "Mythic": buildRun(0, 0)} {
		t.Run(name, func(t *testing.T) {
			p := startPlayer(t)
			p.play(session)
			p.refreshVault()
			p.updateCharacter(func(subject *standin.Character) { subject.Runs[0].At = subject.Runs[0].At.Add(time.Minute) })
			p.play(standin.Session{})

			assert.Len(t, p.refreshVault().DungeonRuns, 1)
		})
	}
}

func TestVault_IgnoresCounterWhoseTimestampAloneAdvances(t *testing.T) {
	p := startPlayer(t)
	p.updateCharacter(func(subject *standin.Character) { subject.Delves[0].At = saturday })
	p.play(standin.Session{})

	assert.Equal(t, 0, p.refreshVault().WorldActivities)
}

func TestVault_CountsKeystoneUnderBothCountersAndBothTiersOnce(t *testing.T) {
	p := signIn(t, startServer(t), "eu")
	p.play(buildRun(0, 10))
	progress := fmt.Sprintf(`"progress":{"encounters":[{"encounter":{"id":1},"completed_count":7,"last_kill_timestamp":%d}]}`,
		p.server.Clock.Now().Add(-time.Minute).UnixMilli())
	instances := fmt.Sprintf(`"instances":[{"instance":{"id":%d},"modes":[
		{"difficulty":{"type":"MYTHIC"},%s},{"difficulty":{"type":"MYTHIC_KEYSTONE"},%[2]s}]}]`,
		standin.Dungeons[0].InstanceID, progress)
	p.replaceDocument("/encounters/dungeons",
		fmt.Sprintf(`{"expansions":[{"expansion":{"id":516},%s},{"expansion":{"id":505},%[1]s}]}`, instances))

	assert.Equal(t, []int{10}, p.refreshVault().DungeonRuns)
}

func TestVault_CountsRepeatsAgainstBaselineThatIsWeeksOld(t *testing.T) {
	p := startPlayer(t)
	p.server.Clock.Freeze(nextEUReset.Add(14 * day))
	p.server.RunJob("vault-cleanup")
	p.server.RunJob("vault-baselines")
	p.play(buildDelves(3))

	assert.Equal(t, 3, p.refreshVault().WorldActivities)
}

func TestVault_ExcludesActivitiesBeforeResetInSessionAcrossIt(t *testing.T) {
	p := startPlayer(t)
	p.takeNextBaseline()
	beforeReset := nextEUReset.Add(-10 * time.Minute)
	session := buildKills(2)
	session.Kills[0].At = beforeReset
	session.Runs = []standin.Run{{DungeonID: standin.Dungeons[0].ID, KeyLevel: 10, At: beforeReset}}
	session.Delves = []standin.Delve{{Tier: 7, At: beforeReset}, {Tier: 8}}
	p.play(session)

	status := p.refreshVault()

	assert.Equal(t, []int{1, 0, 1}, []int{status.RaidKills, len(status.DungeonRuns), status.WorldActivities})
}

func TestVault_IgnoresCounterThatIsMissingFromBaselineAndReturns(t *testing.T) {
	p := startPlayer(t)
	p.play(standin.Session{})
	p.replaceDocument("/achievements/statistics", `{"categories":[{"id":1,"statistics":[{"id":1,"quantity":1}]}]}`)
	p.takeNextBaseline()
	p.server.Publisher.ClearFaults()
	p.play(buildDelves(1))

	assert.Equal(t, 1, p.refreshVault().WorldActivities)
}

func TestVault_IgnoresLastWeeksQuestsThatAreStillListed(t *testing.T) {
	p := startPlayer(t)
	p.replaceDocument("/quests/completed", fmt.Sprintf(`{"quests":[{"id":%d},{"id":89507}]}`, preyQuestID))
	p.play(standin.Session{})
	p.takeNextBaseline()
	p.play(standin.Session{})

	assert.Equal(t, 0, p.refreshVault().WorldActivities)
}

func TestVault_DoesNotTrustDocumentsOfEarlierPeriodThanLogout(t *testing.T) {
	p := signIn(t, startServer(t), "eu")
	p.play(standin.Session{Quests: []standin.Quest{{ID: preyQuestID}}})
	p.replaceDocument("/mythic-keystone-profile", `{"current_period":{"period":{"id":1051}}}`)

	rows := p.refreshVault().Rows

	assert.Equal(t, vault.AccuracyLowerBound, rows.Raid.Accuracy)
	assert.Equal(t, 0, rows.World.Count)
}

func TestVault_IgnoresFutureKillAlsoAfterItsTimeHasPassed(t *testing.T) {
	p := startPlayer(t)
	killedAt := saturday.Add(day)
	p.replaceDocument("/encounters/raids", fmt.Sprintf(`{"expansions":[{"expansion":{"id":505},"instances":[
		{"instance":{"id":1320},"modes":[{"difficulty":{"type":"HEROIC"},"progress":{"encounters":[
		{"encounter":{"id":2888},"completed_count":1,"last_kill_timestamp":%d}]}}]}]}]}`, killedAt.UnixMilli()))
	p.play(standin.Session{})
	p.refreshVault()
	p.server.Clock.Freeze(killedAt.Add(time.Hour))

	assert.Equal(t, 0, p.refreshVault().RaidKills)
}

func TestVault_DoesNotCarryFutureLogoutIntoNextWeek(t *testing.T) {
	p := startPlayer(t)
	p.replaceDocument("/quests/completed", fmt.Sprintf(`{"quests":[{"id":%d}]}`, preyQuestID))
	p.updateCharacter(func(subject *standin.Character) { subject.LastLogoutAt = saturday.Add(30 * day) })
	p.refreshVault()

	p.takeNextBaseline()

	assert.Equal(t, 0, p.getVault().WorldActivities)
}

func TestVault_ExcludesLevelingDelvesOfCharacterThatReachesCapMidWeek(t *testing.T) {
	p := signIn(t, startServer(t), "eu")
	p.updateCharacter(func(subject *standin.Character) { subject.Level = standin.MaxLevel - 1 })
	p.play(standin.Session{Delves: []standin.Delve{{Tier: 1}, {Tier: 2}, {Tier: 3}}})
	p.getRoster()
	p.server.WaitUntilIdle()
	p.updateCharacter(func(subject *standin.Character) { subject.Level = standin.MaxLevel })
	p.play(standin.Session{Delves: []standin.Delve{{Tier: 4}}})

	row := p.refreshVault().Rows.World

	assert.Equal(t, 1, row.Count)
	assert.Equal(t, vault.AccuracyLowerBound, row.Accuracy)
}

func TestVault_MarksOnlyRowWhoseLatestDocumentFailedAsIncomplete(t *testing.T) {
	for match, expected := range map[string][]bool{
		"/encounters/raids":        {true, false, false},
		"/encounters/dungeons":     {false, true, false},
		"/achievements/statistics": {false, false, true},
		"/quests/completed":        {false, false, true},
	} {
		t.Run(match, func(t *testing.T) {
			p := startPlayer(t)
			p.play(standin.Session{})
			p.server.Publisher.AddFault(standin.Fault{Match: match, Status: http.StatusServiceUnavailable})

			rows := p.refreshVault().Rows

			assert.Equal(t, expected, []bool{rows.Raid.IsIncomplete, rows.Dungeons.IsIncomplete, rows.World.IsIncomplete})
		})
	}
}

func TestVault_KeepsRunsThatDifferentInstancesObserved(t *testing.T) {
	p := startPlayer(t)
	p.play(buildRun(0, 8))
	p.server.StartInstance().RunJob("vault-recheck")
	p.play(buildRun(0, 10))

	assert.Equal(t, []int{10, 8}, p.refreshVault().DungeonRuns)
}
