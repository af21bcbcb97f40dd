// Package config reads the server's settings from environment variables. docs/deployment.md describes each one.
package config

import (
	"encoding/base64"
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"ninefold/server/internal/game"
)

// Config holds every setting.
type Config struct {
	DatabaseURL        string         `env:"DATABASE_URL,notEmpty"`
	PublicURL          string         `env:"PUBLIC_URL,notEmpty"`
	TokenEncryptionKey EncryptionKey  `env:"TOKEN_ENCRYPTION_KEY,notEmpty"`
	ListenAddress      string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress     string         `env:"METRICS_ADDRESS"`
	LogLevel           slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	Regions            []game.Region  `env:"REGIONS" envDefault:"us,eu,kr,tw"`
	SeasonFile         string         `env:"SEASON_FILE"`
	MediaDirectory     string         `env:"MEDIA_DIRECTORY" envDefault:"media"`
	MediaMaxBytes      int64          `env:"MEDIA_MAX_BYTES" envDefault:"536870912"`
	TrustedProxies     []netip.Prefix `env:"TRUSTED_PROXIES"`
	RateLimits         RateLimits
	Publisher          Publisher
	Mail               Mail
}

// RateLimits are requests per minute and per instance.
type RateLimits struct {
	Address int `env:"RATE_LIMIT_ADDRESS" envDefault:"1800"`
	Account int `env:"RATE_LIMIT_ACCOUNT" envDefault:"600"`
	SignIn  int `env:"RATE_LIMIT_SIGN_IN" envDefault:"60"`
}

// Publisher holds the publisher's addresses, our credentials and our quota.
type Publisher struct {
	ClientID          string        `env:"PUBLISHER_CLIENT_ID,notEmpty"`
	ClientSecret      string        `env:"PUBLISHER_CLIENT_SECRET,notEmpty"`
	OAuthURL          string        `env:"PUBLISHER_OAUTH_URL" envDefault:"https://oauth.battle.net"`
	APIURL            string        `env:"PUBLISHER_API_URL" envDefault:"https://{region}.api.blizzard.com"`
	MediaURLs         []string      `env:"PUBLISHER_MEDIA_URLS" envDefault:"https://render.worldofwarcraft.com,https://render-{region}.worldofwarcraft.com"`
	Timeout           time.Duration `env:"PUBLISHER_TIMEOUT" envDefault:"6s"`
	RequestsPerSecond int           `env:"PUBLISHER_REQUESTS_PER_SECOND" envDefault:"100"`
	RequestsPerHour   int           `env:"PUBLISHER_REQUESTS_PER_HOUR" envDefault:"36000"`
	BackgroundShare   float64       `env:"PUBLISHER_BACKGROUND_SHARE" envDefault:"0.6"`
}

// EncryptionKey is an AES-256 key.
type EncryptionKey [32]byte

// UnmarshalText decodes a base64 key. The error never repeats the value.
func (k *EncryptionKey) UnmarshalText(text []byte) error {
	decoded, err := base64.StdEncoding.DecodeString(string(text))
	if err != nil || len(decoded) != len(k) {
		return errors.New("expected 32 bytes in base64")
	}
	copy(k[:], decoded)
	return nil
}

// Load parses and validates environment. The error is one line that names each faulty setting.
func Load(environment map[string]string) (Config, error) {
	config, err := parseEnvironment(environment)
	if err != nil {
		return Config{}, nameUnparsableSetting(environment, err)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.Publisher.OAuthURL = strings.TrimRight(config.Publisher.OAuthURL, "/")
	config.Publisher.APIURL = strings.TrimRight(config.Publisher.APIURL, "/")
	for index, region := range config.Regions {
		config.Regions[index] = game.Region(strings.ToLower(strings.TrimSpace(string(region))))
	}
	if faults := config.listFaults(); len(faults) > 0 {
		return Config{}, errors.New(strings.Join(faults, "; "))
	}
	return config, nil
}

func parseEnvironment(environment map[string]string) (Config, error) {
	return env.ParseAsWithOptions[Config](env.Options{Environment: environment})
}

// nameUnparsableSetting finds the variable behind a parse error, which names only the Go field.
func nameUnparsableSetting(environment map[string]string, err error) error {
	for name, value := range environment {
		_, settingErr := parseEnvironment(map[string]string{name: value})
		if parseErr, isParseError := errors.AsType[env.ParseError](settingErr); isParseError {
			return fmt.Errorf("%s is invalid: %w", name, parseErr.Err)
		}
	}
	return err
}

func (c Config) listFaults() []string {
	var faults []string
	for name, value := range map[string]string{
		"PUBLIC_URL":          c.PublicURL,
		"PUBLISHER_OAUTH_URL": c.Publisher.OAuthURL,
		"PUBLISHER_API_URL":   c.Publisher.APIURL,
	} {
		parsed, err := url.Parse(strings.ReplaceAll(value, "{region}", "us"))
		if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
			faults = append(faults, fmt.Sprintf("%s must be an http or https URL, got %q", name, value))
		}
	}
	for name, value := range map[string]int64{
		"MEDIA_MAX_BYTES":               c.MediaMaxBytes,
		"RATE_LIMIT_ADDRESS":            int64(c.RateLimits.Address),
		"RATE_LIMIT_ACCOUNT":            int64(c.RateLimits.Account),
		"RATE_LIMIT_SIGN_IN":            int64(c.RateLimits.SignIn),
		"PUBLISHER_TIMEOUT":             int64(c.Publisher.Timeout),
		"PUBLISHER_REQUESTS_PER_SECOND": int64(c.Publisher.RequestsPerSecond),
		"PUBLISHER_REQUESTS_PER_HOUR":   int64(c.Publisher.RequestsPerHour),
	} {
		if value <= 0 {
			faults = append(faults, fmt.Sprintf("%s must be positive, got %d", name, value))
		}
	}
	if share := c.Publisher.BackgroundShare; share < 0 || share > 1 {
		faults = append(faults, fmt.Sprintf("PUBLISHER_BACKGROUND_SHARE must be from 0 to 1, got %g", share))
	}
	for _, region := range c.Regions {
		if !slices.Contains(game.Regions, region) {
			faults = append(faults, fmt.Sprintf("REGIONS must be among %v, got %q", game.Regions, region))
		}
	}
	slices.Sort(faults)
	return faults
}
