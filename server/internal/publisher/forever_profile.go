package publisher

import (
	"context"
	"slices"

	"ninefold/server/internal/character"
	"ninefold/server/internal/characterdetail"
	"ninefold/server/internal/game"
)

type professionSkillJSON struct {
	SkillPoints    int        `json:"skill_points"`
	MaxSkillPoints int        `json:"max_skill_points"`
	KnownRecipes   []struct{} `json:"known_recipes"`
}

// professionJSON has its skill in Tiers, except that a secondary profession may have it in its own fields.
type professionJSON struct {
	professionSkillJSON
	Profession namedReference        `json:"profession"`
	Tiers      []professionSkillJSON `json:"tiers"`
}

// FetchProfessions returns a Forever character's primary professions, then the secondary ones.
func (c *Client) FetchProfessions(
	ctx context.Context, address character.Address, locale game.Locale,
) ([]characterdetail.Profession, error) {
	var body struct {
		Primaries   []professionJSON `json:"primaries"`
		Secondaries []professionJSON `json:"secondaries"`
	}
	if err := c.getCharacterResource(ctx, address, "/professions", locale, &body); err != nil {
		return nil, err
	}
	professions := []characterdetail.Profession{}
	for index, profession := range slices.Concat(body.Primaries, body.Secondaries) {
		skill := profession.professionSkillJSON
		if len(profession.Tiers) > 0 {
			skill = profession.Tiers[0]
		}
		professions = append(professions, characterdetail.Profession{
			ID:          profession.Profession.ID,
			Name:        profession.Profession.Name,
			IsPrimary:   index < len(body.Primaries),
			Skill:       skill.SkillPoints,
			Max:         skill.MaxSkillPoints,
			RecipeCount: len(skill.KnownRecipes),
		})
	}
	return professions, nil
}

// FetchHonor returns a Forever character's PvP record.
func (c *Client) FetchHonor(
	ctx context.Context, address character.Address, locale game.Locale,
) (characterdetail.Honor, error) {
	var body struct {
		HonorableKills int `json:"honorable_kills"`
		PvPRank        int `json:"pvp_rank"`
		MapStatistics  []struct {
			WorldMap        namedReference `json:"world_map"`
			MatchStatistics struct {
				Played int `json:"played"`
				Won    int `json:"won"`
				Lost   int `json:"lost"`
			} `json:"match_statistics"`
		} `json:"pvp_map_statistics"`
	}
	if err := c.getCharacterResource(ctx, address, "/pvp-summary", locale, &body); err != nil {
		return characterdetail.Honor{}, err
	}
	battlegrounds := make([]characterdetail.Battleground, len(body.MapStatistics))
	for index, entry := range body.MapStatistics {
		battlegrounds[index] = characterdetail.Battleground{
			ID:     entry.WorldMap.ID,
			Name:   entry.WorldMap.Name,
			Played: entry.MatchStatistics.Played,
			Won:    entry.MatchStatistics.Won,
			Lost:   entry.MatchStatistics.Lost,
		}
	}
	return characterdetail.Honor{Honor: body.HonorableKills, Rank: body.PvPRank, Battlegrounds: battlegrounds}, nil
}

type reputationJSON struct {
	Faction  namedReference `json:"faction"`
	Standing struct {
		Name  string `json:"name"`
		Tier  int    `json:"tier"`
		Value int    `json:"value"`
		Max   int    `json:"max"`
		Raw   int    `json:"raw"`
	} `json:"standing"`
}

// FetchReputations returns a Forever character's reputations, highest first.
func (c *Client) FetchReputations(
	ctx context.Context, address character.Address, locale game.Locale,
) ([]characterdetail.Reputation, error) {
	var body struct {
		Reputations []reputationJSON `json:"reputations"`
	}
	if err := c.getCharacterResource(ctx, address, "/reputations", locale, &body); err != nil {
		return nil, err
	}
	slices.SortStableFunc(body.Reputations, func(a, b reputationJSON) int { return b.Standing.Raw - a.Standing.Raw })
	reputations := make([]characterdetail.Reputation, len(body.Reputations))
	for index, entry := range body.Reputations {
		reputations[index] = characterdetail.Reputation{
			FactionID: entry.Faction.ID,
			Faction:   entry.Faction.Name,
			Standing:  entry.Standing.Name,
			Tier:      entry.Standing.Tier,
			Value:     entry.Standing.Value,
			Max:       entry.Standing.Max,
		}
	}
	return reputations, nil
}

// FetchSpecializations returns the trees with points in a Forever character's active specialization group.
func (c *Client) FetchSpecializations(
	ctx context.Context, address character.Address, locale game.Locale,
) ([]characterdetail.Specialization, error) {
	var body struct {
		Groups []struct {
			IsActive        bool `json:"is_active"`
			Specializations []struct {
				Specialization namedReference `json:"specialization"`
				SpentPoints    int            `json:"spent_points"`
				Talents        []struct {
					Talent namedReference `json:"talent"`
					Rank   int            `json:"talent_rank"`
				} `json:"talents"`
			} `json:"specializations"`
		} `json:"specialization_groups"`
	}
	if err := c.getCharacterResource(ctx, address, "/specializations", locale, &body); err != nil {
		return nil, err
	}
	specializations := []characterdetail.Specialization{}
	for _, group := range body.Groups {
		if !group.IsActive {
			continue
		}
		for _, entry := range group.Specializations {
			rankByTalentID := make(map[int]int, len(entry.Talents))
			for _, selected := range entry.Talents {
				rankByTalentID[selected.Talent.ID] = selected.Rank
			}
			specializations = append(specializations, characterdetail.Specialization{
				ID:             entry.Specialization.ID,
				Name:           entry.Specialization.Name,
				SpentPoints:    entry.SpentPoints,
				RankByTalentID: rankByTalentID,
			})
		}
	}
	return specializations, nil
}
