package exam

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

// minRankedCount is the number of ranked students from which a rank is shown.
const minRankedCount = 20

var (
	errPaperNotFound    = apperror.NotFound("mock_paper_not_found", "no mock paper has this id")
	errResultNotFound   = apperror.NotFound("mock_result_not_found", "the user has no mock result with this id")
	errPaperUnavailable = apperror.Conflict("mock_paper_unavailable", "the paper has problems that an editor must correct")

	forUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}
)

// Service holds the use cases of mock exams.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// Rank compares a result with the ranked results of its paper.
type Rank struct {
	StudentCount int
	LowerCount   int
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

// StartExam creates a result, or returns the user's open one for the paper.
func (s *Service) StartExam(ctx context.Context, user auth.User, paperID uuid.UUID) (ResultDetail, error) {
	db := s.db.WithContext(ctx)
	var paper struct {
		Paper
		HasResult bool
	}
	err := db.Table("mock_papers").
		Select("*, EXISTS (SELECT FROM mock_results WHERE user_id = ? AND paper_id = mock_papers.id) AS has_result", user.ID).
		Take(&paper, "id = ? AND published", paperID).Error
	if err != nil {
		return ResultDetail{}, database.ReplaceNotFound(err, errPaperNotFound)
	}
	detail, err := loadPaperDetail(db, paper.Paper)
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
	if insertion.Error != nil || insertion.RowsAffected == 1 {
		return ResultDetail{Result: result, questions: detail.questions}, insertion.Error
	}
	return loadResultDetail(db, ownResults.Order("submitted_at DESC NULLS FIRST"), errResultNotFound)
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
	versionIDs := listVersionIDs(detail.Sections)
	versions, err := bank.LoadVersionsForGrading(db, versionIDs)
	if err != nil {
		return detail, err
	}
	detail.questions = questionsByID{}
	for _, id := range versionIDs {
		detail.questions[id.QuestionID] = versions[id]
	}
	detail.Rank, err = computeRank(db, detail.Result)
	return detail, err
}

// computeRank compares shares of the objective marks, which differ if the paper has been edited.
func computeRank(db *gorm.DB, result Result) (*Rank, error) {
	if !result.IsRanked || result.ObjectiveMarks == 0 {
		return nil, nil
	}
	var rank Rank
	err := db.Raw(`
		SELECT count(*) AS student_count,
			count(*) FILTER (WHERE score::bigint * ? < objective_marks::bigint * ?) AS lower_count
		FROM mock_results WHERE paper_id = ? AND is_ranked`,
		result.ObjectiveMarks, result.Score, result.PaperID).Scan(&rank).Error
	if err != nil || rank.StudentCount < minRankedCount {
		return nil, err
	}
	return &rank, nil
}

func loadLatestQuestions(db *gorm.DB, sections []Section) (questionsByID, error) {
	ids := sliceutil.Map(listItems(sections), func(item item) uuid.UUID { return item.QuestionID })
	var rows []bank.PublishedQuestion
	err := bank.QueryLatestVersions(db).Where("questions.id IN ? AND questions.course_id IS NULL", ids).Find(&rows).Error
	questions := make(questionsByID, len(rows))
	for _, row := range rows {
		questions[row.QuestionID] = row
	}
	return questions, err
}
