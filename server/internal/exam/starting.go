package exam

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/auth"
	"ashore/internal/database"
)

// cachedPaperCount bounds the papers that a process keeps in memory with their questions.
const cachedPaperCount = 64

// paperVersion identifies a paper with its questions. An edit of the paper increases revision, and
// any change to a published question increases its subject's syncSequence, so a cached paper needs
// no invalidation on any replica.
type paperVersion struct {
	paperID      uuid.UUID
	revision     int
	syncSequence int64
}

// startablePaper is a published paper as one user sees it.
type startablePaper struct {
	Paper
	SyncSequence int64
	HasResult    bool
}

const selectStartablePaperSQL = `
SELECT mock_papers.*, subjects.sync_sequence,
    EXISTS (SELECT FROM mock_results WHERE user_id = ? AND paper_id = mock_papers.id) AS has_result
FROM mock_papers JOIN subjects ON subjects.code = subject_code
WHERE id = ? AND published`

// StartExam creates a result, or returns the user's open one for the paper.
func (s *Service) StartExam(ctx context.Context, user auth.User, paperID uuid.UUID) (ResultDetail, error) {
	db := s.db.WithContext(ctx)
	var paper startablePaper
	if err := db.Raw(selectStartablePaperSQL, user.ID, paperID).Take(&paper).Error; err != nil {
		return ResultDetail{}, database.ReplaceNotFound(err, errPaperNotFound)
	}
	detail, err := s.loadCachedPaperDetail(db, paper)
	if err != nil {
		return ResultDetail{}, err
	}
	ownResults := db.Where("user_id = ? AND paper_id = ?", user.ID, paperID)
	// A question can be edited or retired after its paper was published.
	if len(detail.Problems) > 0 {
		return loadResultDetail(db, ownResults.Where("state = 'open'"), errPaperUnavailable)
	}

	result := newResult(user.ID, paper.Paper, detail.questions, s.now().Truncate(time.Millisecond))
	result.IsFirst = !paper.HasResult && user.Role == auth.RoleStudent
	// The unique index on open results decides between simultaneous starts.
	insertion := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&result)
	if insertion.Error != nil {
		return ResultDetail{}, insertion.Error
	}
	if insertion.RowsAffected == 0 {
		return loadResultDetail(db, ownResults.Order("submitted_at DESC NULLS FIRST"), errResultNotFound)
	}
	s.cacheResultTerms(result)
	return ResultDetail{Result: result, questions: detail.questions}, nil
}

// loadCachedPaperDetail returns a detail that other requests share, so the caller must not change it.
func (s *Service) loadCachedPaperDetail(db *gorm.DB, paper startablePaper) (PaperDetail, error) {
	version := paperVersion{paperID: paper.ID, revision: paper.Revision, syncSequence: paper.SyncSequence}
	if detail, isCached := s.paperCache.Get(version); isCached {
		return detail, nil
	}
	detail, err := loadPaperDetail(db, paper.Paper)
	if err == nil {
		s.paperCache.Add(version, detail)
	}
	return detail, err
}
