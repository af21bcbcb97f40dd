package mail

import (
	"reflect"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/config"
)

func TestNewSender_NamesTheFaultySetting(t *testing.T) {
	settingsByName := map[string]config.Mail{
		"SMTP_SECURITY": {Host: "localhost", Port: 587, Security: "ssl", From: "alerts@example.com"},
		"SMTP_FROM":     {Host: "localhost", Port: 587, Security: "starttls"},
		"SMTP_PORT":     {Host: "localhost", Port: 70_000, Security: "starttls", From: "alerts@example.com"},
	}
	for name, settings := range settingsByName {
		_, err := NewSender(settings, "https://example.com")

		require.ErrorContains(t, err, name)
	}
}

func TestTranslations_HaveEveryText(t *testing.T) {
	for language, text := range translations {
		for field, value := range reflect.ValueOf(text).Fields() {
			require.NotEmpty(t, value.Interface(), "%s has no %s", language, field.Name)
		}
	}
}
