package publisher

import (
	"cmp"
	"context"
	"math"

	"ninefold/server/internal/character"
	"ninefold/server/internal/characterdetail"
	"ninefold/server/internal/game"
)

type attributeJSON struct {
	Base      float64 `json:"base"`
	Effective float64 `json:"effective"`
}

type ratedStatJSON struct {
	Value            float64 `json:"value"`
	RatingNormalized float64 `json:"rating_normalized"`
	// Rating is what profiles written before 2024 have in place of RatingNormalized.
	Rating float64 `json:"rating"`
}

type totalsJSON struct {
	Strength           attributeJSON `json:"strength"`
	Agility            attributeJSON `json:"agility"`
	Intellect          attributeJSON `json:"intellect"`
	Stamina            attributeJSON `json:"stamina"`
	MeleeCrit          ratedStatJSON `json:"melee_crit"`
	MeleeHaste         ratedStatJSON `json:"melee_haste"`
	SpellCrit          ratedStatJSON `json:"spell_crit"`
	SpellHaste         ratedStatJSON `json:"spell_haste"`
	Mastery            ratedStatJSON `json:"mastery"`
	VersatilityRating  float64       `json:"versatility"`
	VersatilityPercent float64       `json:"versatility_damage_done_bonus"`
}

// FetchTotals returns the stats of a current-game character.
func (c *Client) FetchTotals(ctx context.Context, address character.Address) (characterdetail.Totals, error) {
	var body totalsJSON
	if err := c.getCharacterResource(ctx, address, "/statistics", game.LocaleEnglish, &body); err != nil {
		return characterdetail.Totals{}, err
	}

	primaryStat, crit, haste := "strength", body.MeleeCrit, body.MeleeHaste
	switch {
	case body.Intellect.Effective > max(body.Strength.Effective, body.Agility.Effective):
		primaryStat, crit, haste = "intellect", body.SpellCrit, body.SpellHaste
	case body.Agility.Effective > body.Strength.Effective:
		primaryStat = "agility"
	}
	return characterdetail.Totals{
		PrimaryStat: primaryStat,
		Strength:    int(body.Strength.Effective),
		Agility:     int(body.Agility.Effective),
		Intellect:   int(body.Intellect.Effective),
		Stamina:     int(body.Stamina.Effective),
		Crit:        crit.toSecondaryStat(),
		Haste:       haste.toSecondaryStat(),
		Mastery:     body.Mastery.toSecondaryStat(),
		Versatility: ratedStatJSON{Value: body.VersatilityPercent, Rating: body.VersatilityRating}.toSecondaryStat(),
	}, nil
}

func (stat ratedStatJSON) toSecondaryStat() characterdetail.SecondaryStat {
	return characterdetail.SecondaryStat{
		Percent: roundToHundredths(stat.Value),
		Rating:  int(math.Round(cmp.Or(stat.RatingNormalized, stat.Rating))),
	}
}

// roundToHundredths removes the noise of the publisher's 32-bit floats, such as 5.9999995.
func roundToHundredths(value float64) float64 {
	return math.Round(value*100) / 100
}
