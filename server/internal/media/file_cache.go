package media

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"path/filepath"
	"slices"
	"sync"
	"time"

	"github.com/spf13/afero"

	"ninefold/server/internal/game"
)

const (
	// fileExtension marks the files that eviction may delete.
	fileExtension = ".picture"
	// evictionTarget is the part of the size cap that eviction leaves, so that it does not run on every write.
	evictionTarget = 0.9
)

// FileCache keeps pictures in one directory, under a size cap, and evicts the oldest first.
type FileCache struct {
	files    afero.Afero
	maxBytes int64
	now      func() time.Time

	mutex      sync.Mutex
	totalBytes int64
}

// NewFileCache creates directory in fileSystem if it is missing and returns a FileCache over it.
func NewFileCache(fileSystem afero.Fs, directory string, maxBytes int64, now func() time.Time) (*FileCache, error) {
	if err := fileSystem.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	cache := &FileCache{files: afero.Afero{Fs: afero.NewBasePathFs(fileSystem, directory)}, maxBytes: maxBytes, now: now}
	return cache, cache.Evict()
}

// Read returns the content stored for url and its age.
func (c *FileCache) Read(url string) (content []byte, age time.Duration, isCached bool) {
	name := buildFileName(url)
	info, err := c.files.Stat(name)
	if err != nil {
		return nil, 0, false
	}
	content, err = c.files.ReadFile(name)
	age = c.now().Sub(info.ModTime())
	return content, age, err == nil && age < game.Retention
}

// Write stores content for url.
func (c *FileCache) Write(url string, content []byte) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	// The rename keeps readers from seeing a partial file.
	name, now := buildFileName(url), c.now()
	partialName := "partial-" + name
	if err := errors.Join(c.files.WriteFile(partialName, content, 0o600), c.files.Chtimes(partialName, now, now)); err != nil {
		return err
	}
	if err := c.files.Rename(partialName, name); err != nil {
		return err
	}
	if c.totalBytes += int64(len(content)); c.totalBytes > c.maxBytes {
		return c.evictLocked()
	}
	return nil
}

// Evict deletes the files that are past game.Retention or over the size cap.
func (c *FileCache) Evict() error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.evictLocked()
}

func (c *FileCache) evictLocked() error {
	entries, err := c.files.ReadDir(".")
	if err != nil {
		return fmt.Errorf("list MEDIA_DIRECTORY: %w", err)
	}
	entries = slices.DeleteFunc(entries, func(entry fs.FileInfo) bool { return filepath.Ext(entry.Name()) != fileExtension })
	slices.SortFunc(entries, func(a, b fs.FileInfo) int { return b.ModTime().Compare(a.ModTime()) })
	c.totalBytes = 0
	for _, entry := range entries {
		isRetained := c.now().Sub(entry.ModTime()) < game.Retention
		if isRetained && float64(c.totalBytes+entry.Size()) <= float64(c.maxBytes)*evictionTarget {
			c.totalBytes += entry.Size()
		} else if err := c.files.Remove(entry.Name()); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("evict a picture: %w", err)
		}
	}
	return nil
}

func buildFileName(url string) string {
	return fmt.Sprintf("%x%s", sha256.Sum256([]byte(url)), fileExtension)
}
