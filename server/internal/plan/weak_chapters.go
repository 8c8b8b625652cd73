package plan

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// assignPhaseChapters returns one chapter per day of phase. In Strengthening, every other day goes
// to the subject's weak chapters in rotation, and the remaining days cover the syllabus.
func assignPhaseChapters(input Input, subject Subject, phase Phase) []Chapter {
	weakChapters := slices.DeleteFunc(listLeaves(subject.Chapters), func(chapter Chapter) bool {
		return !slices.Contains(input.WeakChapterIDs, chapter.ID)
	})
	if phase.Name != Strengthening || len(weakChapters) == 0 {
		return assignChapters(subject.Chapters, phase, input.StudiedChapterIDs)
	}

	syllabusChapters := assignChapters(subject.Chapters, Phase{Name: phase.Name, DayCount: phase.DayCount / 2}, nil)
	dailyChapters := make([]Chapter, phase.DayCount)
	for dayIndex := range dailyChapters {
		if dayIndex%2 == 0 {
			dailyChapters[dayIndex] = weakChapters[dayIndex/2%len(weakChapters)]
		} else {
			dailyChapters[dayIndex] = syllabusChapters[dayIndex/2]
		}
	}
	return dailyChapters
}

// SetWeakChapters stores chapterIDs and reschedules the Strengthening days from today on that have
// no done task. The phases keep their dates. An id outside the user's syllabus has no effect.
func (s *Service) SetWeakChapters(ctx context.Context, userID uuid.UUID, chapterIDs []uuid.UUID) (Plan, error) {
	var plan Plan
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		profile, err := loadProfile(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), userID)
		if err != nil {
			return err
		}
		today, err := profile.getToday(s.now())
		if err != nil {
			return err
		}
		if plan, _, err = loadCurrentPlan(tx, profile, s.now()); err != nil {
			return err
		}
		sessions, err := loadSessions(tx, profile)
		if err != nil {
			return err
		}
		// A new ID keeps a concurrent GetPlan from storing the previous days over these.
		plan.ID, plan.WeakChapterIDs = uuid.New(), chapterIDs
		generatedDays, err := regenerateDays(tx, profile, plan, sessions)
		if err != nil {
			return err
		}
		days := decodeRuns(plan.DayRuns)
		for index, day := range days {
			generated := generatedDays[day.Date]
			if generated.Phase == Strengthening && !day.Date.Before(today) && countDone(day, plan.DoneTaskIDs) == 0 {
				days[index] = generated
			}
		}
		plan.DayRuns = encodeRuns(days)
		return tx.Clauses(upsertByUser).Create(&plan).Error
	})
	return plan, err
}
