package bank

import (
	"reflect"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// GetGradingKey returns the key that attempts at this version are graded against.
func (v QuestionVersion) GetGradingKey() AnswerKey {
	if v.CorrectedKey != nil {
		return *v.CorrectedKey
	}
	return v.BuildAnswerKey()
}

// FindRegradable returns those of ids whose answer key was corrected without a regrade.
func FindRegradable(db *gorm.DB, ids []uuid.UUID) ([]uuid.UUID, error) {
	// batchSize bounds the question bodies in memory and the parameters of a statement.
	const batchSize = 1000
	regradableIDs := []uuid.UUID{}
	for batch := range slices.Chunk(ids, batchSize) {
		var versions []QuestionVersion
		if err := db.Order("version").Find(&versions, "question_id IN ?", batch).Error; err != nil {
			return nil, err
		}
		versionsByQuestion := map[uuid.UUID][]QuestionVersion{}
		for _, version := range versions {
			versionsByQuestion[version.QuestionID] = append(versionsByQuestion[version.QuestionID], version)
		}
		for _, id := range batch {
			if len(FindCorrectableVersions(versionsByQuestion[id])) > 0 {
				regradableIDs = append(regradableIDs, id)
			}
		}
	}
	return regradableIDs, nil
}

// FindCorrectableVersions returns the numbers of the versions that are graded against another key
// than the latest one, although it applies to them. versions are one question's, oldest first.
func FindCorrectableVersions(versions []QuestionVersion) []int {
	if len(versions) == 0 {
		return nil
	}
	latest := versions[len(versions)-1]
	latestKey := latest.BuildAnswerKey()
	var numbers []int
	for _, version := range versions {
		key := version.GetGradingKey()
		isSameKey := slices.Equal(key.Answer, latestKey.Answer) && reflect.DeepEqual(key.AcceptedAnswers, latestKey.AcceptedAnswers)
		if !isSameKey && hasSameResponses(version.Content, latest.Content) {
			numbers = append(numbers, version.Version)
		}
	}
	return numbers
}

// hasSameResponses reports whether a response to earlier means the same as a response to later.
// An option may be reworded, but not moved to another letter.
func hasSameResponses(earlier, later Content) bool {
	if earlier.Type == TypeFill && later.Type == TypeFill {
		return len(earlier.Answer) == len(later.Answer)
	}
	if !earlier.Type.IsChoice() || earlier.Type != later.Type || len(earlier.Options) != len(later.Options) {
		return false
	}
	for index, option := range earlier.Options {
		if option != later.Options[index] && slices.Contains(later.Options, option) {
			return false
		}
	}
	return true
}

// KeyCorrection says that Versions of a question are now graded against Key.
type KeyCorrection struct {
	QuestionID uuid.UUID
	Versions   []int
	Key        AnswerKey
}

// CorrectKeys makes the latest key the grading key of every version from FindCorrectableVersions,
// for attempts that arrive later too.
func CorrectKeys(tx *gorm.DB, questionID uuid.UUID) (KeyCorrection, error) {
	var versions []QuestionVersion
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Order("version").Find(&versions, "question_id = ?", questionID).Error
	if err != nil {
		return KeyCorrection{}, err
	}
	if len(versions) == 0 {
		return KeyCorrection{}, ErrQuestionNotFound
	}
	correction := KeyCorrection{
		QuestionID: questionID,
		Versions:   FindCorrectableVersions(versions),
		Key:        versions[len(versions)-1].BuildAnswerKey(),
	}
	err = tx.Where("question_id = ? AND version IN ?", questionID, correction.Versions).
		Updates(QuestionVersion{CorrectedKey: &correction.Key}).Error
	return correction, err
}
