package plan

import (
	"fmt"
	"slices"
	"time"

	"ashore/internal/apperror"
	"ashore/internal/bank"
	"ashore/internal/timeutil"
)

const maxYearsToExam = 3

var (
	errExamDatePast    = apperror.InvalidField("exam_date_past", "examDate", "must be after today")
	errExamDateTooFar  = apperror.InvalidField("exam_date_too_far", "examDate", "must be within three years")
	errTimeZoneUnknown = apperror.InvalidField("time_zone_unknown", "timeZone", "must be an IANA time zone name")
)

// getToday returns the date that now has in the profile's time zone.
func (profile Profile) getToday(now time.Time) (time.Time, error) {
	location, err := timeutil.LoadLocation(profile.TimeZone)
	if err != nil {
		return time.Time{}, errTimeZoneUnknown
	}
	return toDate(now, location), nil
}

func validateExamDate(examDate, today time.Time) error {
	if !examDate.After(today) {
		return errExamDatePast
	}
	if examDate.After(today.AddDate(maxYearsToExam, 0, 0)) {
		return errExamDateTooFar
	}
	return nil
}

// validatePapers checks that every subject and variant code in profile exists in subjects.
func validatePapers(profile Profile, subjects []bank.Subject) error {
	variantsBySubject := map[string][]bank.SubjectVariant{}
	for _, subject := range subjects {
		variantsBySubject[subject.Code] = subject.Variants
	}

	if _, exists := variantsBySubject[profile.SpecialSubject]; !exists {
		return newUnknownPaperError("specialSubject", profile.SpecialSubject)
	}
	for subjectCode := range profile.Levels {
		if _, exists := variantsBySubject[subjectCode]; !exists {
			return newUnknownPaperError("levels", subjectCode)
		}
	}
	for subjectCode, variantCode := range profile.Variants {
		hasCode := func(variant bank.SubjectVariant) bool { return variant.Code == variantCode }
		if !slices.ContainsFunc(variantsBySubject[subjectCode], hasCode) {
			return newUnknownPaperError("variants", variantCode)
		}
	}
	return nil
}

func newUnknownPaperError(field, code string) error {
	return apperror.InvalidField("paper_unknown", field, fmt.Sprintf("unknown code %.64q", code))
}
