package course

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/account"
	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/auth"
)

var (
	errProductIDTaken = apperror.InvalidField("product_id_taken", "productId", "belongs to another course")
	errUnknownSubject = apperror.InvalidField("invalid_request", "subject", "is not a subject code")
	errNotTeachers    = apperror.InvalidField("teacher_unknown", "teacherIds", "must name teachers or admins")
	errPriceMismatch  = apperror.InvalidField("price_mismatch", "priceLabel", "must be set exactly when productId is")
)

// ListTaughtCourses returns the courses that the user may manage, with their owner counts.
func (s *Service) ListTaughtCourses(ctx context.Context) ([]Summary, error) {
	var summaries []Summary
	err := s.selectSummaries(s.db.WithContext(ctx), auth.CurrentUser(ctx)).Where("is_teaching").
		Select("*, (SELECT coalesce(sum(owner_count), 0) FROM owner_counts WHERE course_id = summaries.id) AS owner_count").
		Find(&summaries).Error
	return summaries, err
}

// GetTaughtDetail returns a course that the user may manage, with its owner count.
func (s *Service) GetTaughtDetail(ctx context.Context, courseID uuid.UUID) (Detail, error) {
	db, user := s.db.WithContext(ctx), auth.CurrentUser(ctx)
	if err := RequireTeaching(db, user, courseID); err != nil {
		return Detail{}, err
	}
	detail, err := s.GetDetail(ctx, user, courseID)
	if err != nil {
		return Detail{}, err
	}
	ownerCount, err := countOwners(db, courseID)
	detail.Summary.OwnerCount = new(int(ownerCount))
	return detail, err
}

// CreateCourse stores course, unpublished, and returns its id.
func (s *Service) CreateCourse(ctx context.Context, course Course, teacherIDs []uuid.UUID) (uuid.UUID, error) {
	course.ID, course.CreatedAt, course.Published = uuid.New(), s.now(), false
	if err := normalizeCourse(&course); err != nil {
		return uuid.Nil, err
	}
	return course.ID, audit.RunChange(ctx, s.db, "course.create", s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		entry.TargetID, entry.Details = course.ID.String(), describeCourse(course, teacherIDs)
		if err := tx.Create(&course).Error; err != nil {
			return translateWriteError(err)
		}
		return replaceTeachers(tx, course.ID, teacherIDs)
	})
}

// UpdateCourse replaces a course's details and teachers. It leaves Published unchanged.
func (s *Service) UpdateCourse(ctx context.Context, course Course, teacherIDs []uuid.UUID) error {
	if err := normalizeCourse(&course); err != nil {
		return err
	}
	return s.changeCourse(ctx, "course.update", course.ID, func(tx *gorm.DB, entry *audit.Entry) error {
		entry.Details = describeCourse(course, teacherIDs)
		err := tx.Exec("UPDATE courses SET former_product_ids = former_product_ids || product_id WHERE id = ? AND product_id <> coalesce(?, '')",
			course.ID, course.ProductID).Error
		if err != nil {
			return err
		}
		err = tx.Select("title", "description", "subject_code", "product_id", "price_label", "cover_url").Updates(&course).Error
		if err != nil {
			return translateWriteError(err)
		}
		return replaceTeachers(tx, course.ID, teacherIDs)
	})
}

// SetPublished shows or hides a course. Owners keep access to a hidden course.
func (s *Service) SetPublished(ctx context.Context, courseID uuid.UUID, isPublished bool) error {
	action := "course.unpublish"
	if isPublished {
		action = "course.publish"
	}
	return s.changeCourse(ctx, action, courseID, func(tx *gorm.DB, _ *audit.Entry) error {
		result := tx.Model(&Course{ID: courseID}).Where("published <> ?", isPublished).Update("published", isPublished)
		if result.Error == nil && result.RowsAffected == 0 {
			return audit.ErrUnchanged
		}
		return result.Error
	})
}

// changeCourse runs an audited change to a course that the user teaches. A change that returns
// audit.ErrUnchanged succeeds without a trace.
func (s *Service) changeCourse(ctx context.Context, action string, courseID uuid.UUID, change func(*gorm.DB, *audit.Entry) error) error {
	err := audit.RunChange(ctx, s.db, action, s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		if err := RequireTeaching(tx, auth.CurrentUser(ctx), courseID); err != nil {
			return err
		}
		entry.TargetID = courseID.String()
		return change(tx, entry)
	})
	if errors.Is(err, audit.ErrUnchanged) {
		return nil
	}
	return err
}

func normalizeCourse(course *Course) (err error) {
	course.Description = strings.TrimSpace(course.Description)
	course.PriceLabel = strings.TrimSpace(course.PriceLabel)
	if (course.ProductID == nil) != (course.PriceLabel == "") {
		return errPriceMismatch
	}
	course.Title, err = parseTitle("title", course.Title)
	return err
}

func parseTitle(field, title string) (string, error) {
	title = strings.Join(strings.Fields(title), " ")
	if title == "" {
		return "", apperror.InvalidField("invalid_request", field, "must not be blank")
	}
	return title, nil
}

func describeCourse(course Course, teacherIDs []uuid.UUID) audit.Details {
	return audit.Details{"title": course.Title, "productId": course.ProductID, "priceLabel": course.PriceLabel, "teacherIds": teacherIDs}
}

func translateWriteError(err error) error {
	switch {
	case errors.Is(err, gorm.ErrDuplicatedKey):
		return errProductIDTaken
	case errors.Is(err, gorm.ErrForeignKeyViolated):
		return errUnknownSubject
	default:
		return err
	}
}

func replaceTeachers(tx *gorm.DB, courseID uuid.UUID, teacherIDs []uuid.UUID) error {
	if err := tx.Delete(&courseTeacher{}, "course_id = ?", courseID).Error; err != nil || len(teacherIDs) == 0 {
		return err
	}
	var teacherCount int64
	err := tx.Model(&account.User{}).Where("id IN ? AND role IN ?", teacherIDs, []auth.Role{auth.RoleTeacher, auth.RoleAdmin}).
		Count(&teacherCount).Error
	if err != nil {
		return err
	}
	if int(teacherCount) != len(teacherIDs) {
		return errNotTeachers
	}
	teachers := make([]courseTeacher, len(teacherIDs))
	for index, userID := range teacherIDs {
		teachers[index] = courseTeacher{CourseID: courseID, UserID: userID, Position: index}
	}
	return tx.Create(&teachers).Error
}
