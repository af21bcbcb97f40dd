package season

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestLoad_RefusesATalentPointLimitOfZero(t *testing.T) {
	path := filepath.Join(t.TempDir(), "season.yaml")
	require.NoError(t, os.WriteFile(path, bytes.Replace(embeddedFile, []byte("hero: 13"), []byte("hero: 0"), 1), 0o600))

	_, err := Load(path)

	require.ErrorContains(t, err, "talents.pointLimits")
}
