package exam

import (
	"context"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
	"ashore/internal/bank"
	"ashore/internal/database"
)

var (
	errPaperNotFound    = apperror.NotFound("mock_paper_not_found", "no mock paper has this id")
	errResultNotFound   = apperror.NotFound("mock_result_not_found", "the user has no mock result with this id")
	errPaperUnavailable = apperror.Conflict("mock_paper_unavailable", "the paper has problems that an editor must correct")

	forUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}
)

// Service holds the use cases of mock exams.
type Service struct {
	db         *gorm.DB
	now        func() time.Time
	paperCache *lru.Cache[paperVersion, PaperDetail]
	termsCache *lru.Cache[ownResultID, resultTerms]
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	// New fails only for a size below 1.
	paperCache, _ := lru.New[paperVersion, PaperDetail](cachedPaperCount)
	termsCache, _ := lru.New[ownResultID, resultTerms](cachedResultCount)
	return &Service{db: db, now: now, paperCache: paperCache, termsCache: termsCache}
}

// ResultDetail is a result with its question versions. Rank is nil unless the result has one.
type ResultDetail struct {
	Result
	Rank      *Rank
	questions questionsByID
}

// ListPublishedPapers returns the papers that students can start, in order of creation.
func (s *Service) ListPublishedPapers(ctx context.Context) ([]Paper, error) {
	var papers []Paper
	err := s.db.WithContext(ctx).Order("created_at, id").Find(&papers, "published").Error
	return papers, err
}

// ListResults returns a user's results, oldest first, without their sections and answers.
func (s *Service) ListResults(ctx context.Context, userID uuid.UUID) ([]Result, error) {
	var results []Result
	err := s.db.WithContext(ctx).Omit("sections", "answers", "self_marks").
		Order("started_at, id").Find(&results, "user_id = ?", userID).Error
	return results, err
}

// GetResult returns one of the user's results.
func (s *Service) GetResult(ctx context.Context, userID, resultID uuid.UUID) (ResultDetail, error) {
	db := s.db.WithContext(ctx)
	return loadResultDetail(db, queryOwnResult(db, userID, resultID), errResultNotFound)
}

func queryOwnResult(db *gorm.DB, userID, resultID uuid.UUID) *gorm.DB {
	return db.Where("id = ? AND user_id = ?", resultID, userID)
}

func loadResultDetail(db, resultQuery *gorm.DB, errNotFound error) (ResultDetail, error) {
	var detail ResultDetail
	if err := resultQuery.Take(&detail.Result).Error; err != nil {
		return detail, database.ReplaceNotFound(err, errNotFound)
	}
	versions, err := bank.LoadVersions(db, listVersionIDs(detail.Sections))
	if err != nil {
		return detail, err
	}
	detail.questions = indexQuestions(versions)
	detail.Rank, err = computeRank(db, detail.Result)
	return detail, err
}

func loadLatestQuestions(db *gorm.DB, sections []Section) (questionsByID, error) {
	var rows []bank.PublishedQuestion
	err := queryLatestQuestions(db, sections).Find(&rows).Error
	return indexQuestions(rows), err
}

func queryLatestQuestions(db *gorm.DB, sections []Section) *gorm.DB {
	ids := database.Column(listItems(sections), func(item item) uuid.UUID { return item.QuestionID })
	return bank.QueryLatestVersions(db).Where("questions.id = ANY(?) AND questions.course_id IS NULL", ids)
}

func indexQuestions(questions []bank.PublishedQuestion) questionsByID {
	index := make(questionsByID, len(questions))
	for _, question := range questions {
		index[question.QuestionID] = question
	}
	return index
}
