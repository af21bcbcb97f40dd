package config

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/game"
)

func buildRequiredSettings() map[string]string {
	return map[string]string{
		"DATABASE_URL":            "postgres://localhost/ninefold",
		"PUBLIC_URL":              "https://api.example/",
		"PUBLISHER_CLIENT_ID":     "id",
		"PUBLISHER_CLIENT_SECRET": "secret",
		"TOKEN_ENCRYPTION_KEY":    base64.StdEncoding.EncodeToString(make([]byte, 32)),
	}
}

func TestLoad_NeedsOnlyTheRequiredSettings(t *testing.T) {
	config, err := Load(buildRequiredSettings())

	require.NoError(t, err)
	require.Equal(t, "https://api.example", config.PublicURL)
}

func TestLoad_NamesEveryMissingSetting(t *testing.T) {
	_, err := Load(map[string]string{})

	for name := range buildRequiredSettings() {
		require.ErrorContains(t, err, name)
	}
}

func TestLoad_AcceptsRegionsAsPeopleTypeThem(t *testing.T) {
	settings := buildRequiredSettings()
	settings["REGIONS"] = "EU, us"

	config, err := Load(settings)

	require.NoError(t, err)
	require.Equal(t, []game.Region{game.RegionEU, game.RegionUS}, config.Regions)
}

func TestLoad_NamesAnInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"PUBLIC_URL":                    "api.example",
		"REGIONS":                       "eu,moon",
		"TOKEN_ENCRYPTION_KEY":          "c2hvcnQ=",
		"PUBLISHER_REQUESTS_PER_SECOND": "0",
		"PUBLISHER_BACKGROUND_SHARE":    "60",
		"PUBLISHER_TIMEOUT":             "soon",
		"TRUSTED_PROXIES":               "proxy",
	} {
		settings := buildRequiredSettings()
		settings[name] = value

		_, err := Load(settings)

		require.ErrorContains(t, err, name)
	}
}
