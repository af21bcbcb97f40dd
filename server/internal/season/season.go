// Package season loads the game facts that change with a season or patch and that the publisher's API lacks.
package season

import (
	"bytes"
	_ "embed"
	"errors"
	"fmt"
	"os"

	"go.yaml.in/yaml/v3"
)

//go:embed season.yaml
var embeddedFile []byte

// Data is the content of season.yaml, which documents each field.
type Data struct {
	MaxLevel int      `yaml:"maxLevel"`
	Vault    Vault    `yaml:"vault"`
	Gear     Gear     `yaml:"gear"`
	Talents  Talents  `yaml:"talents"`
	Auctions Auctions `yaml:"auctions"`
}

// Load reads the season file at path, or the embedded file when path is empty. An unknown key is an error.
func Load(path string) (*Data, error) {
	content := embeddedFile
	if path != "" {
		var err error
		if content, err = os.ReadFile(path); err != nil { //nolint:gosec // The operator sets path.
			return nil, fmt.Errorf("read season file: %w", err)
		}
	}
	decoder := yaml.NewDecoder(bytes.NewReader(content))
	decoder.KnownFields(true)
	var data Data
	if err := decoder.Decode(&data); err != nil {
		return nil, fmt.Errorf("parse season file %q: %w", path, err)
	}
	if data.MaxLevel <= 0 {
		return nil, fmt.Errorf("season file %q: maxLevel must be positive, got %d", path, data.MaxLevel)
	}
	if err := errors.Join(data.Vault.Validate(), data.Talents.Validate()); err != nil {
		return nil, fmt.Errorf("season file %q: %w", path, err)
	}
	return &data, nil
}
