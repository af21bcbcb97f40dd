package standin

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"

	"ninefold/server/internal/game"
)

// namespace is a publisher namespace without its region suffix.
type namespace string

const (
	namespaceStatic           namespace = "static"
	namespaceDynamic          namespace = "dynamic"
	namespaceProfile          namespace = "profile"
	namespaceForeverStatic    namespace = "static-forever"
	namespaceForeverDynamic   namespace = "dynamic-forever"
	namespaceForeverProfile   namespace = "profile-forever"
	namespaceClassicEraStatic namespace = "static-classic1x"
)

// object is a JSON object.
type object = map[string]any

// apiRequest is an authenticated API request.
type apiRequest struct {
	*http.Request
	region    game.Region
	namespace namespace
	// locale is empty when the client asks for every translation.
	locale game.Locale
	// accountID is 0 for the client token.
	accountID int64
	baseURL   string
	build     string
}

// An apiHandler returns the JSON body. It can also return nil for the publisher's 404, an errorStatus for another
// publisher error, a modifiedBody to support conditional requests, or an http.HandlerFunc, which writes the
// response itself after the fixtures are unlocked.
type apiHandler func(r *apiRequest) any

type errorStatus int

type modifiedBody struct {
	lastModified time.Time
	body         any
}

type apiRequestContextKey struct{}

// handle registers a GET route. Each namespace has its own routes.
func (s *Server) handle(space namespace, pattern string, handler apiHandler) {
	if s.routersByNamespace[space] == nil {
		router := chi.NewRouter()
		router.NotFound(func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusNotFound) })
		s.routersByNamespace[space] = router
	}
	s.routersByNamespace[space].Get(pattern, func(w http.ResponseWriter, r *http.Request) {
		request := r.Context().Value(apiRequestContextKey{}).(*apiRequest)
		request.Request = r
		writeAPIResult(w, r, s.runLocked(handler, request))
	})
}

func (s *Server) runLocked(handler apiHandler, request *apiRequest) any {
	s.mutex.RLock()
	defer s.mutex.RUnlock()
	request.build = s.gameData.build
	return handler(request)
}

func (s *Server) serveAPI(w http.ResponseWriter, r *http.Request) {
	accountID, isValid := s.findTokenAccount(r)
	if !isValid {
		w.WriteHeader(http.StatusUnauthorized)
		return
	}
	region := chi.URLParam(r, "region")
	regionalNamespace := cmp.Or(r.URL.Query().Get("namespace"), r.Header.Get("Battlenet-Namespace"))
	space, isOfRegion := strings.CutSuffix(regionalNamespace, "-"+region)
	router := s.routersByNamespace[namespace(space)]
	if !isOfRegion || router == nil {
		writeAPIError(w, http.StatusForbidden)
		return
	}
	routing := chi.NewRouteContext()
	routing.RoutePath = strings.TrimPrefix(r.URL.EscapedPath(), "/"+region)
	ctx := context.WithValue(r.Context(), chi.RouteCtxKey, routing)
	ctx = context.WithValue(ctx, apiRequestContextKey{}, &apiRequest{
		region: game.Region(region), namespace: namespace(space), locale: game.Locale(r.URL.Query().Get("locale")),
		accountID: accountID, baseURL: s.URL + "/" + region,
	})
	router.ServeHTTP(w, r.WithContext(ctx))
}

func writeAPIResult(w http.ResponseWriter, r *http.Request, result any) {
	switch result := result.(type) {
	case nil:
		writeAPIError(w, http.StatusNotFound)
	case errorStatus:
		writeAPIError(w, int(result))
	case http.HandlerFunc:
		result(w, r)
	case modifiedBody:
		w.Header().Set("Last-Modified", result.lastModified.UTC().Format(http.TimeFormat))
		since, err := http.ParseTime(r.Header.Get("If-Modified-Since"))
		if err == nil && !result.lastModified.Truncate(time.Second).After(since) {
			w.WriteHeader(http.StatusNotModified)
			return
		}
		writeAPIResult(w, r, result.body)
	default:
		writeJSON(w, http.StatusOK, result)
	}
}

func writeAPIError(w http.ResponseWriter, status int) {
	writeJSON(w, status, object{
		"code": status, "type": fmt.Sprintf("BLZWEBAPI%08d", status), "detail": http.StatusText(status),
	})
}

// getParameter returns a path parameter, percent-decoded once.
func (r *apiRequest) getParameter(name string) string {
	value, _ := url.PathUnescape(chi.URLParam(r.Request, name))
	return value
}

// getIntParameter returns a numeric path parameter, or 0.
func (r *apiRequest) getIntParameter(name string) int {
	value, _ := strconv.Atoi(r.getParameter(name))
	return value
}

// buildLink returns {href}. As at the publisher, a link to static data names the game build.
func (r *apiRequest) buildLink(space namespace, pathFormat string, arguments ...any) object {
	name := string(space)
	if suffix, isStatic := strings.CutPrefix(name, "static"); isStatic {
		name = "static-" + r.build + suffix
	}
	return object{"href": fmt.Sprintf("%s%s?namespace=%s-%s", r.baseURL, fmt.Sprintf(pathFormat, arguments...), name, r.region)}
}

// buildReference returns {key, name, id} for /data/wow/{resource}/{id}.
func (r *apiRequest) buildReference(space namespace, resource string, id int, name Text) object {
	return object{"key": r.buildLink(space, "/data/wow/%s/%d", resource, id), "name": r.localize(name), "id": id}
}

// buildEnum returns {type, name}.
func (r *apiRequest) buildEnum(enumType string, name Text) object {
	return object{"type": enumType, "name": r.localize(name)}
}
