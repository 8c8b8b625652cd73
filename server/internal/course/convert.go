package course

import (
	"time"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/media"
	"ashore/internal/sliceutil"
)

func fromAPICourse(courseID uuid.UUID, input api.CourseInput) Course {
	return Course{
		ID: courseID, Title: input.Title, Description: input.Description, SubjectCode: input.Subject,
		ProductID: input.ProductID, PriceLabel: input.PriceLabel, CoverURL: input.CoverURL,
	}
}

func toAPICourse(summary Summary) api.Course {
	return api.Course{
		ID:             summary.ID,
		Title:          summary.Title,
		Description:    summary.Description,
		Category:       api.SubjectCategory(summary.Category),
		Subject:        summary.SubjectCode,
		ProductID:      summary.ProductID,
		PriceLabel:     summary.PriceLabel,
		CoverURL:       summary.CoverURL,
		Published:      summary.Published,
		Teachers:       sliceutil.Map(summary.Teachers, toAPITeacher),
		IsOwned:        summary.IsOwned,
		IsTeaching:     summary.IsTeaching,
		IsLive:         summary.IsLive,
		SessionCount:   summary.SessionCount,
		ReplayCount:    summary.ReplayCount,
		CompletedCount: summary.CompletedCount,
		TotalMinutes:   summary.TotalMinutes,
		FirstStartAt:   toUTC(summary.FirstStartAt),
		NextStartAt:    toUTC(summary.NextStartAt),
		OwnerCount:     summary.OwnerCount,
	}
}

func toAPITeacher(teacher Teacher) api.CourseTeacher {
	return api.CourseTeacher{ID: teacher.ID, DisplayName: teacher.DisplayName}
}

func toAPIDetail(detail Detail) api.CourseDetail {
	return api.CourseDetail{
		Course:    toAPICourse(detail.Summary),
		Sessions:  sliceutil.Map(detail.Sessions, toAPISession),
		Materials: sliceutil.Map(detail.Materials, toAPIMaterial),
	}
}

func toAPISession(summary SessionSummary) api.CourseSession {
	session := api.CourseSession{
		ID:            summary.ID,
		CourseID:      summary.CourseID,
		CourseTitle:   summary.CourseTitle,
		Subject:       summary.SubjectCode,
		Title:         summary.Title,
		StartAt:       summary.StartAt.UTC(),
		DurationMin:   summary.DurationMin,
		State:         api.SessionState(summary.State),
		StartedAt:     toUTC(summary.StartedAt),
		ReplaySeconds: summary.ReplaySeconds,
		IsCompleted:   summary.IsCompleted,
	}
	if summary.IsReplayMissing {
		session.IsReplayMissing = new(true)
	}
	if summary.PositionSeconds != nil {
		session.Position = &api.PlaybackPosition{Seconds: *summary.PositionSeconds, At: summary.PositionAt.UTC()}
	}
	return session
}

func toAPIMaterial(material Material) api.Material {
	return api.Material{
		ID: material.ID, CourseID: material.CourseID, SessionID: material.SessionID, Title: material.Title,
		Extension: material.Extension, ContentType: media.GetContentType(material.getStoredName()),
		ByteCount: material.ByteCount, CreatedAt: material.CreatedAt.UTC(),
	}
}

func toAPIRosterEntry(owner Owner) api.RosterEntry {
	return api.RosterEntry{
		UserID: owner.UserID, DisplayName: owner.DisplayName, Email: owner.Email,
		Source: api.EntitlementSource(owner.Source), GrantedAt: owner.GrantedAt.UTC(), CompletedCount: owner.CompletedCount,
	}
}

func toUTC(value *time.Time) *time.Time {
	if value == nil {
		return nil
	}
	return new(value.UTC())
}
