package gamedata_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
)

const iconPath = "/media/spell/133?region=eu"

func TestMedia_ServesAnIconWithCacheHeaders(t *testing.T) {
	response := testserver.Start(t).NewClient("").Get(iconPath)

	require.Equal(t, "image/png", response.Header.Get("Content-Type"))
	require.Equal(t, "public, max-age=604800", response.Header.Get("Cache-Control"))
}

func TestMedia_ServesASecondRequestWithoutThePublisher(t *testing.T) {
	server := testserver.Start(t)
	first := server.NewClient("").Get(iconPath)
	server.Publisher.ClearRequests()

	second := server.NewClient("").Get(iconPath)

	require.Equal(t, first.Body, second.Body)
	require.Zero(t, server.Publisher.CountRequests("/"))
}

func TestMedia_SendsNoTokenToThePictureHost(t *testing.T) {
	server := testserver.Start(t)

	server.NewClient("").Get(iconPath)

	require.Empty(t, server.Publisher.ListRequests("/render/")[0].Header.Get("Authorization"))
}

func TestMedia_FetchesNothingFromAnotherHost(t *testing.T) {
	server, otherHost := testserver.Start(t), testserver.StartPublisher(t)
	body := `{"assets": [{"key": "icon", "value": "` + otherHost.URL + `/render/fist/1.png"}]}`
	server.Publisher.AddFault(standin.Fault{Match: "/media/spell/", Body: &body})

	server.NewClient("").Get(iconPath).RequireProblem(404, "not_found")

	require.Zero(t, otherHost.CountRequests("/"))
}

func TestMedia_RefusesABodyThatIsNoPicture(t *testing.T) {
	server := testserver.Start(t)
	server.Publisher.AddFault(standin.Fault{Match: "/render/", Body: new("<html>Maintenance</html>")})

	server.NewClient("").Get(iconPath).RequireProblem(503, "publisher_unavailable")
}

func TestMedia_RemembersAMissingIcon(t *testing.T) {
	server := testserver.Start(t)
	server.Publisher.AddFault(standin.Fault{Match: "/media/spell/", Status: 404})
	server.NewClient("").Get(iconPath)

	server.NewClient("").Get(iconPath).RequireProblem(404, "not_found")

	require.Equal(t, 1, server.Publisher.CountRequests(""))
}

func TestMedia_FallsBackToClassicEraForAForeverItem(t *testing.T) {
	server := testserver.Start(t)
	server.Publisher.AddFault(standin.Fault{Match: "static-forever", Status: 404})

	response := server.NewClient("").Get("/media/forever-item/720?region=eu")

	require.Equal(t, http.StatusOK, response.Status)
	require.Equal(t, 1, server.Publisher.CountRequests("static-classic1x-eu"))
}

func TestMedia_RefusesAnInvalidKindOrID(t *testing.T) {
	guest := testserver.Start(t).NewClient("")

	for _, path := range []string{"/media/mount/1", "/media/item/abc", "/media/item/-1", "/media/item/99999999999"} {
		guest.Get(path+"?region=eu").RequireProblem(400, "invalid_request")
	}
}

func TestCleanup_DeletesTheRecordOfAMissingIconAfterAnHour(t *testing.T) {
	server := testserver.Start(t)
	server.Publisher.AddFault(standin.Fault{Match: "/media/spell/", Status: 404})
	server.NewClient("").Get(iconPath)
	server.Clock.Advance(time.Hour)

	server.RunJob("cleanup")

	var entryCount int
	require.NoError(t, server.App.Pool.QueryRow(t.Context(), `SELECT count(*) FROM cache_entries`).Scan(&entryCount))
	require.Zero(t, entryCount)
}
