// Package timeutil holds the time rules that several features share.
package timeutil

import (
	"fmt"
	"time"
	_ "time/tzdata" // A minimal image has no zone database.
)

// Beijing is China's time zone, which has no daylight saving time.
var Beijing = time.FixedZone("Asia/Shanghai", 8*60*60)

// LoadLocation returns the location of an IANA name. It refuses "Local" and "", which
// time.LoadLocation reads as the server's zone and as UTC.
func LoadLocation(name string) (*time.Location, error) {
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("unknown time zone %q", name)
	}
	return time.LoadLocation(name)
}

// ClampToNow returns the earlier of a device's timestamp and now, so that a device with a fast
// clock cannot block later changes.
func ClampToNow(at, now time.Time) time.Time {
	if at.After(now) {
		return now
	}
	return at
}
