package standin

import (
	"cmp"
	"io"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"
)

// Fault replaces the response to matching requests.
type Fault struct {
	// Match is a substring of the request's path and query. When empty, it matches every API request.
	Match string
	// Status defaults to 200. Without Body, an error status has the publisher's JSON error body.
	Status int
	// Body is sent as it is; a pointer to "" sends an empty body.
	Body       *string
	RetryAfter string
	// Hang withholds the response until the client gives up or ClearFaults is called.
	Hang bool
	// Count limits how many requests fail; 0 is unlimited.
	Count int
	// Probability limits the share of requests that fail, by a seeded draw; 0 is all of them.
	Probability float64
}

// LoggedRequest is a request to the API, the picture host, /token or /userinfo.
type LoggedRequest struct {
	// URI is the percent-encoded path and query. API paths start with the region.
	URI        string
	Header     http.Header
	ReceivedAt time.Time
}

type trafficState struct {
	mutex    sync.Mutex
	latency  time.Duration
	faults   []*Fault
	random   *rand.Rand
	released chan struct{}
	requests []LoggedRequest
}

// SetLatency delays every later response.
func (s *Server) SetLatency(latency time.Duration) {
	s.traffic.mutex.Lock()
	defer s.traffic.mutex.Unlock()
	s.traffic.latency = latency
}

// AddFault makes matching requests fail until ClearFaults.
func (s *Server) AddFault(fault Fault) {
	s.traffic.mutex.Lock()
	defer s.traffic.mutex.Unlock()
	s.traffic.faults = append(s.traffic.faults, &fault)
}

// ClearFaults removes every fault and lets hanging requests continue normally.
func (s *Server) ClearFaults() {
	s.traffic.mutex.Lock()
	defer s.traffic.mutex.Unlock()
	close(s.traffic.released)
	s.traffic.faults, s.traffic.released = nil, make(chan struct{})
}

// ListRequests returns the requests whose URI contains match. An empty match gives every API request.
func (s *Server) ListRequests(match string) []LoggedRequest {
	s.traffic.mutex.Lock()
	defer s.traffic.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.traffic.requests), func(request LoggedRequest) bool {
		return !isMatchingURI(request.URI, match)
	})
}

// CountRequests returns the length of ListRequests.
func (s *Server) CountRequests(match string) int {
	return len(s.ListRequests(match))
}

// ClearRequests empties the request log.
func (s *Server) ClearRequests() {
	s.traffic.mutex.Lock()
	defer s.traffic.mutex.Unlock()
	s.traffic.requests = nil
}

func isMatchingURI(uri, match string) bool {
	return strings.Contains(uri, cmp.Or(match, "namespace="))
}

func (s *Server) registerTrafficRoutes() {
	s.traffic.random, s.traffic.released = rand.New(rand.NewPCG(1, 1)), make(chan struct{})
	HandleControl(s, "/latency", func(input struct{ LatencyMs int }) (any, error) {
		s.SetLatency(time.Duration(input.LatencyMs) * time.Millisecond)
		return nil, nil
	})
	HandleControl(s, "/faults", func(fault Fault) (any, error) {
		s.AddFault(fault)
		return nil, nil
	})
	HandleControl(s, "/faults/clear", func(struct{}) (any, error) {
		s.ClearFaults()
		return nil, nil
	})
	HandleControl(s, "/requests/count", func(input struct{ Match string }) (any, error) {
		return object{"count": s.CountRequests(input.Match)}, nil
	})
}

// shapeTraffic logs the request and applies the latency and the first matching fault.
func (s *Server) shapeTraffic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		latency, fault, released := s.traffic.admitRequest(r)
		time.Sleep(latency)
		switch {
		case fault == nil:
			next.ServeHTTP(w, r)
		case fault.Hang:
			select {
			case <-released:
				next.ServeHTTP(w, r)
			case <-r.Context().Done():
			}
		default:
			writeFault(w, fault)
		}
	})
}

func (t *trafficState) admitRequest(r *http.Request) (time.Duration, *Fault, <-chan struct{}) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.requests = append(t.requests, LoggedRequest{URI: r.RequestURI, Header: r.Header.Clone(), ReceivedAt: time.Now()})
	for index, fault := range t.faults {
		if !isMatchingURI(r.RequestURI, fault.Match) || t.random.Float64() >= cmp.Or(fault.Probability, 1) {
			continue
		}
		if fault.Count--; fault.Count == 0 {
			t.faults = slices.Delete(t.faults, index, index+1)
		}
		return t.latency, fault, t.released
	}
	return t.latency, nil, nil
}

func writeFault(w http.ResponseWriter, fault *Fault) {
	if fault.RetryAfter != "" {
		w.Header().Set("Retry-After", fault.RetryAfter)
	}
	status := cmp.Or(fault.Status, http.StatusOK)
	if fault.Body == nil {
		writeAPIError(w, status)
		return
	}
	w.WriteHeader(status)
	_, _ = io.WriteString(w, *fault.Body)
}
