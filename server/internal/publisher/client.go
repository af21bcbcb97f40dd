// Package publisher is the only package that knows the publisher's URLs and JSON. It maps them to domain types.
package publisher

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"strconv"
	"sync/atomic"
	"time"

	"github.com/cenkalti/backoff/v5"
	"golang.org/x/oauth2"

	"ninefold/server/internal/background"
	"ninefold/server/internal/config"
	"ninefold/server/internal/game"
	"ninefold/server/internal/metrics"
	"ninefold/server/internal/quota"
)

const (
	// defaultMaxBytes limits a response after decompression. The largest profile document is about 1 MB.
	defaultMaxBytes  = 8 << 20
	maxAttemptCount  = 4
	firstRetryDelay  = 100 * time.Millisecond
	maxIdleConnCount = 100
	// outageFailureCount is the number of consecutive failed attempts after which retries only waste the budget.
	outageFailureCount = 40
)

// Limiter admits requests within the quota.
type Limiter interface {
	Acquire(ctx context.Context, cost int) error
	Pause(duration time.Duration)
}

// Options are the dependencies of a Client.
type Options struct {
	Config config.Publisher
	// RedirectURL is our registered OAuth callback.
	RedirectURL string
	Limiter     Limiter
	Tasks       *background.Group
	Metrics     *metrics.Metrics
	Logger      *slog.Logger
	Now         func() time.Time
}

// Client calls the publisher's API. All features share one, so that they share its quota and its token.
type Client struct {
	config      config.Publisher
	redirectURL string
	limiter     Limiter
	tasks       *background.Group
	metrics     *metrics.Metrics
	logger      *slog.Logger
	now         func() time.Time
	httpClient  *http.Client
	clientToken atomic.Pointer[oauth2.Token]
	// consecutiveFailureCount counts the attempts since the publisher last answered with a status below 500.
	consecutiveFailureCount atomic.Int64
}

// NewClient returns a Client.
func NewClient(options Options) *Client {
	// The transport asks for gzip and decompresses transparently.
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnCount
	return &Client{
		config: options.Config, redirectURL: options.RedirectURL, limiter: options.Limiter, tasks: options.Tasks,
		metrics: options.Metrics, logger: options.Logger, now: options.Now,
		httpClient: &http.Client{
			Transport: transport,
			// A redirect would lead to an address that is not ours to choose.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// fetchJSON decodes the response to req into target. Missing translations are filled in from English.
func (c *Client) fetchJSON(ctx context.Context, req request, target any) error {
	body, err := c.fetchSharedBody(ctx, req)
	if err != nil {
		return err
	}
	if body, err = c.fillMissingTranslations(ctx, req, body); err != nil {
		return err
	}
	if err := json.Unmarshal(body, target); err != nil {
		return fmt.Errorf("GET %s: %w: %w", req.path, game.ErrUnavailable, err)
	}
	return nil
}

// fetchSharedBody makes one upstream call for identical concurrent requests.
func (c *Client) fetchSharedBody(ctx context.Context, req request) ([]byte, error) {
	key := fmt.Sprintln(req.buildURL(c.config.APIURL), req.userToken, req.ifModifiedSince.Unix())
	return quota.Share(ctx, c.tasks, key, func(ctx context.Context) (body []byte, err error) {
		_, err = c.fetchStream(ctx, req, func(reader io.Reader) (err error) {
			if body, err = io.ReadAll(reader); err != nil {
				return err
			}
			if !json.Valid(body) {
				return errors.New("the body is not valid JSON")
			}
			return nil
		})
		return body, err
	})
}

// fetchStream passes the response body to consume without buffering it. An error from consume counts as a failed
// attempt, so consume can run again and must start from a clean state each time.
func (c *Client) fetchStream(ctx context.Context, req request, consume func(io.Reader) error) (metadata, error) {
	req.timeout = cmp.Or(req.timeout, c.config.Timeout)
	delays := backoff.NewExponentialBackOff()
	delays.InitialInterval, delays.Multiplier = firstRetryDelay, 2
	attemptLimit := uint(maxAttemptCount)
	if c.consecutiveFailureCount.Load() >= outageFailureCount {
		attemptLimit = 1
	}
	result, err := backoff.Retry(ctx, func() (metadata, error) { return c.attemptRequest(ctx, req, consume) },
		backoff.WithBackOff(delays), backoff.WithMaxTries(attemptLimit),
		// This allows one more attempt after a timeout, and several after fast failures.
		backoff.WithMaxElapsedTime(2*req.timeout))
	if err != nil {
		return metadata{}, fmt.Errorf("GET %s: %w", req.path, err)
	}
	return result, nil
}

func (c *Client) attemptRequest(ctx context.Context, req request, consume func(io.Reader) error) (metadata, error) {
	token := req.userToken
	if token == "" {
		var err error
		if token, err = c.getClientToken(ctx); err != nil {
			return metadata{}, err
		}
	}
	if err := c.limiter.Acquire(ctx, cmp.Or(req.cost, 1)); err != nil {
		return metadata{}, backoff.Permanent(err)
	}
	ctx, cancel := context.WithTimeout(ctx, req.timeout)
	defer cancel()
	response, err := c.sendRequest(ctx, req, token)
	if err != nil {
		return metadata{}, fmt.Errorf("%w: %w", game.ErrUnavailable, err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return metadata{}, c.classifyFailure(response, req, token)
	}
	if err := consume(http.MaxBytesReader(nil, response.Body, cmp.Or(req.maxBytes, defaultMaxBytes))); err != nil {
		err = fmt.Errorf("%w: read the body: %w", game.ErrUnavailable, err)
		if _, isOversized := errors.AsType[*http.MaxBytesError](err); isOversized {
			return metadata{}, backoff.Permanent(err)
		}
		return metadata{}, err
	}
	lastModified, _ := http.ParseTime(response.Header.Get("Last-Modified"))
	return metadata{lastModified: lastModified}, nil
}

func (c *Client) sendRequest(ctx context.Context, req request, token string) (*http.Response, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, req.buildURL(c.config.APIURL), nil)
	if err != nil {
		return nil, err
	}
	httpRequest.Header.Set("Authorization", "Bearer "+token)
	if !req.ifModifiedSince.IsZero() {
		httpRequest.Header.Set("If-Modified-Since", req.ifModifiedSince.UTC().Format(http.TimeFormat))
	}
	startedAt := time.Now()
	response, err := c.httpClient.Do(httpRequest)
	status := "error"
	if err == nil {
		status = strconv.Itoa(response.StatusCode)
	}
	if err != nil || response.StatusCode >= http.StatusInternalServerError {
		c.consecutiveFailureCount.Add(1)
	} else {
		c.consecutiveFailureCount.Store(0)
	}
	c.metrics.PublisherDuration.WithLabelValues(status).Observe(time.Since(startedAt).Seconds())
	return response, err
}
