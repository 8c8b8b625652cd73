package exam

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm/clause"
)

// ClosingJob is the name under which CloseOverdueResults is scheduled.
const ClosingJob = "close-mock-results"

// CloseOverdueResults scores the open results whose grace period has passed, from their saved
// answers. It skips those that a request or another replica has locked.
func (s *Service) CloseOverdueResults(ctx context.Context) error {
	var overdue []Result
	err := s.db.WithContext(ctx).Select("id", "user_id").Order("closes_at").
		Find(&overdue, "state = 'open' AND closes_at <= ?", s.now()).Error
	if err != nil {
		return err
	}
	skipLocked := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
	var failures []error
	for _, due := range overdue {
		err := s.changeResult(ctx, due.UserID, due.ID, skipLocked, func(result *lockedResult) error {
			result.close()
			return result.saveScore()
		})
		if ctx.Err() != nil {
			return ctx.Err()
		}
		if err != nil && !errors.Is(err, errResultNotFound) {
			failures = append(failures, fmt.Errorf("close mock result %s: %w", due.ID, err))
		}
	}
	return errors.Join(failures...)
}
