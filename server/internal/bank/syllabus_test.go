package bank_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank"
)

func listSubjects(t *testing.T) api.SubjectList {
	student := apitest.NewServer(t).CreateUser(auth.RoleStudent)
	return apitest.Decode[api.SubjectList](student.Get("/subjects"), http.StatusOK)
}

func TestListSubjects_WeightsAddUpAtBothLevels(t *testing.T) {
	t.Parallel()
	subjects := listSubjects(t).Items

	require.NotEmpty(t, subjects)
	for _, subject := range subjects {
		topLevelSum, childSums := 0.0, map[uuid.UUID]float64{}
		for _, chapter := range subject.Chapters {
			if chapter.ParentID == nil {
				topLevelSum += chapter.Weight
			} else {
				childSums[*chapter.ParentID] += chapter.Weight
			}
		}
		assert.InDelta(t, 100, topLevelSum, 0.001, subject.Code)
		for _, chapter := range subject.Chapters {
			if childSum, isParent := childSums[chapter.ID]; isParent {
				assert.InDelta(t, chapter.Weight, childSum, 0.001, chapter.Name.En)
			}
		}
	}
}

func TestListSubjects_PresetsManagementWithoutPoliticsOrMaths(t *testing.T) {
	t.Parallel()
	expected := api.PaperPreset{
		SpecialSubject: "management-199",
		Name:           api.LocalizedName{En: "Management 199", Zh: "管理类（199）"},
		Track:          api.PresetTrackProfessional,
		Papers:         []api.PresetPaper{{Subject: "english", Variant: new("english-2")}, {Subject: "management-199"}},
	}

	assert.Contains(t, listSubjects(t).Presets, expected)
}

func TestFindNextExamDate_ReturnsTheSecondToLastSaturdayOfDecember(t *testing.T) {
	for now, expected := range map[string]string{
		"2026-06-01T00:00:00Z":      "2026-12-19",
		"2026-12-18T23:59:00+08:00": "2026-12-19",
		"2026-12-19T00:00:00+08:00": "2027-12-18",
		"2022-01-01T00:00:00Z":      "2022-12-24",
	} {
		parsedNow, err := time.Parse(time.RFC3339, now)
		require.NoError(t, err)

		assert.Equal(t, expected, bank.FindNextExamDate(parsedNow).Format(time.DateOnly), now)
	}
}

func TestEnsureUnsortedChapter_CreatesOneChapterAtTheEnd(t *testing.T) {
	t.Parallel()
	db := apitest.NewServer(t).DB
	first, err := bank.EnsureUnsortedChapter(db, "maths")
	require.NoError(t, err)

	second, err := bank.EnsureUnsortedChapter(db, "maths")

	require.NoError(t, err)
	assert.Equal(t, first.ID, second.ID)
	subject, err := bank.LockSubject(db, "maths")
	require.NoError(t, err)
	assert.Equal(t, first, subject.Chapters[len(subject.Chapters)-1])
}
