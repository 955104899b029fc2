package main

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// offsetClock is the real time plus an offset that POST /dev/clock increases.
type offsetClock struct {
	clockwork.Clock
	offset atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offset.Load()))
}

func (c *offsetClock) advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
