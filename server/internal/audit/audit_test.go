package audit_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/audit"
	"ashore/internal/auth"
	"ashore/internal/bank/banktest"
	"ashore/internal/course/coursetest"
	"ashore/internal/sliceutil"
)

func listEntries(server *apitest.Server, query string) api.AuditEntryPage {
	return apitest.Decode[api.AuditEntryPage](server.CreateUser(auth.RoleAdmin).Get("/staff/audit-log"+query), http.StatusOK)
}

func retireQuestion(editor *apitest.Client, id uuid.UUID) *apitest.Response {
	return editor.Post("/staff/questions/"+id.String()+"/retire", nil)
}

func TestRunChange_RecordsWhoChangedWhat(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	editor := server.CreateUser(auth.RoleEditor)
	questionID := banktest.Publish(t, server.DB, banktest.NewSingle("A stem", "A"))

	retireQuestion(editor, questionID).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.AuditEntry{{
		ID: 1, At: apitest.StartTime, ActorID: &editor.User.ID, ActorName: &editor.User.DisplayName,
		Action: "question.retire", TargetID: questionID.String(), Details: audit.Details{"subject": "maths", "stem": "A stem"},
	}}, listEntries(server, "").Items)
}

func TestRunChange_RecordsNothingForARefusedChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	retireQuestion(server.CreateUser(auth.RoleEditor), uuid.New()).RequireStatus(http.StatusNotFound)

	assert.Empty(t, listEntries(server, "").Items)
}

func TestListAuditEntries_FiltersByActionPrefixNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, action := range []string{"question.create", "question.publish", "chapter.create"} {
		require.NoError(t, audit.Record(server.DB, audit.Entry{Action: action, At: server.Now()}))
	}

	actual := listEntries(server, "?action=question.&pageSize=1")

	assert.Equal(t, 2, actual.TotalCount)
	require.Len(t, actual.Items, 1)
	assert.Equal(t, "question.publish", actual.Items[0].Action)
}

func TestListAuditEntries_KeepsAnEntryWithoutItsDeletedAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	editor := server.CreateUser(auth.RoleEditor)
	require.NoError(t, audit.Record(server.DB, audit.Entry{ActorID: &editor.User.ID, Action: "question.create", At: server.Now()}))

	editor.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Nil(t, listEntries(server, "?action=question.").Items[0].ActorID)
}

func TestListAuditEntries_AppliesEachFilterAndPages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	editorID := server.CreateUser(auth.RoleEditor).User.ID
	for _, entry := range []audit.Entry{
		{ActorID: &editorID, Action: "subject.create", TargetID: "law"},
		{ActorID: &editorID, Action: "subject.update", TargetID: "maths"},
		{Action: "chapter.create", TargetID: "maths"},
	} {
		require.NoError(t, audit.Record(server.DB, entry))
	}

	for query, expectedIDs := range map[string][]int64{
		"":                               {3, 2, 1},
		"actorId=" + editorID.String():   {2, 1},
		"targetId=maths":                 {3, 2},
		"targetId=maths&action=subject.": {2},
		"action=%25":                     {},
		"page=2&pageSize=2":              {1},
	} {
		actualIDs := sliceutil.Map(listEntries(server, "?"+query).Items, func(entry api.AuditEntry) int64 { return entry.ID })

		assert.Equal(t, expectedIDs, actualIDs, query)
	}
}

func TestListAuditEntries_NamesATargetThatIsAUserOrACourse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	course := coursetest.CreateCourse(t, server)
	for _, entry := range []audit.Entry{
		{Action: "subject.update", TargetID: "maths"},
		{Action: "user.suspend", TargetID: uuid.Nil.String()},
		{Action: "user.suspend", TargetID: course.Teacher.User.ID.String()},
		{Action: "course.publish", TargetID: course.ID.String()},
	} {
		require.NoError(t, audit.Record(server.DB, entry))
	}

	actual := sliceutil.Map(listEntries(server, "").Items, func(entry api.AuditEntry) *string { return entry.TargetName })

	assert.Equal(t, []*string{&course.Title, &course.Teacher.User.DisplayName, nil, nil}, actual)
}
