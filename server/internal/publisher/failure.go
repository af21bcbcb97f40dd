package publisher

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"time"

	"github.com/cenkalti/backoff/v5"

	"ninefold/server/internal/game"
)

const maxRetryAfter = time.Hour

// classifyFailure returns the error for a status other than 200, marked permanent unless a retry can succeed.
func (c *Client) classifyFailure(response *http.Response, req request, token string) error {
	unavailable := fmt.Errorf("%w: status %d", game.ErrUnavailable, response.StatusCode)
	retryAfter := min(c.parseRetryAfter(response.Header.Get("Retry-After")), maxRetryAfter)
	switch status := response.StatusCode; {
	case status == http.StatusNotModified:
		return backoff.Permanent(game.ErrNotModified)
	case status == http.StatusUnauthorized && req.userToken != "":
		return backoff.Permanent(game.ErrUserTokenExpired)
	case status == http.StatusUnauthorized:
		c.discardClientToken(token)
		return unavailable
	case status == http.StatusForbidden && (req.userToken != "" || hasJSONBody(response)):
		return backoff.Permanent(game.ErrForbidden)
	case status == http.StatusNotFound && (req.acceptsEmptyNotFound || hasJSONBody(response)):
		return backoff.Permanent(game.ErrNotFound)
	case status == http.StatusTooManyRequests:
		// The rate limit applies to our whole client, so every request waits.
		c.limiter.Pause(retryAfter)
		return unavailable
	case status >= http.StatusInternalServerError && retryAfter > 0:
		// The failure can be that of one region or one character, so only this request waits.
		return fmt.Errorf("%w: %w", unavailable, &backoff.RetryAfterError{Duration: retryAfter})
	case status >= http.StatusInternalServerError:
		return unavailable
	default:
		return backoff.Permanent(unavailable)
	}
}

// hasJSONBody tells the API's own verdict on a resource from an empty or HTML response of the gateway in front of it.
// Only the former may mark a character as unavailable.
func hasJSONBody(response *http.Response) bool {
	body, err := io.ReadAll(io.LimitReader(response.Body, 4096))
	return err == nil && json.Valid(body)
}

func (c *Client) parseRetryAfter(header string) time.Duration {
	if seconds, err := strconv.Atoi(header); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if instant, err := http.ParseTime(header); err == nil {
		return instant.Sub(c.now())
	}
	return 0
}
