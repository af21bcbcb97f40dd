package publisher

import (
	"compress/gzip"
	"context"
	"io"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/game"
)

var exampleRequest = buildStaticRequest(game.RegionEU, "de_DE", "/data/wow/example")

func respondWith(status int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}
}

// respondInSequence uses one handler a request and repeats the last.
func respondInSequence(requestCount *atomic.Int32, handlers ...http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		handlers[min(int(requestCount.Add(1)), len(handlers))-1](w, r)
	}
}

func fetchExampleName(ctx context.Context, client *Client, req request) (string, error) {
	var body namedReference
	err := client.fetchJSON(ctx, req, &body)
	return body.Name, err
}

func TestFetchJSON_ClassifiesFailures(t *testing.T) {
	for name, testCase := range map[string]struct {
		response             http.HandlerFunc
		expected             error
		expectedRequestCount int32
	}{
		"404 with a JSON body": {respondWith(404, `{"code":404}`), game.ErrNotFound, 1},
		"empty 404":            {respondWith(404, ""), game.ErrUnavailable, 1},
		"403 with a JSON body": {respondWith(403, `{"code":403}`), game.ErrForbidden, 1},
		"HTML 403":             {respondWith(403, "<html>Blocked</html>"), game.ErrUnavailable, 1},
		"304":                  {respondWith(304, ""), game.ErrNotModified, 1},
		"HTML 502":             {respondWith(502, "<html>Bad gateway</html>"), game.ErrUnavailable, 4},
		"HTML 200":             {respondWith(200, "<html>Maintenance</html>"), game.ErrUnavailable, 4},
		"truncated JSON":       {respondWith(200, `{"name": "Ex`), game.ErrUnavailable, 4},
		"wrong field type":     {respondWith(200, `{"name": 5}`), game.ErrUnavailable, 1},
		"redirect":             {http.RedirectHandler("/elsewhere", http.StatusFound).ServeHTTP, game.ErrUnavailable, 1},
		"oversized body": {
			respondWith(200, `{"name":"`+strings.Repeat("x", defaultMaxBytes)+`"}`), game.ErrUnavailable, 1},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			var requestCount atomic.Int32
			client := newTestClient(t, respondInSequence(&requestCount, testCase.response))

			_, err := fetchExampleName(t.Context(), client, exampleRequest)

			require.ErrorIs(t, err, testCase.expected)
			require.Equal(t, testCase.expectedRequestCount, requestCount.Load())
		})
	}
}

func TestFetchJSON_GivesUpOnAHangingResponse(t *testing.T) {
	client := newTestClient(t, func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() })
	req := exampleRequest
	req.timeout = 20 * time.Millisecond

	_, err := fetchExampleName(t.Context(), client, req)

	require.ErrorIs(t, err, game.ErrUnavailable)
}

func TestFetchJSON_RetriesAServerError(t *testing.T) {
	client := newTestClient(t, respondInSequence(new(atomic.Int32), respondWith(503, ""), respondWith(200, `{"name":"Erz"}`)))

	name, err := fetchExampleName(t.Context(), client, exampleRequest)

	require.NoError(t, err)
	require.Equal(t, "Erz", name)
}

func TestFetchJSON_PausesTheLimiterForRetryAfter(t *testing.T) {
	throttle := func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Retry-After", "7")
		w.WriteHeader(http.StatusTooManyRequests)
	}
	client := newTestClient(t, respondInSequence(new(atomic.Int32), throttle, respondWith(200, `{}`)))

	_, err := fetchExampleName(t.Context(), client, exampleRequest)

	require.NoError(t, err)
	require.Equal(t, []time.Duration{7 * time.Second}, client.limiter.(*recordingLimiter).pauses)
}

func TestFetchJSON_AppliesTheRetryAfterOfAServerErrorToThatRequestOnly(t *testing.T) {
	var requestCount atomic.Int32
	client := newTestClient(t, respondInSequence(&requestCount, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Retry-After", "1800")
		w.WriteHeader(http.StatusServiceUnavailable)
	}))

	_, err := fetchExampleName(t.Context(), client, exampleRequest)

	require.ErrorIs(t, err, game.ErrUnavailable)
	require.Equal(t, int32(1), requestCount.Load())
	require.Empty(t, client.limiter.(*recordingLimiter).pauses)
}

// startOutage fails outageFailureCount requests, without retries.
func startOutage(ctx context.Context, client *Client) {
	req := exampleRequest
	req.timeout = time.Nanosecond
	for range outageFailureCount {
		_, _ = fetchExampleName(ctx, client, req)
	}
}

func TestFetchJSON_DoesNotRetryDuringAnOutage(t *testing.T) {
	var requestCount atomic.Int32
	client := newTestClient(t, respondInSequence(&requestCount, respondWith(503, "")))
	startOutage(t.Context(), client)

	_, err := fetchExampleName(t.Context(), client, exampleRequest)

	require.ErrorIs(t, err, game.ErrUnavailable)
	require.Equal(t, int32(1), requestCount.Load())
}

func TestFetchJSON_RetriesAgainAfterAnOutage(t *testing.T) {
	client := newTestClient(t,
		respondInSequence(new(atomic.Int32), respondWith(200, `{}`), respondWith(503, ""), respondWith(200, `{}`)))
	startOutage(t.Context(), client)
	_, err := fetchExampleName(t.Context(), client, exampleRequest)
	require.NoError(t, err)

	_, err = fetchExampleName(t.Context(), client, exampleRequest)

	require.NoError(t, err)
}

func TestFetchJSON_ReportsARejectedUserToken(t *testing.T) {
	client := newTestClient(t, respondWith(401, ""))
	req := exampleRequest
	req.userToken = "expired"

	_, err := fetchExampleName(t.Context(), client, req)

	require.ErrorIs(t, err, game.ErrUserTokenExpired)
}

func TestFetchJSON_DecompressesGzip(t *testing.T) {
	client := newTestClient(t, func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Encoding", r.Header.Get("Accept-Encoding"))
		writer := gzip.NewWriter(w)
		defer writer.Close()
		_, _ = io.WriteString(writer, `{"name":"Erz"}`)
	})

	name, err := fetchExampleName(t.Context(), client, exampleRequest)

	require.NoError(t, err)
	require.Equal(t, "Erz", name)
}

func TestFetchJSON_SendsIfModifiedSince(t *testing.T) {
	client := newTestClient(t, func(w http.ResponseWriter, r *http.Request) {
		_, _ = io.WriteString(w, `{"name":"`+r.Header.Get("If-Modified-Since")+`"}`)
	})
	req := exampleRequest
	req.ifModifiedSince = time.Date(2027, time.January, 2, 3, 4, 5, 0, time.UTC)

	header, err := fetchExampleName(t.Context(), client, req)

	require.NoError(t, err)
	require.Equal(t, "Sat, 02 Jan 2027 03:04:05 GMT", header)
}

func TestFetchJSON_FillsNullNamesFromEnglishByID(t *testing.T) {
	client := newTestClient(t, func(w http.ResponseWriter, r *http.Request) {
		_, _ = io.WriteString(w, map[string]string{
			"de_DE": `[{"id":2,"name":null},{"id":1,"name":"Erz"}]`,
			"en_US": `[{"id":1,"name":"Ore"},{"id":2,"name":"Herb"}]`,
		}[r.URL.Query().Get("locale")])
	})

	var actual []namedReference
	err := client.fetchJSON(t.Context(), exampleRequest, &actual)

	require.NoError(t, err)
	require.Equal(t, []namedReference{{ID: 2, Name: "Herb"}, {ID: 1, Name: "Erz"}}, actual)
}

func TestIsPublisherURL_AcceptsOnlyConfiguredHosts(t *testing.T) {
	client := &Client{}
	client.config.APIURL = "https://{region}.api.example"
	client.config.MediaURLs = []string{"https://render.example"}
	for url, expected := range map[string]bool{
		"https://render.example/a.jpg":               true,
		"https://kr.api.example/a.jpg":               true,
		"http://render.example/a.jpg":                false,
		"https://render.example.other.example/a.jpg": false,
		"https://render.example@other.example/a.jpg": false,
		"": false,
	} {
		require.Equal(t, expected, client.isPublisherURL(url), url)
	}
}
