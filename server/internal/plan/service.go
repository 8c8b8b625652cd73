package plan

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
	"ashore/internal/bank"
	"ashore/internal/database"
)

var (
	errProfileNotFound = apperror.NotFound("profile_not_found", "the user has no profile")
	errPlanNotFound    = apperror.NotFound("plan_not_found", "the user has no plan")

	upsertByUser = clause.OnConflict{Columns: []clause.Column{{Name: "user_id"}}, UpdateAll: true}
)

// Service stores profiles, plans and ticks.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// GetProfile returns the user's profile.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (Profile, error) {
	return loadProfile(s.db.WithContext(ctx), userID)
}

// SaveProfile validates profile and creates or replaces it. It leaves the plan unchanged.
func (s *Service) SaveProfile(ctx context.Context, profile Profile) error {
	today, err := profile.getToday(s.now())
	if err != nil {
		return err
	}
	if err := validateExamDate(profile.ExamDate, today); err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	subjects, err := bank.ListSubjects(db)
	if err != nil {
		return err
	}
	if err := validatePapers(profile, subjects); err != nil {
		return err
	}
	return db.Clauses(upsertByUser).Create(&profile).Error
}

// CreatePlan generates a plan from the user's profile and merges it with the current plan.
func (s *Service) CreatePlan(ctx context.Context, userID uuid.UUID) (Plan, error) {
	var plan Plan
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock serialises concurrent generations and profile changes of one user.
		profile, err := loadProfile(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), userID)
		if err != nil {
			return err
		}
		previous, err := loadPlan(tx, userID)
		if err != nil && !errors.Is(err, errPlanNotFound) {
			return err
		}
		subjects, err := loadSubjects(tx, profile)
		if err != nil {
			return err
		}
		sessions, err := loadSessions(tx, profile)
		if err != nil {
			return err
		}
		if plan, err = buildPlan(profile, subjects, sessions, previous, s.now()); err != nil {
			return err
		}
		return tx.Clauses(upsertByUser).Create(&plan).Error
	})
	return plan, err
}

// SaveTick stores tick unless the task has a later one; done wins a tie. At is clamped to the
// current time, so a device with a fast clock cannot block later changes.
func (s *Service) SaveTick(ctx context.Context, tick Tick) error {
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO plan_ticks (user_id, task_id, at, done)
		VALUES (?, ?, least(?::timestamptz, ?::timestamptz), ?)
		ON CONFLICT (user_id, task_id) DO UPDATE SET at = excluded.at, done = excluded.done
		WHERE (excluded.at, excluded.done) > (plan_ticks.at, plan_ticks.done)`,
		tick.UserID, tick.TaskID, tick.At, s.now(), tick.Done).Error
}

// buildPlan returns the successor of previous, which is the zero Plan on the first generation.
func buildPlan(profile Profile, subjects []Subject, sessions []Session, previous Plan, now time.Time) (Plan, error) {
	today, err := profile.getToday(now)
	if err != nil {
		return Plan{}, err
	}
	previousDays := decodeRuns(previous.DayRuns)
	schedule, err := GeneratePlan(Input{
		Today:             today,
		ExamDate:          profile.ExamDate,
		HoursPerDay:       profile.HoursPerDay,
		Tier:              profile.TargetTier,
		Subjects:          subjects,
		Sessions:          sessions,
		StudiedChapterIDs: findStudiedChapters(previousDays, previous.DoneTaskIDs, today),
		WeakChapterIDs:    previous.WeakChapterIDs,
	})
	if err != nil {
		return Plan{}, err
	}
	return Plan{
		UserID:         profile.UserID,
		ID:             uuid.New(),
		GeneratedAt:    now.Truncate(time.Microsecond),
		ExamDate:       profile.ExamDate,
		Phases:         schedule.Phases,
		Shares:         schedule.Shares,
		DayRuns:        encodeRuns(mergeDays(previousDays, schedule.Days, previous.DoneTaskIDs)),
		DoneTaskIDs:    previous.DoneTaskIDs,
		WeakChapterIDs: append([]uuid.UUID{}, previous.WeakChapterIDs...),
	}, nil
}

func loadProfile(db *gorm.DB, userID uuid.UUID) (Profile, error) {
	var profile Profile
	err := db.Take(&profile, "user_id = ?", userID).Error
	return profile, database.ReplaceNotFound(err, errProfileNotFound)
}

func loadPlan(db *gorm.DB, userID uuid.UUID) (Plan, error) {
	var plan Plan
	err := db.Take(&plan, "user_id = ?", userID).Error
	if err != nil {
		return Plan{}, database.ReplaceNotFound(err, errPlanNotFound)
	}
	plan.DoneTaskIDs, err = loadIDSet(db.Table("plan_ticks").Where("user_id = ? AND done", userID), "task_id")
	return plan, err
}

// loadIDSet returns the values of a uuid column of query as a set.
func loadIDSet(query *gorm.DB, column string) (map[uuid.UUID]bool, error) {
	var ids []uuid.UUID
	if err := query.Pluck(column, &ids).Error; err != nil {
		return nil, err
	}
	idSet := make(map[uuid.UUID]bool, len(ids))
	for _, id := range ids {
		idSet[id] = true
	}
	return idSet, nil
}
