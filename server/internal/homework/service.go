package homework

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/course"
	"ashore/internal/database"
	"ashore/internal/media"
	"ashore/internal/sliceutil"
)

var errHomeworkNotFound = apperror.NotFound("homework_not_found", "no homework has this id")

// Service holds the use cases of homework. Each checks the access of the context's user.
type Service struct {
	db    *gorm.DB
	now   func() time.Time
	store *media.Store
	links *media.Links
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, store *media.Store, links *media.Links) *Service {
	return &Service{db: db, now: now, store: store, links: links}
}

func getUser(db *gorm.DB) auth.User {
	return auth.CurrentUser(db.Statement.Context)
}

func getHomework(db *gorm.DB, id uuid.UUID) (Homework, error) {
	var homework Homework
	err := db.Select("homework.*, (SELECT course_id FROM sessions WHERE sessions.id = session_id)").Take(&homework, "id = ?", id).Error
	return homework, database.ReplaceNotFound(err, errHomeworkNotFound)
}

// lockHomework orders a student's write (SHARE) against a move of the due date or a deletion (UPDATE).
func lockHomework(tx *gorm.DB, id uuid.UUID, strength string) error {
	return tx.Clauses(clause.Locking{Strength: strength}).Find(&Homework{}, "id = ?", id).Error
}

func getOwnedHomework(db *gorm.DB, id uuid.UUID) (Homework, error) {
	homework, err := getHomework(db, id)
	if err != nil {
		return homework, err
	}
	access, err := course.GetAccess(db, getUser(db), homework.CourseID)
	if err == nil && !access.IsOwned {
		return homework, course.ErrNotOwned
	}
	return homework, err
}

func getTaughtHomework(db *gorm.DB, id uuid.UUID) (Homework, error) {
	homework, err := getHomework(db, id)
	if err != nil {
		return homework, err
	}
	return homework, course.RequireTeaching(db, getUser(db), homework.CourseID)
}

// summaryColumns are what api.Homework and api.StaffHomework share, over the tables of queryHomework.
const summaryColumns = `homework.*, sessions.title AS session_title, sessions.course_id, courses.title AS course_title,
	courses.subject_code AS subject, totals.*`

func queryHomework(db *gorm.DB) *gorm.DB {
	return db.Table("homework").
		Joins("JOIN sessions ON sessions.id = homework.session_id").
		Joins("JOIN courses ON courses.id = sessions.course_id").
		Joins(`CROSS JOIN LATERAL (SELECT count(*) AS question_count, sum(points)::float8 AS total_points
			FROM homework_questions WHERE homework_id = homework.id) totals`)
}

// loadQuestions returns the pinned versions in order.
func loadQuestions(db *gorm.DB, homeworkID uuid.UUID) ([]bank.PublishedQuestion, error) {
	var questions []bank.PublishedQuestion
	err := db.Table("homework_questions").
		Select("question_versions.*, questions.subject_code, questions.state, questions.in_practice_bank").
		Joins("JOIN question_versions USING (question_id)").
		Joins("JOIN questions ON questions.id = question_id").
		Where("homework_id = ? AND question_versions.version = question_version", homeworkID).
		Order("position").Find(&questions).Error
	return questions, err
}

func findQuestionIndex(questions []bank.PublishedQuestion, questionID uuid.UUID) (int, error) {
	index := slices.IndexFunc(questions, func(question bank.PublishedQuestion) bool { return question.QuestionID == questionID })
	if index < 0 {
		return 0, bank.ErrQuestionNotFound
	}
	return index, nil
}

func findWrittenQuestionIndex(questions []bank.PublishedQuestion, questionID uuid.UUID) (int, error) {
	index, err := findQuestionIndex(questions, questionID)
	if err == nil && questions[index].Content.Type != bank.TypeWritten {
		return 0, apperror.Invalid("question_not_written", "only a written answer takes photos and marks")
	}
	return index, err
}

// loadAnswers returns one answer for each of questions, with its photos. An unsaved one is blank.
func loadAnswers(db *gorm.DB, owner submission, questions []bank.PublishedQuestion) ([]answer, error) {
	const condition = "homework_id = ? AND user_id = ?"
	var stored []answer
	if err := db.Find(&stored, condition, owner.HomeworkID, owner.UserID).Error; err != nil {
		return nil, err
	}
	var photos []photo
	if err := db.Order("number").Find(&photos, condition, owner.HomeworkID, owner.UserID).Error; err != nil {
		return nil, err
	}
	return sliceutil.Map(questions, func(question bank.PublishedQuestion) answer {
		current := owner.newAnswer(question.QuestionID)
		if index := slices.IndexFunc(stored, func(row answer) bool { return row.QuestionID == question.QuestionID }); index >= 0 {
			current = stored[index]
		}
		for _, row := range photos {
			if row.QuestionID == question.QuestionID {
				current.Photos = append(current.Photos, row)
			}
		}
		return current
	}), nil
}

// loadAPIAnswers is loadAnswers with the photos' links signed for the context's user.
func (s *Service) loadAPIAnswers(db *gorm.DB, homework Homework, userID uuid.UUID, questions []bank.PublishedQuestion) ([]api.HomeworkAnswer, error) {
	answers, err := loadAnswers(db, submission{HomeworkID: homework.ID, UserID: userID}, questions)
	if err != nil {
		return nil, err
	}
	converted := make([]api.HomeworkAnswer, len(answers))
	for index, row := range answers {
		photos, err := s.signPhotos(getUser(db), homework.CourseID, row.Photos)
		if err != nil {
			return nil, err
		}
		converted[index] = api.HomeworkAnswer{
			QuestionID: row.QuestionID, Response: row.Response, Photos: photos,
			Correct: row.Correct, Points: row.Points, Comment: row.Comment,
		}
	}
	return converted, nil
}
