package exam

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/database"
)

// cachedResultCount covers the exams that one process serves at once, at about 2 KB each.
const cachedResultCount = 20_000

// ownResultID identifies a result together with the user who owns it.
type ownResultID struct{ userID, resultID uuid.UUID }

// resultTerms is the part of a result that never changes. Requests share it, so it is read-only.
type resultTerms struct {
	sections   []Section
	deadlineAt time.Time
}

func (s *Service) cacheResultTerms(result Result) resultTerms {
	terms := resultTerms{sections: result.Sections, deadlineAt: result.DeadlineAt}
	s.termsCache.Add(ownResultID{userID: result.UserID, resultID: result.ID}, terms)
	return terms
}

// loadResultTerms returns errResultNotFound unless the result is the user's.
func (s *Service) loadResultTerms(db *gorm.DB, userID, resultID uuid.UUID) (resultTerms, error) {
	if terms, isCached := s.termsCache.Get(ownResultID{userID: userID, resultID: resultID}); isCached {
		return terms, nil
	}
	var result Result
	if err := queryOwnResult(db, userID, resultID).Select("id, user_id, sections, deadline_at").Take(&result).Error; err != nil {
		return resultTerms{}, database.ReplaceNotFound(err, errResultNotFound)
	}
	return s.cacheResultTerms(result), nil
}
