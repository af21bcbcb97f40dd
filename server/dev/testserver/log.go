package testserver

import (
	"slices"
	"strings"
	"sync"
)

// logBuffer collects log output from several goroutines.
type logBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}

func (b *logBuffer) listProblems() string {
	lines := slices.DeleteFunc(strings.Split(b.String(), "\n"), func(line string) bool {
		return strings.Contains(line, "level=INFO")
	})
	return strings.Join(lines, "\n")
}
