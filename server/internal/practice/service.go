package practice

import (
	"time"

	"gorm.io/gorm"

	"ashore/internal/bank"
)

// RegradeListener updates a later feature's scores in the transaction of a regrade, after the
// attempts have been corrected.
type RegradeListener func(tx *gorm.DB, correction bank.KeyCorrection) error

// Service holds the use cases of practice.
type Service struct {
	db               *gorm.DB
	now              func() time.Time
	regradeListeners []RegradeListener
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// AddRegradeListener registers a listener. Call it while wiring, before any request is served.
func (s *Service) AddRegradeListener(listener RegradeListener) {
	s.regradeListeners = append(s.regradeListeners, listener)
}
