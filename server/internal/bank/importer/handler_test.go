package importer_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/audit"
	"ashore/internal/auth"
	"ashore/internal/bank/importer"
	"ashore/internal/bank/importer/table"
	"ashore/internal/course/coursetest"
)

const (
	fileWithRejectedRow = "题干,A,B,答案,解析\nQ1,x,y,A,\nQ2,x,y,C,because\nQ3,x,y,B,"
	// gbkFile is "stem,answer\n题干,1".
	gbkFile = "stem,answer\n\xcc\xe2\xb8\xc9,1"
)

func newUploadRequest(content string) *http.Request {
	request := httptest.NewRequest(http.MethodPost, "/staff/imports", strings.NewReader(content))
	request.Header.Set("Content-Type", "application/octet-stream")
	return request
}

// uploadFile returns the path of the new import.
func uploadFile(client *apitest.Client, content string) string {
	upload := apitest.Decode[api.ImportUpload](client.Do(newUploadRequest(content)), http.StatusCreated)
	return "/staff/imports/" + upload.ID.String()
}

func previewFile(client *apitest.Client, content, query string) api.ImportReport {
	return apitest.Decode[api.ImportReport](client.Get(uploadFile(client, content)+"/preview?subject=maths"+query), http.StatusOK)
}

func TestPreviewImport_PublishesNothing(t *testing.T) {
	server := apitest.NewServer(t)

	actual := previewFile(server.CreateUser(auth.RoleEditor), fileWithRejectedRow, "")

	assert.Equal(t, 2, actual.CreatedCount)
	assert.Empty(t, listQuestions(t, server))
}

func TestPreviewImport_ReturnsARejectedRowAsADraftWithItsCause(t *testing.T) {
	editor := apitest.NewServer(t).CreateUser(auth.RoleEditor)

	actual := previewFile(editor, fileWithRejectedRow, "&status=rejected").Items

	encoded, err := json.Marshal(actual)
	require.NoError(t, err)
	assert.JSONEq(t, `[{
		"rowNumber": 3, "status": "rejected", "warnings": [],
		"draft": {"type": "single", "stem": "Q2", "options": ["x", "y"], "answer": ["C"],
			"acceptedAnswers": [], "explanation": "because", "points": 1},
		"error": {"code": "answer_not_an_option", "rowNumber": 3, "column": "答案", "params": {"value": "C", "last": "B"},
			"message": "The answer names option C, but the last option is B."}
	}]`, string(encoded))
}

func TestPreviewImport_PagesThroughTheFilteredRows(t *testing.T) {
	editor := apitest.NewServer(t).CreateUser(auth.RoleEditor)

	actual := previewFile(editor, fileWithRejectedRow, "&status=created&page=2&pageSize=1")

	assert.Equal(t, 2, actual.TotalCount)
	require.Len(t, actual.Items, 1)
	assert.Equal(t, 4, actual.Items[0].RowNumber)
}

func TestPreviewImport_ReadsTheSameUploadAsGBK(t *testing.T) {
	editor := apitest.NewServer(t).CreateUser(auth.RoleEditor)
	previewPath := uploadFile(editor, gbkFile) + "/preview?subject=maths"
	editor.Get(previewPath).RequireError(http.StatusUnprocessableEntity, "encoding_mismatch")

	actual := apitest.Decode[api.ImportReport](editor.Get(previewPath+"&encoding=gb18030"), http.StatusOK)

	assert.Equal(t, "题干", actual.Items[0].Draft.Stem)
}

func TestPreviewImport_HidesAnotherEditorsUpload(t *testing.T) {
	server := apitest.NewServer(t)
	importPath := uploadFile(server.CreateUser(auth.RoleEditor), fileWithRejectedRow)

	server.CreateUser(auth.RoleEditor).Get(importPath+"/preview?subject=maths").RequireError(http.StatusNotFound, "import_not_found")
}

func TestConfirmImport_PublishesOnceAndRecordsTheEditor(t *testing.T) {
	server := apitest.NewServer(t)
	editor := server.CreateUser(auth.RoleEditor)
	confirmPath := uploadFile(editor, fileWithRejectedRow) + "/confirm"

	for range 2 {
		editor.Post(confirmPath, apitest.JSON{"subject": "maths", "fileName": "题库.csv"}).RequireStatus(http.StatusOK)
	}

	assert.Len(t, listQuestions(t, server), 2)
	var entries []audit.Entry
	require.NoError(t, server.DB.Find(&entries, "action = 'question.import'").Error)
	require.Len(t, entries, 1)
	assert.Equal(t, &editor.User.ID, entries[0].ActorID)
	assert.Equal(t, "题库.csv", entries[0].Details["fileName"])
}

func TestConfirmImport_ListsTheQuestionsWithACorrectedKey(t *testing.T) {
	editor := apitest.NewServer(t).CreateUser(auth.RoleEditor)
	body := apitest.JSON{"subject": "maths"}
	editor.Post(uploadFile(editor, fileWithRejectedRow)+"/confirm", body).RequireStatus(http.StatusOK)
	const correctedFile = "题干,A,B,答案,解析\nQ1,x,y,B,\nQ3,x,y,B,explained"
	expected := *previewFile(editor, correctedFile, "").Items[0].QuestionID

	actual := apitest.Decode[api.ImportReport](editor.Post(uploadFile(editor, correctedFile)+"/confirm", body), http.StatusOK)

	require.Len(t, actual.RegradableIds, 1)
	assert.Equal(t, expected, actual.RegradableIds[0])
}

func TestConfirmImport_RefusesAFileInTheWrongEncoding(t *testing.T) {
	editor := apitest.NewServer(t).CreateUser(auth.RoleEditor)

	editor.Post(uploadFile(editor, gbkFile)+"/confirm", apitest.JSON{"subject": "maths"}).
		RequireError(http.StatusUnprocessableEntity, "encoding_mismatch")
}

func TestUploadImportFile_RefusesAnOversizedBodyUnread(t *testing.T) {
	request := newUploadRequest("")
	request.ContentLength = table.MaxFileBytes + 1

	apitest.NewServer(t).CreateUser(auth.RoleEditor).Do(request).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestConfirmImport_LimitsATeacherToTheirOwnCourse(t *testing.T) {
	server := apitest.NewServer(t)
	own, other := coursetest.CreateCourse(t, server), coursetest.CreateCourse(t, server)
	path := uploadFile(own.Teacher, fileWithRejectedRow) + "/confirm"

	own.Teacher.Post(path, map[string]any{"subject": "maths"}).RequireError(http.StatusForbidden, "forbidden")
	own.Teacher.Post(path, map[string]any{"subject": "maths", "courseId": other.ID}).RequireError(http.StatusForbidden, "course_not_taught")
	own.Teacher.Post(path, map[string]any{"subject": "maths", "courseId": own.ID}).RequireStatus(http.StatusOK)
}

func TestRemoveExpiredUploads_KeepsRecentOnes(t *testing.T) {
	server := apitest.NewServer(t)
	editor := server.CreateUser(auth.RoleEditor)
	expiredPath := uploadFile(editor, fileWithRejectedRow)
	server.Clock.Advance(importer.UploadLifetime + time.Minute)
	editor = server.SignIn(editor.User)
	recentPath := uploadFile(editor, fileWithRejectedRow)

	server.RunJob("remove-expired-uploads")

	editor.Get(expiredPath+"/preview?subject=maths").RequireError(http.StatusNotFound, "import_not_found")
	editor.Get(recentPath + "/preview?subject=maths").RequireStatus(http.StatusOK)
}
