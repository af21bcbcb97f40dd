package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"ninefold/server"
)

var httpClient = &http.Client{
	Transport:     &http.Transport{MaxIdleConnsPerHost: 512},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// Client calls one instance. In a test, though not in a benchmark, it checks each response against openapi.yaml.
type Client struct {
	// Token is sent as the bearer token unless it is empty.
	Token string
	// Address is sent as X-Forwarded-For unless it is empty.
	Address string

	server *Server
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a Client with token; an empty token makes it a guest.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Send sends a request. A string body is sent as it is, and any other is encoded as JSON.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, encodeBody(t, body))
	require.NoError(t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	if c.Address != "" {
		request.Header.Set("X-Forwarded-For", c.Address)
	}
	response := sendRequest(t, request)
	if _, isBenchmark := t.(*testing.B); !isBenchmark {
		checkAgainstContract(t, request, response)
	}
	return response
}

// Decode requires a 2xx status and returns the JSON body of response.
func Decode[T any](response *Response) T {
	response.t.Helper()
	require.Equal(response.t, 2, response.Status/100, "status %d: %s", response.Status, response.Body)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireProblem fails the test unless the response is a problem with status and code.
func (r *Response) RequireProblem(status int, code string) {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
	var problem struct{ Code string }
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	require.Equal(r.t, code, problem.Code, "body: %s", r.Body)
}

func encodeBody(t testing.TB, body any) io.Reader {
	switch body := body.(type) {
	case nil:
		return nil
	case string:
		return strings.NewReader(body)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		return bytes.NewReader(encoded)
	}
}

func sendRequest(t testing.TB, request *http.Request) *Response {
	t.Helper()
	response, err := httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: body, t: t}
}

func checkAgainstContract(t testing.TB, request *http.Request, response *Response) {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return // The test calls a route that the contract does not have.
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status, Header: response.Header, Body: io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(response.Header.Get("Content-Type"), "json")},
	}), "the response to %s %s breaks openapi.yaml", request.Method, request.URL.Path)
}
