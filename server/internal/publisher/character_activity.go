package publisher

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

// currentSeasonTierID is the journal tier under which the publisher lists this season's instances a second time.
const currentSeasonTierID = 505

type keystoneRatingJSON struct {
	Rating *float64 `json:"rating"`
}

type keystoneRunJSON struct {
	CompletedTimestamp    int64          `json:"completed_timestamp"`
	Duration              int64          `json:"duration"`
	KeystoneLevel         int            `json:"keystone_level"`
	IsCompletedWithinTime bool           `json:"is_completed_within_time"`
	Dungeon               namedReference `json:"dungeon"`
	MythicRating          struct {
		Rating float64 `json:"rating"`
	} `json:"mythic_rating"`
}

type encountersJSON struct {
	Expansions []struct {
		Expansion namedReference `json:"expansion"`
		Instances []struct {
			Instance namedReference      `json:"instance"`
			Modes    []encounterModeJSON `json:"modes"`
		} `json:"instances"`
	} `json:"expansions"`
}

type encounterModeJSON struct {
	Difficulty typedName `json:"difficulty"`
	Progress   struct {
		TotalCount int `json:"total_count"`
		Encounters []struct {
			Encounter         namedReference `json:"encounter"`
			CompletedCount    int            `json:"completed_count"`
			LastKillTimestamp int64          `json:"last_kill_timestamp"`
		} `json:"encounters"`
	} `json:"progress"`
}

type statisticCategoryJSON struct {
	Statistics []struct {
		ID                   int     `json:"id"`
		Quantity             float64 `json:"quantity"`
		LastUpdatedTimestamp int64   `json:"last_updated_timestamp"`
	} `json:"statistics"`
	SubCategories []statisticCategoryJSON `json:"sub_categories"`
}

// FetchKeystoneProfile implements character.Source.
func (c *Client) FetchKeystoneProfile(
	ctx context.Context, address character.Address, locale game.Locale,
) (character.KeystoneProfile, error) {
	var body struct {
		CurrentPeriod struct {
			Period   namedReference    `json:"period"`
			BestRuns []keystoneRunJSON `json:"best_runs"`
		} `json:"current_period"`
		Seasons             []namedReference   `json:"seasons"`
		CurrentMythicRating keystoneRatingJSON `json:"current_mythic_rating"`
	}
	if err := c.getCharacterResource(ctx, address, "/mythic-keystone-profile", locale, &body); err != nil {
		return character.KeystoneProfile{}, err
	}
	profile := character.KeystoneProfile{
		PeriodID: body.CurrentPeriod.Period.ID,
		Runs:     mapKeystoneRuns(body.CurrentPeriod.BestRuns),
		Rating:   body.CurrentMythicRating.Rating,
	}
	for _, season := range body.Seasons {
		profile.SeasonIDs = append(profile.SeasonIDs, season.ID)
	}
	return profile, nil
}

// FetchKeystoneSeason implements character.Source.
func (c *Client) FetchKeystoneSeason(
	ctx context.Context, address character.Address, locale game.Locale, seasonID int,
) (character.KeystoneSeason, error) {
	var body struct {
		BestRuns     []keystoneRunJSON  `json:"best_runs"`
		MythicRating keystoneRatingJSON `json:"mythic_rating"`
	}
	suffix := fmt.Sprintf("/mythic-keystone-profile/season/%d", seasonID)
	if err := c.getCharacterResource(ctx, address, suffix, locale, &body); err != nil {
		return character.KeystoneSeason{}, err
	}
	return character.KeystoneSeason{
		SeasonID: seasonID, Rating: body.MythicRating.Rating, Runs: mapKeystoneRuns(body.BestRuns),
	}, nil
}

// FetchRaidEncounters implements character.Source.
func (c *Client) FetchRaidEncounters(
	ctx context.Context, address character.Address, locale game.Locale,
) ([]character.Instance, error) {
	return c.fetchEncounters(ctx, address, locale, "/encounters/raids")
}

// FetchDungeonEncounters implements character.Source.
func (c *Client) FetchDungeonEncounters(
	ctx context.Context, address character.Address, locale game.Locale,
) ([]character.Instance, error) {
	return c.fetchEncounters(ctx, address, locale, "/encounters/dungeons")
}

// FetchAchievementStatistics implements character.Source.
func (c *Client) FetchAchievementStatistics(
	ctx context.Context, address character.Address,
) (map[int]character.Statistic, error) {
	var body struct {
		Categories []statisticCategoryJSON `json:"categories"`
	}
	if err := c.getCharacterResource(ctx, address, "/achievements/statistics", game.LocaleEnglish, &body); err != nil {
		return nil, err
	}
	statistics := map[int]character.Statistic{}
	collectStatistics(body.Categories, statistics)
	return statistics, nil
}

// FetchCompletedQuests implements character.Source.
func (c *Client) FetchCompletedQuests(ctx context.Context, address character.Address) ([]int, error) {
	var body struct {
		Quests []struct {
			ID int `json:"id"`
		} `json:"quests"`
	}
	if err := c.getCharacterResource(ctx, address, "/quests/completed", game.LocaleEnglish, &body); err != nil {
		return nil, err
	}
	questIDs := make([]int, len(body.Quests))
	for index, quest := range body.Quests {
		questIDs[index] = quest.ID
	}
	return questIDs, nil
}

func (c *Client) fetchEncounters(
	ctx context.Context, address character.Address, locale game.Locale, suffix string,
) ([]character.Instance, error) {
	var body encountersJSON
	if err := c.getCharacterResource(ctx, address, suffix, locale, &body); err != nil {
		return nil, err
	}
	instances := body.toInstances()
	for _, instance := range instances {
		for _, mode := range instance.Modes {
			if !isKnownDifficulty(mode.Difficulty) {
				c.logger.WarnContext(ctx, "unknown difficulty", "difficulty", mode.Difficulty, "instance_id", instance.ID)
			}
		}
	}
	return instances, nil
}

// toInstances merges the two listings of a current instance, and keeps the expansion that is not the season tier.
func (e encountersJSON) toInstances() []character.Instance {
	instances := []character.Instance{}
	for _, tier := range e.Expansions {
		isSeasonTier := tier.Expansion.ID == currentSeasonTierID
		for _, listed := range tier.Instances {
			index := slices.IndexFunc(instances, func(i character.Instance) bool { return i.ID == listed.Instance.ID })
			if index < 0 {
				index = len(instances)
				instances = append(instances, character.Instance{ID: listed.Instance.ID, Name: listed.Instance.Name})
			}
			instance := &instances[index]
			instance.InCurrentSeason = instance.InCurrentSeason || isSeasonTier
			if instance.ExpansionID == 0 || !isSeasonTier {
				instance.ExpansionID, instance.ExpansionName = tier.Expansion.ID, tier.Expansion.Name
			}
			instance.Modes = appendNewModes(instance.Modes, listed.Modes)
		}
	}
	return instances
}

func appendNewModes(modes []character.Mode, listedModes []encounterModeJSON) []character.Mode {
	for _, listed := range listedModes {
		mode := character.Mode{
			Difficulty:     character.Difficulty(listed.Difficulty.Type),
			DifficultyName: listed.Difficulty.Name,
			BossCount:      listed.Progress.TotalCount,
		}
		if slices.ContainsFunc(modes, func(m character.Mode) bool { return m.Difficulty == mode.Difficulty }) {
			continue
		}
		for _, kill := range listed.Progress.Encounters {
			mode.Encounters = append(mode.Encounters, character.Encounter{
				ID: kill.Encounter.ID, Name: kill.Encounter.Name, KillCount: kill.CompletedCount,
				LastKillAt: time.UnixMilli(kill.LastKillTimestamp).UTC(),
			})
		}
		modes = append(modes, mode)
	}
	return modes
}

// isKnownDifficulty accepts the empty difficulty, which the publisher sends for some old dungeons.
func isKnownDifficulty(difficulty character.Difficulty) bool {
	switch difficulty {
	case "", character.DifficultyLFR, character.DifficultyNormal, character.DifficultyHeroic,
		character.DifficultyMythic, character.DifficultyKeystone:
		return true
	default:
		return strings.HasPrefix(string(difficulty), "LEGACY_")
	}
}

func mapKeystoneRuns(listedRuns []keystoneRunJSON) []character.KeystoneRun {
	runs := make([]character.KeystoneRun, len(listedRuns))
	for index, run := range listedRuns {
		runs[index] = character.KeystoneRun{
			DungeonID:   run.Dungeon.ID,
			DungeonName: run.Dungeon.Name,
			KeyLevel:    run.KeystoneLevel,
			Timed:       run.IsCompletedWithinTime,
			Score:       run.MythicRating.Rating,
			Duration:    time.Duration(run.Duration) * time.Millisecond,
			CompletedAt: time.UnixMilli(run.CompletedTimestamp).UTC(),
		}
	}
	return runs
}

func collectStatistics(categories []statisticCategoryJSON, statistics map[int]character.Statistic) {
	for _, category := range categories {
		for _, statistic := range category.Statistics {
			statistics[statistic.ID] = character.Statistic{
				Quantity: int(statistic.Quantity), UpdatedAt: time.UnixMilli(statistic.LastUpdatedTimestamp).UTC(),
			}
		}
		collectStatistics(category.SubCategories, statistics)
	}
}
