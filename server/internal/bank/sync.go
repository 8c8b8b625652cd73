package bank

import (
	"gorm.io/gorm"
)

const syncPageSize = 500

// SyncPage holds the questions of a subject that changed after a cursor, oldest change first.
type SyncPage struct {
	Questions      []PublishedQuestion
	Cursor         int64
	RemainingCount int64
}

// LoadSyncPage returns the changes after cursor, which is 0 for the whole bank.
func LoadSyncPage(db *gorm.DB, subjectCode string, cursor int64) (SyncPage, error) {
	var subjectCount int64
	if err := db.Model(&Subject{}).Where("code = ?", subjectCode).Count(&subjectCount).Error; err != nil {
		return SyncPage{}, err
	}
	if subjectCount == 0 {
		return SyncPage{}, ErrSubjectNotFound
	}

	const changedAfter = "subject_code = ? AND sync_sequence > ? AND course_id IS NULL"
	page := SyncPage{Cursor: cursor}
	err := QueryLatestVersions(db).Where(changedAfter, subjectCode, cursor).
		Order("sync_sequence").Limit(syncPageSize).Find(&page.Questions).Error
	if err != nil || len(page.Questions) == 0 {
		return page, err
	}
	page.Cursor = page.Questions[len(page.Questions)-1].SyncSequence
	err = db.Model(&Question{}).Where(changedAfter, subjectCode, page.Cursor).Count(&page.RemainingCount).Error
	return page, err
}
