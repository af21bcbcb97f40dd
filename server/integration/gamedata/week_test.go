package gamedata_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
	"ninefold/server/internal/httpapi"
)

// monday precedes the resets of 23 to 25 March 2027.
var monday = time.Date(2027, time.March, 22, 12, 0, 0, 0, time.UTC)

func getNextReset(server *testserver.Server, region string) string {
	week := testserver.Decode[httpapi.Week](server.NewClient("").Get("/week?region=" + region))
	return time.UnixMilli(week.NextResetAt).UTC().Format("Mon 2 Jan 15:04")
}

func TestWeek_FollowsThePublishersPeriod(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Set(monday)
	server.Publisher.SetReset(game.RegionKR, time.Date(2027, time.March, 17, 23, 0, 0, 0, time.UTC))
	server.RunJob("game-data")

	require.Equal(t, "Wed 24 Mar 23:00", getNextReset(server, "kr"))
}

func TestWeek_UsesTheDefaultScheduleWithoutAPeriod(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Set(monday)
	server.Publisher.AddFault(standin.Fault{Status: 400})

	require.Equal(t, "Thu 25 Mar 23:00", getNextReset(server, "kr"))
}

func TestWeek_AdvancesTheReportedScheduleDuringAnOutage(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Set(monday)
	server.Publisher.SetReset(game.RegionKR, time.Date(2027, time.March, 17, 23, 0, 0, 0, time.UTC))
	getNextReset(server, "kr")
	server.WaitUntilIdle()
	server.Publisher.AddFault(standin.Fault{Status: 503})
	server.Clock.Advance(game.WeekDuration)

	require.Equal(t, "Wed 31 Mar 23:00", getNextReset(server, "kr"))
}
