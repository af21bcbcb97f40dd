package testserver

import (
	"bytes"
	"compress/gzip"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// ReadMarketSample returns the decompressed content of a recorded market sample, or skips the test without samples.
func ReadMarketSample(t testing.TB, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(GetSamplesDirectory(t), "market", name))
	require.NoError(t, err)
	if !strings.HasSuffix(name, ".gz") {
		return content
	}
	reader, err := gzip.NewReader(bytes.NewReader(content))
	require.NoError(t, err)
	content, err = io.ReadAll(reader)
	require.NoError(t, err)
	return content
}
