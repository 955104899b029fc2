package config

import (
	"fmt"
	"strconv"
	"strings"
	"time"
)

// Rate allows Count actions in any period of length Window.
type Rate struct {
	Count  int
	Window time.Duration
}

// UnmarshalText parses COUNT/DURATION, such as "10/5s".
func (r *Rate) UnmarshalText(text []byte) error {
	countText, windowText, _ := strings.Cut(string(text), "/")
	count, countErr := strconv.Atoi(countText)
	window, windowErr := time.ParseDuration(windowText)
	if countErr != nil || windowErr != nil || count < 1 || window < time.Millisecond {
		return fmt.Errorf("rate %q must be a positive COUNT/DURATION, such as 10/5s", text)
	}
	*r = Rate{Count: count, Window: window}
	return nil
}
