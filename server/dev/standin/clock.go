package standin

import (
	"sync/atomic"
	"time"
)

// Clock follows real time at an offset that tests set.
type Clock struct {
	offset atomic.Int64
	// frozenAt is nil while the clock runs.
	frozenAt atomic.Pointer[time.Time]
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	base := time.Now()
	if frozenAt := c.frozenAt.Load(); frozenAt != nil {
		base = *frozenAt
	}
	return base.Add(time.Duration(c.offset.Load())).UTC()
}

// Set moves the clock to instant, from where it keeps running.
func (c *Clock) Set(instant time.Time) {
	c.frozenAt.Store(nil)
	c.offset.Store(int64(time.Until(instant)))
}

// Freeze stops the clock at instant. Advance still moves it.
func (c *Clock) Freeze(instant time.Time) {
	c.frozenAt.Store(&instant)
	c.offset.Store(0)
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

func (s *Server) registerClockRoutes() {
	HandleControl(s, "/clock", func(input struct{ Now, AdvanceMs int64 }) (any, error) {
		if input.Now != 0 {
			s.Clock.Set(time.UnixMilli(input.Now))
		}
		s.Clock.Advance(time.Duration(input.AdvanceMs) * time.Millisecond)
		return object{"now": s.Clock.Now().UnixMilli()}, nil
	})
}
