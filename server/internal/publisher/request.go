package publisher

import (
	"fmt"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"time"

	"ninefold/server/internal/game"
)

// namespace is a publisher namespace without its region suffix.
type namespace string

const (
	namespaceStatic           namespace = "static"
	namespaceDynamic          namespace = "dynamic"
	namespaceProfile          namespace = "profile"
	namespaceClassicEraStatic namespace = "static-classic1x"
)

// forLine returns the counterpart of a current-game namespace in line.
func (n namespace) forLine(line game.Line) namespace {
	if line == game.LineForever {
		return n + "-forever"
	}
	return n
}

// request describes one GET. Its URL is built from the configured host, never from a link in a response.
type request struct {
	region    game.Region
	namespace namespace
	// path is percent-encoded. Pass every name in it through url.PathEscape.
	path  string
	query url.Values
	// locale is empty to receive every translation.
	locale game.Locale
	// userToken replaces the client token, for the /profile/user paths.
	userToken string
	// ifModifiedSince makes the request conditional; an unchanged resource gives game.ErrNotModified.
	ifModifiedSince time.Time
	// acceptsEmptyNotFound gives game.ErrNotFound also for a 404 without the API's error body.
	acceptsEmptyNotFound bool
	// cost, maxBytes and timeout default to 1, defaultMaxBytes and the configured timeout.
	cost     int
	maxBytes int64
	timeout  time.Duration
}

// metadata describes a successful response.
type metadata struct {
	// lastModified is zero when the header is missing.
	lastModified time.Time
}

func (r request) buildURL(apiURL string) string {
	query := url.Values{"namespace": {string(r.namespace) + "-" + string(r.region)}}
	if r.locale != "" {
		query.Set("locale", string(r.locale))
	}
	for name, values := range r.query {
		query[name] = values
	}
	return insertRegion(apiURL, r.region) + r.path + "?" + query.Encode()
}

func insertRegion(urlTemplate string, region game.Region) string {
	return strings.ReplaceAll(urlTemplate, "{region}", string(region))
}

// link is a hyperlink in a response. It is only ever parsed.
type link struct {
	Href string `json:"href"`
}

var linkIDPattern = regexp.MustCompile(`/([a-z-]+)/(\d+)`)

// parseID returns the number that follows the path segment resource, or 0.
func (l link) parseID(resource string) int {
	for _, match := range linkIDPattern.FindAllStringSubmatch(l.Href, -1) {
		if match[1] == resource {
			id, _ := strconv.Atoi(match[2])
			return id
		}
	}
	return 0
}

// namedReference is the publisher's {key, name, id} object.
type namedReference struct {
	Key  link   `json:"key"`
	ID   int    `json:"id"`
	Name string `json:"name"`
}

func buildStaticRequest(region game.Region, locale game.Locale, path string) request {
	return request{region: region, namespace: namespaceStatic, locale: locale, path: path}
}

func buildDynamicRequest(region game.Region, locale game.Locale, path string) request {
	return request{region: region, namespace: namespaceDynamic, locale: locale, path: path}
}

// reportMissingField is the error for valid JSON that lacks field, so that it never replaces stored data.
func (r request) reportMissingField(field string) error {
	return fmt.Errorf("GET %s: %w: the body has no %s", r.path, game.ErrUnavailable, field)
}
