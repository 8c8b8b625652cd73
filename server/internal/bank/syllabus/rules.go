package syllabus

import (
	"cmp"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"ashore/internal/apperror"
	"ashore/internal/bank"
)

func refuseField(field, format string, args ...any) error {
	return apperror.InvalidField("invalid_request", field, fmt.Sprintf(format, args...))
}

func checkName(field string, name bank.Name) error {
	if name.En == "" || name.Zh == "" {
		return refuseField(field, "needs both an English and a Chinese name")
	}
	return nil
}

func checkSubject(subject bank.Subject) error {
	scores := subject.TargetScores
	if max(scores.Top, scores.Key, scores.Regular) > subject.FullMarks {
		return refuseField("targetScores", "must not exceed fullMarks, which is %d", subject.FullMarks)
	}
	for index, variant := range subject.Variants {
		if hasVariant(subject.Variants[:index], variant.Code) {
			return refuseField("variants", "has the code %q twice", variant.Code)
		}
		if err := checkName("variants", variant.Name); err != nil {
			return err
		}
	}
	return cmp.Or(checkName("name", subject.Name), checkName("shortName", subject.ShortName))
}

// checkVariantsInUse refuses variants that lack a code which the subject's chapters or any preset names.
func checkVariantsInUse(subject bank.Subject, presets []bank.PaperPreset, variants []bank.SubjectVariant) error {
	var usedCodes []string
	for _, chapter := range subject.Chapters {
		usedCodes = append(usedCodes, chapter.Variants...)
	}
	for _, preset := range presets {
		for _, paper := range preset.Papers {
			if paper.Subject == subject.Code && paper.Variant != nil {
				usedCodes = append(usedCodes, *paper.Variant)
			}
		}
	}
	for _, code := range usedCodes {
		if !hasVariant(variants, code) {
			return apperror.Conflict("variant_in_use", fmt.Sprintf("a chapter or preset names the variant %q", code))
		}
	}
	return nil
}

func hasVariant(variants []bank.SubjectVariant, code string) bool {
	return slices.ContainsFunc(variants, func(variant bank.SubjectVariant) bool { return variant.Code == code })
}

func checkPreset(preset bank.PaperPreset, subjects []bank.Subject) error {
	var codes []string
	for _, paper := range preset.Papers {
		index := slices.IndexFunc(subjects, func(subject bank.Subject) bool { return subject.Code == paper.Subject })
		if index < 0 || slices.Contains(codes, paper.Subject) {
			return refuseField("papers", "the subject %q is unknown or repeated", paper.Subject)
		}
		if paper.Variant != nil && !hasVariant(subjects[index].Variants, *paper.Variant) {
			return refuseField("papers", "the subject %q has no variant %q", paper.Subject, *paper.Variant)
		}
		codes = append(codes, paper.Subject)
	}
	if !slices.Contains(codes, preset.SpecialSubject) {
		return refuseField("papers", "must include the specialised subject %q", preset.SpecialSubject)
	}
	return checkName("name", preset.Name)
}

func checkChapter(subject bank.Subject, chapter bank.Chapter) error {
	for _, code := range chapter.Variants {
		if !hasVariant(subject.Variants, code) {
			return refuseField("variants", "the subject has no variant %q", code)
		}
	}
	// An import finds a chapter by its name.
	for _, sibling := range listChildren(subject, chapter.ParentID) {
		if sibling.ID != chapter.ID && (sibling.Name.En == chapter.Name.En || sibling.Name.Zh == chapter.Name.Zh) {
			return apperror.Conflict("chapter_exists", "another chapter with the same parent has this name")
		}
	}
	return cmp.Or(checkName("name", chapter.Name), checkParent(subject, chapter))
}

func checkParent(subject bank.Subject, chapter bank.Chapter) error {
	if chapter.ParentID == nil {
		return nil
	}
	parent, err := subject.FindChapter(*chapter.ParentID)
	if err != nil || parent.ParentID != nil || parent.IsUnsorted || parent.ID == chapter.ID {
		return refuseField("parentId", "must be another top-level chapter of the subject")
	}
	if chapter.IsUnsorted || len(listChildren(subject, &chapter.ID)) > 0 {
		return refuseField("parentId", "the Unsorted chapter and a chapter with children stay at the top level")
	}
	return nil
}

// listChildren returns the top-level chapters when parentID is nil.
func listChildren(subject bank.Subject, parentID *uuid.UUID) []bank.Chapter {
	return slices.DeleteFunc(slices.Clone(subject.Chapters), func(chapter bank.Chapter) bool {
		return !reflect.DeepEqual(chapter.ParentID, parentID)
	})
}
