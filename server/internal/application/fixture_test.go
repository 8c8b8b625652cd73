package application_test

import (
	"net/http"
	"path"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
	"ashore/internal/billing/billingtest"
	"ashore/internal/chat"
	"ashore/internal/course/coursetest"
	"ashore/internal/quality"
)

type object = apitest.JSON

var tomorrow = apitest.StartTime.Add(24 * time.Hour)

// fixture is a server with one resource of each kind, and a student who has used them.
type fixture struct {
	*apitest.Server
	course         coursetest.Fixture
	student, admin *apitest.Client

	sessionID, liveSessionID, materialID, messageID             uuid.UUID
	chapterID, singleID, writtenID, courseQuestionID, passageID uuid.UUID
	openHomeworkID, submittedHomeworkID, photoID                uuid.UUID
	paperID, draftPaperID, openResultID, submittedResultID      uuid.UUID
	taskID, reminderID, reportID, importID, invitationID        uuid.UUID

	stores                 billingtest.Stores
	emptyChapterID         uuid.UUID
	topChapterIDs          []uuid.UUID
	signInCode, figureName string

	t *testing.T
}

func newFixture(t *testing.T, options ...apitest.Option) *fixture {
	t.Parallel()
	stores := billingtest.NewStores(t)
	server := apitest.NewServer(t, append(options, stores.Configure)...)
	server.Live.Close() // A chunk starts no encoder, which would share the test's transaction.
	f := &fixture{Server: server, t: t, stores: stores, course: coursetest.CreateCourse(t, server), admin: server.CreateUser(auth.RoleAdmin)}
	f.student = server.CreateUser(auth.RoleStudent)
	f.reminderID, f.reportID = uuid.New(), uuid.New()
	f.addQuestions()
	f.addCourseContent()
	f.addHomework()
	f.addMockExams()
	f.addStudyRecords()
	f.invitationID = f.createResource("createInvitation")
	f.RunJob(quality.RefreshJob)
	var err error
	f.signInCode, err = f.Accounts.IssueCode(t.Context(), f.student.User, codeChallenge, "")
	require.NoError(t, err)
	return f
}

// createResource sends an operation's sample and returns the id in the response.
func (f *fixture) createResource(operationID string) uuid.UUID {
	f.t.Helper()
	return decodeSuccess[struct{ ID uuid.UUID }](f.sendSample(operationID)).ID
}

func decodeSuccess[T any](response *apitest.Response) T {
	if response.Code == http.StatusCreated {
		return apitest.Decode[T](response, http.StatusCreated)
	}
	return apitest.Decode[T](response, http.StatusOK)
}

func (f *fixture) addQuestions() {
	f.chapterID = banktest.FindChapter(f.t, f.DB, "Matrices").ID
	f.emptyChapterID = banktest.FindChapter(f.t, f.DB, "Vectors").ID
	require.NoError(f.t, f.DB.Model(&bank.Chapter{}).Where("subject_code = 'maths' AND parent_id IS NULL").Pluck("id", &f.topChapterIDs).Error)
	f.figureName = path.Base(decodeSuccess[api.Figure](f.sendSample("uploadFigure")).URL)
	f.singleID = banktest.Publish(f.t, f.DB, banktest.NewSingle("Pick one", "B"))
	f.writtenID = banktest.Publish(f.t, f.DB, banktest.NewWritten("Prove it"))
	reading := banktest.NewSingle("What follows?", "A")
	reading.Passage, reading.PassageIndex = "A passage about matrices", 1
	banktest.Publish(f.t, f.DB, reading)
	f.passageID = *reading.ComputePassageID(banktest.SubjectCode)
	f.courseQuestionID = f.createResource("createCourseQuestion")
	f.importID = f.createResource("uploadImportFile")
}

func (f *fixture) addCourseContent() {
	f.sendSample("grantCourse")
	f.sessionID = f.course.AddSession(apitest.StartTime.Add(time.Hour)).ID
	f.liveSessionID = f.course.AddSession(apitest.StartTime.Add(-time.Hour)).ID
	f.course.Teacher.Put("/staff/sessions/"+f.liveSessionID.String()+"/broadcast", nil).RequireStatus(http.StatusNoContent)
	message, err := f.Chat.SendMessage(f.t.Context(), toUser(f.student), f.liveSessionID, chat.Draft{Text: "Why?", IsQuestion: true})
	require.NoError(f.t, err)
	f.messageID = message.ID
	f.materialID = f.createResource("uploadMaterial")
	f.sendSample("savePlaybackPosition")
}

func (f *fixture) addHomework() {
	addAnsweredHomework := func() uuid.UUID {
		f.openHomeworkID = decodeSuccess[api.StaffHomeworkDetail](f.sendSample("createHomework")).Homework.ID
		f.sendSample("saveHomeworkAnswer")
		f.photoID = decodeSuccess[api.HomeworkDetail](f.sendSample("uploadHomeworkPhoto")).Answers[0].Photos[0].ID
		return f.openHomeworkID
	}
	f.submittedHomeworkID = addAnsweredHomework()
	f.sendSample("submitHomework")
	addAnsweredHomework()
}

func (f *fixture) addMockExams() {
	f.draftPaperID = f.createResource("createMockPaper")
	f.sendSample("publishMockPaper")
	f.paperID, f.draftPaperID = f.draftPaperID, f.createResource("createMockPaper")
	f.openResultID = f.createResource("startMockExam")
	f.sendSample("submitMockExam")
	f.submittedResultID, f.openResultID = f.openResultID, f.createResource("startMockExam")
}

func (f *fixture) addStudyRecords() {
	f.sendSample("saveProfile")
	f.taskID = decodeSuccess[api.Plan](f.sendSample("createPlan")).Weeks[0].Tasks[0].ID
	for _, operationID := range []string{
		"setPlanTaskDone", "submitAttempts", "markWrongItem", "saveReminder", "setCourseReminder", "setReminderMail",
		"saveQuestionNote", "createQuestionReport",
	} {
		f.sendSample(operationID)
	}
}

func toUser(client *apitest.Client) auth.User {
	return auth.User{ID: client.User.ID, Role: client.User.Role, DisplayName: client.User.DisplayName}
}

// findRows returns the rows whose text holds value, by table name.
func (f *fixture) findRows(value string) map[string][]string {
	tableNames, err := f.DB.Migrator().GetTables()
	require.NoError(f.t, err)
	rowsByTable := map[string][]string{}
	for _, tableName := range tableNames {
		var rows []string
		query := "SELECT stored::text FROM " + tableName + " stored WHERE strpos(stored::text, ?) > 0 ORDER BY 1"
		require.NoError(f.t, f.DB.Raw(query, value).Scan(&rows).Error)
		if len(rows) > 0 {
			rowsByTable[tableName] = rows
		}
	}
	return rowsByTable
}
