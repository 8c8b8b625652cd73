package homework

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/audit"
	"ashore/internal/bank"
	"ashore/internal/course"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

func queryCourseQuestions(db *gorm.DB, courseID uuid.UUID) *gorm.DB {
	return db.Model(&bank.Question{}).Where("course_id = ?", courseID)
}

// ListCourseQuestions returns one page of the questions that belong to a course, newest first.
func (s *Service) ListCourseQuestions(ctx context.Context, courseID uuid.UUID, page database.Page) (result api.CourseQuestionPage, err error) {
	db := s.db.WithContext(ctx)
	if err := course.RequireTeaching(db, getUser(db), courseID); err != nil {
		return result, err
	}
	var totalCount int64
	if err := queryCourseQuestions(db, courseID).Count(&totalCount).Error; err != nil {
		return result, err
	}
	var questions []bank.PublishedQuestion
	err = bank.QueryLatestVersions(db).Where("course_id = ?", courseID).
		Scopes(page.Apply).Order("updated_at DESC, number").Find(&questions).Error
	items := sliceutil.Map(questions, func(question bank.PublishedQuestion) api.CourseQuestion {
		return api.CourseQuestion{ID: question.QuestionID, Content: bank.ToAPIContent(question.Content)}
	})
	return api.CourseQuestionPage{Items: items, TotalCount: int(totalCount)}, err
}

// CreateCourseQuestion publishes a question that only this course's homework can use.
func (s *Service) CreateCourseQuestion(ctx context.Context, courseID uuid.UUID, content bank.Content) (api.CourseQuestion, error) {
	db := s.db.WithContext(ctx)
	if err := course.RequireTeaching(db, getUser(db), courseID); err != nil {
		return api.CourseQuestion{}, err
	}
	return s.publishCourseQuestion(ctx, courseID, bank.NewQuestionID(), content)
}

// UpdateCourseQuestion publishes the next version of a course's question.
func (s *Service) UpdateCourseQuestion(ctx context.Context, courseID, questionID uuid.UUID, content bank.Content) (result api.CourseQuestion, err error) {
	db := s.db.WithContext(ctx)
	if err := course.RequireTeaching(db, getUser(db), courseID); err != nil {
		return result, err
	}
	var matchCount int64
	if err := queryCourseQuestions(db, courseID).Where("id = ?", questionID).Count(&matchCount).Error; err != nil {
		return result, err
	}
	if matchCount == 0 {
		return result, bank.ErrQuestionNotFound
	}
	if result, err = s.publishCourseQuestion(ctx, courseID, questionID, content); err != nil {
		return result, err
	}
	regradableIDs, err := bank.FindRegradable(db, []uuid.UUID{questionID})
	result.CanRegrade = len(regradableIDs) > 0
	return result, err
}

func (s *Service) publishCourseQuestion(ctx context.Context, courseID, questionID uuid.UUID, content bank.Content) (api.CourseQuestion, error) {
	const maxAuditStemLength = 80
	content = content.Normalize()
	err := audit.RunChange(ctx, s.db, "question.publish", s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		subject, err := lockQuestionSubject(tx, courseID, questionID)
		if err != nil {
			return err
		}
		chapter, err := subject.ResolveChapter(tx, content.ChapterID)
		if err != nil {
			return err
		}
		content.ChapterID = chapter.ID
		if refusal := content.CheckPublishable(); refusal != nil {
			return refusal
		}
		entry.TargetID = questionID.String()
		entry.Details = audit.Details{"subject": subject.Code, "stem": fmt.Sprintf("%.*s", maxAuditStemLength, content.Stem)}
		return bank.PublishVersions(tx, bank.Publication{
			SubjectCode: subject.Code, CourseID: &courseID, PublisherID: new(getUser(tx).ID), At: s.now(),
			Versions: []bank.NewVersion{{QuestionID: questionID, Content: content}},
		})
	})
	return api.CourseQuestion{ID: questionID, Content: bank.ToAPIContent(content)}, err
}

// lockQuestionSubject locks the subject of a stored question, or else that of the course.
func lockQuestionSubject(tx *gorm.DB, courseID, questionID uuid.UUID) (bank.Subject, error) {
	var subjectCode string
	err := tx.Raw("SELECT coalesce((SELECT subject_code FROM questions WHERE id = ?), subject_code) FROM courses WHERE id = ?",
		questionID, courseID).Scan(&subjectCode).Error
	if err != nil {
		return bank.Subject{}, err
	}
	return bank.LockSubject(tx, subjectCode)
}
