package vault

import (
	"slices"
	"time"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/season"
)

// clockSkewTolerance is how far a publisher timestamp may be ahead of the server's clock.
const clockSkewTolerance = time.Minute

// Observation is what the publisher showed for one logout of a character, reduced to what the vault needs.
type Observation struct {
	LogoutAt time.Time `json:"-"`
	// FirstObservedAt and ObservedAt are the first and last times at which LogoutAt was the latest logout.
	FirstObservedAt time.Time `json:"-"`
	ObservedAt      time.Time `json:"-"`
	// PeriodID is the period that the keystone profile reported, or 0 when it could not be read.
	PeriodID int `json:"periodId,omitempty"`
	// HasBossKills is false when the raid document could not be read.
	HasBossKills bool          `json:"hasBossKills,omitempty"`
	BossKills    []BossKill    `json:"bossKills,omitempty"`
	KeystoneRuns []KeystoneRun `json:"keystoneRuns,omitempty"`
	// Dungeons is keyed by journal instance id and Statistics by statistic id. A counter that was read and never
	// advanced is present with a zero value; an absent key was not read.
	Dungeons   map[int]DungeonCounters `json:"dungeons,omitempty"`
	Statistics map[int]Counter         `json:"statistics,omitempty"`
	// HasQuests is false when the completed quests could not be read.
	HasQuests bool  `json:"hasQuests,omitempty"`
	QuestIDs  []int `json:"questIds,omitempty"`
}

// BossKill is the latest kill of one boss on one difficulty.
type BossKill struct {
	RaidID     int                  `json:"raidId"`
	BossID     int                  `json:"bossId"`
	Difficulty character.Difficulty `json:"difficulty"`
	KilledAt   time.Time            `json:"killedAt"`
	// InCurrentSeason is true when the publisher lists the raid under "Current Season".
	InCurrentSeason bool `json:"inCurrentSeason,omitempty"`
}

// KeystoneRun is a run and the period under which the publisher listed it. PeriodID is 0 for a season best.
type KeystoneRun struct {
	character.KeystoneRun
	PeriodID int `json:"periodId,omitempty"`
}

// DungeonCounters holds the kill counters of one dungeon's last boss.
type DungeonCounters struct {
	Heroic   Counter `json:"heroic,omitzero"`
	Mythic   Counter `json:"mythic,omitzero"`
	Keystone Counter `json:"keystone,omitzero"`
}

// Counter is a lifetime total and the time of its latest increase.
type Counter struct {
	Quantity  int       `json:"quantity,omitempty"`
	UpdatedAt time.Time `json:"updatedAt,omitzero"`
}

// NewObservation reduces the documents of subject's last logout. It leaves out a document of an earlier logout.
func NewObservation(subject character.Character, activity character.Activity, rules season.Vault) Observation {
	observation := Observation{
		LogoutAt: subject.LastLogoutAt, FirstObservedAt: subject.FetchedAt, ObservedAt: subject.FetchedAt,
	}
	// No week that contains the logout starts before this time.
	cutoff := observation.getEffectiveLogout().Add(-game.WeekDuration)

	if isCurrent(activity.Raids, subject) {
		observation.HasBossKills = true
		observation.BossKills = listBossKills(activity.Raids.Value, cutoff)
	}
	if isCurrent(activity.KeystoneProfile, subject) {
		profile := activity.KeystoneProfile.Value
		observation.PeriodID = profile.PeriodID
		observation.addKeystoneRuns(profile.Runs, profile.PeriodID, cutoff)
	}
	if isCurrent(activity.KeystoneSeason, subject) {
		observation.addKeystoneRuns(activity.KeystoneSeason.Value.Runs, 0, cutoff)
	}
	if isCurrent(activity.Dungeons, subject) {
		observation.Dungeons = readDungeonCounters(activity.Dungeons.Value, rules.DungeonInstanceIDs)
	}
	if isCurrent(activity.Statistics, subject) {
		observation.Statistics = map[int]Counter{}
		for _, id := range listStatisticIDs(rules) {
			observation.Statistics[id] = Counter(activity.Statistics.Value[id])
		}
	}
	if isCurrent(activity.Quests, subject) {
		observation.HasQuests, observation.QuestIDs = true, activity.Quests.Value
	}
	return observation
}

func isCurrent[T any](document character.Document[T], subject character.Character) bool {
	return document.Found && document.LastLogoutAt.Equal(subject.LastLogoutAt)
}

// getEffectiveLogout returns LogoutAt, or FirstObservedAt when the publisher reported a logout in the future.
func (o *Observation) getEffectiveLogout() time.Time {
	if o.LogoutAt.After(o.FirstObservedAt) {
		return o.FirstObservedAt
	}
	return o.LogoutAt
}

// isFuture reports whether instant is too late to have been part of this observation.
func (o *Observation) isFuture(instant time.Time) bool {
	return instant.After(o.FirstObservedAt.Add(clockSkewTolerance))
}

func (o *Observation) addKeystoneRuns(runs []character.KeystoneRun, periodID int, cutoff time.Time) {
	for _, run := range runs {
		if !run.CompletedAt.Before(cutoff) {
			o.KeystoneRuns = append(o.KeystoneRuns, KeystoneRun{KeystoneRun: run, PeriodID: periodID})
		}
	}
}

func listBossKills(raids []character.Instance, cutoff time.Time) []BossKill {
	var kills []BossKill
	for _, raid := range raids {
		for _, mode := range raid.Modes {
			for _, encounter := range mode.Encounters {
				if encounter.LastKillAt.Before(cutoff) {
					continue
				}
				kills = append(kills, BossKill{
					RaidID:          raid.ID,
					BossID:          encounter.ID,
					Difficulty:      mode.Difficulty,
					KilledAt:        encounter.LastKillAt,
					InCurrentSeason: raid.InCurrentSeason,
				})
			}
		}
	}
	return kills
}

// readDungeonCounters returns the counters of instanceIDs and of the dungeons listed under "Current Season".
func readDungeonCounters(dungeons []character.Instance, instanceIDs []int) map[int]DungeonCounters {
	counters := map[int]DungeonCounters{}
	for _, id := range instanceIDs {
		counters[id] = DungeonCounters{}
	}
	for _, dungeon := range dungeons {
		if dungeon.InCurrentSeason || slices.Contains(instanceIDs, dungeon.ID) {
			counters[dungeon.ID] = DungeonCounters{
				Heroic:   readLastBossCounter(dungeon, character.DifficultyHeroic),
				Mythic:   readLastBossCounter(dungeon, character.DifficultyMythic),
				Keystone: readLastBossCounter(dungeon, character.DifficultyKeystone),
			}
		}
	}
	return counters
}

func readLastBossCounter(dungeon character.Instance, difficulty character.Difficulty) Counter {
	for _, mode := range dungeon.Modes {
		if mode.Difficulty == difficulty && len(mode.Encounters) > 0 {
			lastBoss := mode.Encounters[len(mode.Encounters)-1]
			return Counter{Quantity: lastBoss.KillCount, UpdatedAt: lastBoss.LastKillAt}
		}
	}
	return Counter{}
}

func listStatisticIDs(rules season.Vault) []int {
	return append(slices.Concat(rules.Delves.TierStatisticIDs...), rules.Delves.TotalStatisticID)
}

func listQuestIDs(rules season.Vault) []int {
	var ids []int
	for _, group := range slices.Concat(rules.PreyHunts, rules.WeeklyQuests) {
		ids = append(ids, group.QuestIDs...)
	}
	return ids
}
