package characterdetail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/characterdetail"
	"ninefold/server/internal/game"
)

func listSlotsMissingAnEnchant(detail characterdetail.Detail) (slots []string) {
	for _, item := range *detail.Gear.Data {
		if item.IsEnchantMissing {
			slots = append(slots, item.Slot)
		}
	}
	return slots
}

func TestGear_IsNamedInTheRequestedLocale(t *testing.T) {
	p := signIn(t)
	p.getDetail(mageID, "en_US")

	actual := findItem(p.getDetail(mageID, "de_DE"), "HEAD")

	require.Equal(t, "Krone der aufsteigenden Glut", actual.Name)
}

func TestGear_HasThePermanentEnchantWithoutMarkupInEveryLocale(t *testing.T) {
	p := signIn(t)
	enchant := standin.Text{English: "Mark of Insight", German: "Mal der Einsicht", Korean: "통찰의 징표"}

	for _, locale := range game.Locales {
		actual := findItem(p.getDetail(mageID, locale), "CHEST").Enchant

		require.Equal(t, new(enchant.Translate(locale)), actual, "locale %s", locale)
	}
}

func TestGear_FlagsAMissingEnchantOnlyOnAListedSlot(t *testing.T) {
	actual := listSlotsMissingAnEnchant(signIn(t).getDetail(mageID, "en_US"))

	require.Equal(t, []string{"FINGER_2"}, actual)
}

func TestGear_FlagsNoEnchantBelowTheLevelCap(t *testing.T) {
	p := signIn(t, func(publisher *standin.Server) {
		publisher.UpdateCharacter(mageID, func(c *standin.Character) { c.Level = standin.MaxLevel - 1 })
	})

	require.Empty(t, listSlotsMissingAnEnchant(p.getDetail(mageID, "en_US")))
}

func TestMythicPlus_ListsBestRunsWeekRunsAndUnplayedDungeons(t *testing.T) {
	actual := signIn(t).getDetail(druidID, "en_US").MythicPlus.Data

	require.NotNil(t, actual.Rating)
	require.Len(t, actual.BestRuns, 7)
	require.Len(t, actual.WeekRuns, 3)
	require.Equal(t, []characterdetail.Dungeon{{ID: standin.Dungeons[7].ID, Name: standin.Dungeons[7].Name.English}},
		actual.UnplayedDungeons)
}

func TestMythicPlus_KeepsARunThatABetterOneReplacedAtThePublisher(t *testing.T) {
	p := signIn(t)
	p.Clock.Advance(2 * time.Minute)
	p.Publisher.Play(druidID, standin.Session{Runs: []standin.Run{{DungeonID: standin.Dungeons[0].ID, KeyLevel: 15}}})
	p.refreshRoster()

	actual := p.getDetail(druidID, "en_US").MythicPlus.Data

	require.Len(t, actual.WeekRuns, 4)
}

func TestMythicPlus_NeverShowsLastSeasonsRating(t *testing.T) {
	p := signIn(t, func(publisher *standin.Server) {
		publisher.UpdateCharacter(mageID, func(c *standin.Character) {
			c.Rating, c.LastLogoutAt = 2650, publisher.Clock.Now().Add(-2*game.WeekDuration)
		})
		publisher.SetSeason(19, publisher.Clock.Now().Add(-time.Hour))
	})

	actual := p.getDetail(mageID, "en_US").MythicPlus.Data

	require.Nil(t, actual.Rating)
	require.Empty(t, actual.BestRuns)
	require.Len(t, actual.UnplayedDungeons, len(standin.Dungeons))
}

func TestRaids_ListsThisSeasonFirstIncludingARaidWithoutAKill(t *testing.T) {
	raids := *signIn(t).getDetail(mageID, "en_US").Raids.Data

	var actual []int
	for _, raid := range raids {
		actual = append(actual, raid.RaidID)
	}
	require.Equal(t, []int{1320, 1317, 1324, standin.PreviousRaid.ID}, actual)
}

func TestRaids_CountsKilledOfTotalOnEachDifficulty(t *testing.T) {
	raid := (*signIn(t).getDetail(mageID, "en_US").Raids.Data)[0]

	actual := map[string][2]int{}
	for _, progress := range raid.Progress {
		actual[string(progress.Difficulty)] = [2]int{progress.Killed, progress.Total}
	}
	require.Equal(t, map[string][2]int{"LFR": {0, 8}, "NORMAL": {8, 8}, "HEROIC": {8, 8}, "MYTHIC": {4, 8}}, actual)
}

func TestRaids_ListsAnUnknownRaidOnAnUnknownDifficulty(t *testing.T) {
	p := signIn(t, func(publisher *standin.Server) {
		publisher.Play(mageID, standin.Session{Kills: []standin.Kill{{RaidID: 99999, BossID: 1, Difficulty: "FUTURE"}}})
	})

	actual := *p.getDetail(mageID, "en_US").Raids.Data

	require.Len(t, actual, 5)
}
