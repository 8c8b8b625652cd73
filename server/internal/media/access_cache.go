package media

import (
	"context"
	"maps"
	"sync"
	"time"
)

// accessCacheLifetime is the longest that a link works after its holder loses access.
const accessCacheLifetime = 10 * time.Second

// accessCache spares the database a query for every video segment. It keeps approvals only, so a
// new owner is never refused.
type accessCache struct {
	checkAccess AccessCheck

	mutex          sync.Mutex
	expiryByHolder map[Holder]time.Time
	nextSweepAt    time.Time
}

func newAccessCache(checkAccess AccessCheck) *accessCache {
	return &accessCache{checkAccess: checkAccess, expiryByHolder: map[Holder]time.Time{}}
}

func (c *accessCache) requireAccess(ctx context.Context, holder Holder, now time.Time) error {
	if c.hasApproval(holder, now) {
		return nil
	}
	hasAccess, err := c.checkAccess(ctx, holder)
	if err != nil {
		return err
	}
	if !hasAccess {
		return errLinkRevoked
	}
	c.storeApproval(holder, now)
	return nil
}

func (c *accessCache) hasApproval(holder Holder, now time.Time) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return now.Before(c.expiryByHolder[holder])
}

func (c *accessCache) storeApproval(holder Holder, now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.expiryByHolder[holder] = now.Add(accessCacheLifetime)
	if now.After(c.nextSweepAt) {
		maps.DeleteFunc(c.expiryByHolder, func(_ Holder, expiry time.Time) bool { return !now.Before(expiry) })
		c.nextSweepAt = now.Add(accessCacheLifetime)
	}
}
