package notification_test

import (
	"errors"
	"testing"

	"ninefold/server/internal/notification"
)

func TestParseAddress_RemovesSurroundingSpaces(t *testing.T) {
	actual, err := notification.ParseAddress(" Player+wow@example.com ")

	if expected := "Player+wow@example.com"; err != nil || actual != expected {
		t.Errorf("expected %q, actual %q with error %v", expected, actual, err)
	}
}

func TestParseAddress_RefusesAnythingButOnePlainAddress(t *testing.T) {
	for _, text := range []string{
		"",
		"player",
		"player@example",
		"player@[127.0.0.1]",
		"Player <player@example.com>",
		"player@example.com, other@example.com",
		"player@example.com\r\nBcc: other@example.com",
	} {
		if _, err := notification.ParseAddress(text); !errors.Is(err, notification.ErrAddressInvalid) {
			t.Errorf("%q: expected ErrAddressInvalid, actual %v", text, err)
		}
	}
}
