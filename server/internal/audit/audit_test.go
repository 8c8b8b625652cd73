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
