// Package standin imitates the publisher for development and tests: its OAuth service, API and picture host.
// All its data is invented, apart from public ids and names of the game.
package standin

import (
	"compress/gzip"
	"encoding/json"
	"net/http"
	"sync"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

// The client credentials that the stand-in accepts.
const (
	ClientID     = "ninefold-dev"
	ClientSecret = "ninefold-dev-secret"
)

// Options configure a Server.
type Options struct {
	// URL is the address under which the Server is reached.
	URL string
	// SamplesDirectory holds recorded publisher responses. It can be empty.
	SamplesDirectory string
	// GlyphsFile is an Iconify icon set from which pictures are drawn. Without one, pictures are plain gradients.
	GlyphsFile string
}

// Server is the stand-in publisher. Its API is under /{region}, so PUBLISHER_API_URL is URL + "/{region}".
type Server struct {
	Options
	// Clock is shared with the server under test, so that both move together.
	Clock *Clock
	// Control holds the routes under /control, through which end-to-end tests set data.
	Control chi.Router

	router             chi.Router
	routersByNamespace map[namespace]chi.Router
	traffic            trafficState
	oauth              oauthState
	pictures           pictureState

	// mutex guards the fixtures. API handlers run under its read lock; a method that changes fixtures locks it.
	mutex      sync.RWMutex
	gameData   gameDataState
	characters characterState
	talents    talentState
	token      tokenState
	auctions   auctionState
}

// New returns a Server with the default fixtures.
func New(options Options) *Server {
	s := &Server{
		Options: options, Clock: &Clock{}, Control: chi.NewRouter(),
		router: chi.NewRouter(), routersByNamespace: map[namespace]chi.Router{},
	}
	s.router.Use(middleware.Compress(gzip.BestSpeed, "application/json"))
	s.router.Mount("/control", s.Control)
	s.router.With(s.shapeTraffic).HandleFunc("/{region:us|eu|kr|tw}/*", s.serveAPI)
	s.registerClockRoutes()
	s.registerTrafficRoutes()
	s.registerOAuthRoutes()
	s.registerPictureRoutes()
	s.registerGameDataRoutes()
	s.registerCharacterRoutes()
	s.registerCharacterDetailRoutes()
	s.registerTalentRoutes()
	s.registerTokenRoutes()
	s.registerAuctionRoutes()
	return s
}

func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	s.router.ServeHTTP(w, r)
}

// HandleControl registers POST /control + path. It decodes the JSON body into Input and encodes the result of apply.
func HandleControl[Input any](s *Server, path string, apply func(Input) (any, error)) {
	s.Control.Post(path, func(w http.ResponseWriter, r *http.Request) {
		var input Input
		if r.ContentLength != 0 {
			decoder := json.NewDecoder(r.Body)
			decoder.DisallowUnknownFields()
			if err := decoder.Decode(&input); err != nil {
				http.Error(w, err.Error(), http.StatusBadRequest)
				return
			}
		}
		output, err := apply(input)
		if err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		writeJSON(w, http.StatusOK, output)
	})
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json;charset=UTF-8")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}
