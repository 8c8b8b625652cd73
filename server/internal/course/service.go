package course

import (
	"context"
	"time"

	"gorm.io/gorm"

	"ashore/internal/database"
	"ashore/internal/media"
)

// Service holds the use cases of courses. Its staff methods act as the context's user.
type Service struct {
	db    *gorm.DB
	now   func() time.Time
	store *media.Store
	links *media.Links

	sessionCallbacks     []func(context.Context, SessionChange)
	entitlementCallbacks []func(context.Context, EntitlementChange)
	scheduleChangeHooks  []func(*gorm.DB, SessionChange) error
	staffRevocationHooks []func(*gorm.DB, EntitlementChange) error
}

// NewService returns a Service. Register its callbacks before it serves requests.
func NewService(db *gorm.DB, now func() time.Time, store *media.Store, links *media.Links) *Service {
	return &Service{db: db, now: now, store: store, links: links}
}

// OnSessionChange registers a callback that runs after a session is created, edited or changes
// state, once the transaction has committed. It runs within the request, on this replica only.
func (s *Service) OnSessionChange(callback func(context.Context, SessionChange)) {
	s.sessionCallbacks = append(s.sessionCallbacks, callback)
}

// OnEntitlementChange is like OnSessionChange, for a grant or a revocation.
func (s *Service) OnEntitlementChange(callback func(context.Context, EntitlementChange)) {
	s.entitlementCallbacks = append(s.entitlementCallbacks, callback)
}

// OnScheduleChange registers a hook that runs inside the transaction in which staff edit or cancel
// a session. Its error rolls the change back.
func (s *Service) OnScheduleChange(hook func(tx *gorm.DB, change SessionChange) error) {
	s.scheduleChangeHooks = append(s.scheduleChangeHooks, hook)
}

// OnStaffRevocation registers a hook that runs inside the transaction in which staff revoke a
// course. Its error rolls the revocation back.
func (s *Service) OnStaffRevocation(hook func(tx *gorm.DB, change EntitlementChange) error) {
	s.staffRevocationHooks = append(s.staffRevocationHooks, hook)
}

// NotifySessionChange runs the callbacks. Call it after the commit of TransitionSession.
func (s *Service) NotifySessionChange(ctx context.Context, change SessionChange) {
	for _, callback := range s.sessionCallbacks {
		callback(context.WithoutCancel(ctx), change)
	}
}

// NotifyEntitlementChange runs the callbacks, unless the change did nothing. Call it after the
// commit of GrantEntitlement or RevokeEntitlement.
func (s *Service) NotifyEntitlementChange(ctx context.Context, change EntitlementChange) {
	if !change.IsChanged {
		return
	}
	for _, callback := range s.entitlementCallbacks {
		callback(context.WithoutCancel(ctx), change)
	}
}

// takeRow loads the single row of query, or returns errNotFound.
func takeRow[Row any](query *gorm.DB, errNotFound error) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	return row, database.ReplaceNotFound(err, errNotFound)
}
