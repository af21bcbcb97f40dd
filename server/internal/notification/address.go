package notification

import (
	"net/mail"
	"strings"

	"ninefold/server/internal/problem"
)

// ErrAddressInvalid means that the text is not one plain email address.
var ErrAddressInvalid = problem.New(problem.Invalid, "email_invalid", "address is not of the form name@example.com")

// ParseAddress returns typedAddress without surrounding spaces. It refuses display names, lists, and domains that
// are IP literals or have no dot.
func ParseAddress(typedAddress string) (string, error) {
	address := strings.TrimSpace(typedAddress)
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address {
		return "", ErrAddressInvalid
	}
	_, domain, _ := strings.Cut(address, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrAddressInvalid
	}
	return address, nil
}

// normalizeMailbox removes letter case, dots in the name and a "+tag", so that spellings of one mailbox share a rate limit.
func normalizeMailbox(address string) string {
	localPart, domain, _ := strings.Cut(strings.ToLower(address), "@")
	name, _, _ := strings.Cut(localPart, "+")
	return strings.ReplaceAll(name, ".", "") + "@" + domain
}
