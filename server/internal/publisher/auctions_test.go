package publisher

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestSelectSnapshotTime(t *testing.T) {
	noon := time.Date(2027, 1, 12, 12, 0, 0, 0, time.UTC)
	cases := map[string]struct{ otherTime, expected time.Time }{
		"a list that is one update behind sets the time": {noon.Add(-time.Hour), noon.Add(-time.Hour)},
		"a list that is no longer updated is ignored":    {noon.Add(-3 * time.Hour), noon},
		"a list without a time is ignored":               {time.Time{}, noon},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, selectSnapshotTime(noon, testCase.otherTime))
			require.Equal(t, testCase.expected, selectSnapshotTime(testCase.otherTime, noon))
		})
	}
}
