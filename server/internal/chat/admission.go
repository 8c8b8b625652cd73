package chat

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/media"
)

var errTokenRevoked = apperror.Unauthenticated("unauthenticated", "the token has expired or been revoked")

// AdmissionRequest is a user's request to join the chat of a session.
type AdmissionRequest struct {
	User      auth.User
	SessionID uuid.UUID
}

// Admission answers an AdmissionRequest. If Refusal is set, the other fields are empty.
type Admission struct {
	Refusal error
	Head    Head
	IsHost  bool
	// Mutes holds those that the user may know of.
	Mutes []Mute
}

// ListAdmissions answers any number of requests with three queries, in the order of requests.
func (s *Service) ListAdmissions(ctx context.Context, requests []AdmissionRequest) ([]Admission, error) {
	db := s.db.WithContext(ctx)
	sessionIDs := listDistinctSessionIDs(requests)
	headsBySessionID, err := getHeadsBySessionID(db, sessionIDs)
	if err != nil {
		return nil, err
	}
	mutesBySessionID, err := getMutesBySessionID(db, sessionIDs)
	if err != nil {
		return nil, err
	}
	holders := make([]media.Holder, len(requests))
	for index, request := range requests {
		holders[index] = media.Holder{AuthSessionID: request.User.AuthSessionID, CourseID: headsBySessionID[request.SessionID].CourseID}
	}
	accesses, err := course.ListHolderAccess(db, holders, s.now())
	if err != nil {
		return nil, err
	}

	admissions := make([]Admission, len(requests))
	for index, request := range requests {
		head, isFound := headsBySessionID[request.SessionID]
		switch refusal := getRefusal(holders[index], accesses[index]); {
		case refusal != nil:
			admissions[index] = Admission{Refusal: refusal}
		case !isFound:
			admissions[index] = Admission{Refusal: course.ErrSessionNotFound}
		default:
			isHost := accesses[index].IsTeaching
			mutes := listVisibleMutes(mutesBySessionID[head.ID], request.User.ID, isHost)
			admissions[index] = Admission{Head: head, IsHost: isHost, Mutes: mutes}
		}
	}
	return admissions, nil
}

func listDistinctSessionIDs(requests []AdmissionRequest) []uuid.UUID {
	sessionIDs := map[uuid.UUID]struct{}{}
	for _, request := range requests {
		sessionIDs[request.SessionID] = struct{}{}
	}
	return slices.Collect(maps.Keys(sessionIDs))
}

// listVisibleMutes never returns nil, so that the result encodes as a JSON array.
func listVisibleMutes(mutes []Mute, userID uuid.UUID, isHost bool) []Mute {
	visibleMutes := []Mute{}
	for _, mute := range mutes {
		if mute.IsVisibleTo(userID, isHost) {
			visibleMutes = append(visibleMutes, mute)
		}
	}
	return visibleMutes
}

// ListRefusals returns, with one query, why each holder has lost access, or nil if it has not.
// Only the token is checked for a holder whose CourseID is uuid.Nil.
func (s *Service) ListRefusals(ctx context.Context, holders []media.Holder) ([]error, error) {
	accesses, err := course.ListHolderAccess(s.db.WithContext(ctx), holders, s.now())
	if err != nil {
		return nil, err
	}
	refusals := make([]error, len(holders))
	for index, holder := range holders {
		refusals[index] = getRefusal(holder, accesses[index])
	}
	return refusals, nil
}

func getRefusal(holder media.Holder, access course.HolderAccess) error {
	if !access.IsSignedIn {
		return errTokenRevoked
	}
	if holder.CourseID != uuid.Nil && !access.IsOwned && !access.IsTeaching {
		return course.ErrNotOwned
	}
	return nil
}
