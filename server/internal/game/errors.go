package game

import (
	"errors"

	"ninefold/server/internal/problem"
)

// Outcomes of a publisher request. The publisher package returns them and the features match them with errors.Is.
var (
	// ErrNotFound means that the publisher has no such resource.
	ErrNotFound = problem.New(problem.NotFound, "not_found", "the publisher has no such resource")
	// ErrForbidden means that the publisher refuses the resource. Retrying does not help.
	ErrForbidden = problem.New(problem.Forbidden, "publisher_forbidden", "the publisher refuses this resource")
	// ErrUserTokenExpired means that the publisher no longer accepts the player's token.
	ErrUserTokenExpired = problem.New(problem.Conflict, "publisher_sign_in_required",
		"the player's publisher token has expired")
	// ErrUnavailable covers outages, timeouts and unreadable responses.
	ErrUnavailable = problem.New(problem.Unavailable, "publisher_unavailable", "the publisher is unavailable")
	// ErrQuotaExhausted means that the caller's share of the hourly budget is spent.
	ErrQuotaExhausted = problem.New(problem.Unavailable, "quota_exhausted", "the hourly publisher budget is spent")
	// ErrNotModified answers a conditional request for a resource that has not changed.
	ErrNotModified = errors.New("the publisher resource is not modified")
)
