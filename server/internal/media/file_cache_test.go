package media

import (
	"fmt"
	"testing"
	"time"

	"github.com/spf13/afero"
	"github.com/stretchr/testify/require"

	"ninefold/server/internal/game"
)

func newTestCache(t *testing.T, fileSystem afero.Fs, now *time.Time) *FileCache {
	cache, err := NewFileCache(fileSystem, "/media", 1000, func() time.Time { return *now })
	require.NoError(t, err)
	return cache
}

func TestFileCache_EvictsTheOldestFilesOverTheCap(t *testing.T) {
	now := time.Now()
	cache := newTestCache(t, afero.NewMemMapFs(), &now)

	for index := range 4 {
		now = now.Add(time.Second)
		require.NoError(t, cache.Write(fmt.Sprint(index), make([]byte, 300)))
	}

	var actual []bool
	for index := range 4 {
		_, _, isCached := cache.Read(fmt.Sprint(index))
		actual = append(actual, isCached)
	}
	require.Equal(t, []bool{false, true, true, true}, actual)
}

func TestFileCache_DeletesAFileAfterThirtyDays(t *testing.T) {
	now, fileSystem := time.Now(), afero.NewMemMapFs()
	cache := newTestCache(t, fileSystem, &now)
	require.NoError(t, cache.Write("url", []byte("picture")))
	now = now.Add(game.Retention)

	require.NoError(t, cache.Evict())

	isEmpty, _ := afero.IsEmpty(fileSystem, "/media")
	require.True(t, isEmpty)
}

func TestFileCache_LeavesForeignFilesAlone(t *testing.T) {
	now, fileSystem := time.Now(), afero.NewMemMapFs()
	require.NoError(t, afero.WriteFile(fileSystem, "/media/notes.txt", make([]byte, 5000), 0o600))

	newTestCache(t, fileSystem, &now)

	exists, _ := afero.Exists(fileSystem, "/media/notes.txt")
	require.True(t, exists)
}
