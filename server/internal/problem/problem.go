// Package problem defines the errors that API clients may see. Any other error is reported as internal.
package problem

import "fmt"

// Kind classifies an Error. The HTTP layer maps each kind to one status.
type Kind int

// The kinds of Error.
const (
	Invalid Kind = iota + 1
	Unauthenticated
	Forbidden
	NotFound
	MethodNotAllowed
	Conflict
	TooLarge
	RateLimited
	Unavailable
	Internal
)

// Error is a failure with a stable code. Its detail is sent to the client, so it never contains a secret.
type Error struct {
	Kind   Kind
	Code   string
	Detail string
}

// New returns an Error whose detail is formatted from format and arguments.
func New(kind Kind, code, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string {
	return e.Detail
}
