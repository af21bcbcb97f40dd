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

func (p *player) getEditPath(rowName string) string {
	return "/characters/" + p.characterID + "/vault/edits/" + rowName
}

// editCount edits the week that contains saturday.
func (p *player) editCount(rowName string, count any) *testserver.Response {
	p.t.Helper()
	weekStart := game.GetDefaultWeek(p.region, saturday).Start.UnixMilli()
	return p.Send(http.MethodPut, p.getEditPath(rowName), map[string]any{"count": count, "weekStart": weekStart})
}

func TestEdit_RaisesCountAcrossRefreshes(t *testing.T) {
	p := startPlayer(t)

	edited := testserver.Decode[vault.Status](p.editCount("world", 4))

	assert.Equal(t, 2, edited.SlotsUnlocked)
	assert.Equal(t, edited, p.refreshVault())
}

func TestEdit_IsNotAddedToLaterObservations(t *testing.T) {
	p := startPlayer(t)
	p.editCount("world", 4)
	p.play(buildDelves(3))

	assert.Equal(t, 4, p.refreshVault().WorldActivities)
}

func TestEdit_ReplacesHigherEarlierEdit(t *testing.T) {
	p := startPlayer(t)
	p.editCount("world", 4)
	p.server.Clock.Advance(time.Minute)

	p.editCount("world", 2)

	assert.Equal(t, 2, p.getVault().WorldActivities)
}

func TestEdit_CanBeUndone(t *testing.T) {
	p := startPlayer(t)
	expected := p.getVault()
	p.editCount("raid", 2)

	actual := testserver.Decode[vault.Status](p.Send(http.MethodDelete, p.getEditPath("raid"), nil))

	assert.Equal(t, expected, actual)
}

func TestEdit_EndsAtResetAndCountsInHistory(t *testing.T) {
	p := startPlayer(t)
	p.editCount("dungeons", 4)
	p.server.Clock.Freeze(nextEUReset)

	status := p.refreshVault()

	assert.Equal(t, 0, status.SlotsUnlocked)
	assert.Equal(t, 2, status.History[len(status.History)-1].SlotsUnlocked)
}

func TestEdit_RefusesCountOutOfRange(t *testing.T) {
	p := startPlayer(t)
	for _, count := range []int{-1, 0, 7, 1 << 40} {
		p.editCount("raid", count).RequireProblem(http.StatusBadRequest, "vault_count_out_of_range")
	}
}

func TestEdit_RefusesMalformedRequest(t *testing.T) {
	p := startPlayer(t)

	p.editCount("raid", 2.5).RequireProblem(http.StatusBadRequest, "invalid_request")
	p.editCount("pvp", 2).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestEdit_RefusesCountThatIsNotHigher(t *testing.T) {
	p := startPlayer(t)
	p.play(buildKills(3))
	p.refreshVault()

	p.editCount("raid", 3).RequireProblem(http.StatusConflict, "vault_count_not_raised")
}

func TestEdit_RefusesEndedWeek(t *testing.T) {
	p := startPlayer(t)
	p.server.Clock.Freeze(nextEUReset)

	p.editCount("raid", 2).RequireProblem(http.StatusConflict, "vault_week_ended")
}

func TestEdit_RefusesCharacterBelowLevelCap(t *testing.T) {
	p := startPlayer(t)
	p.server.Publisher.UpdateCharacter(p.characterID, func(subject *standin.Character) { subject.Level = 80 })
	p.play(standin.Session{})
	p.getRoster()
	p.server.WaitUntilIdle()

	p.editCount("raid", 2).RequireProblem(http.StatusConflict, "vault_not_applicable")
}

func TestEdit_RefusesAnotherAccountsCharacter(t *testing.T) {
	p := startPlayer(t)
	p.Client = p.server.SignIn(standin.EmptyAccountID, p.region)

	p.editCount("raid", 2).RequireProblem(http.StatusNotFound, "character_not_found")
	p.Send(http.MethodDelete, p.getEditPath("raid"), nil).RequireProblem(http.StatusNotFound, "character_not_found")
}
