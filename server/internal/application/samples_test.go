package application_test

import (
	"fmt"
	"os/exec"
	"strings"
	"sync"
	"time"

	"ashore/internal/apitest"
	"ashore/internal/billing/billingtest"
	"ashore/internal/sliceutil"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// buildSample returns a valid request to target that names the fixture's resources.
func (f *fixture) buildSample(target operation) request {
	sample := request{operation: target, parameterValues: map[string]string{}}
	for _, parameter := range target.parameters {
		// A teacher must give the optional courseId of a preview.
		if parameter.Value.Required || (target.id == "previewImport" && parameter.Value.Name == "courseId") {
			sample.parameterValues[parameter.Value.Name] = fmt.Sprint(f.getParameterValue(target, parameter.Value.Name))
		}
	}
	if target.RequestBody != nil {
		sample.body = f.buildBodies()[target.id]
		require.NotNil(f.t, sample.body, "buildBodies has no entry for %s", target.id)
	}
	return sample
}

// getParameterValue looks for "operationId.name", then "collection/{name}", then name.
func (f *fixture) getParameterValue(target operation, name string) any {
	values := object{
		"code": "maths", "subject": "maths", "timeZone": "Asia/Shanghai", "dayCount": 7, "revision": 1, "chunkIndex": 0,
		"at": f.Clock.Now().Format(time.RFC3339), "name": f.figureName, "recordingId": uuid.New(),

		"courseId": f.course.ID, "sessionId": f.sessionID, "materialId": f.materialID, "messageId": f.messageID,
		"homeworkId": f.openHomeworkID, "photoId": f.photoID, "questionId": f.writtenID, "userId": f.student.User.ID,
		"paperId": f.draftPaperID, "resultId": f.openResultID, "invitationId": f.invitationID,

		"plan-tasks/{id}": f.taskID, "reminders/{id}": f.reminderID, "imports/{id}": f.importID, "chapters/{id}": f.chapterID,
		"questions/{id}": f.singleID, "passages/{id}": f.passageID, "question-reports/{id}": f.reportID,
		"wrong-items/{questionId}": f.singleID, "questions/{questionId}": f.courseQuestionID,

		"confirmAnswerKey.questionId": f.singleID, "deleteChapter.id": f.emptyChapterID,
		"updateSubject.code": "cs-408", "replacePresets.code": "cs-408",
		"storeRecordingChunk.sessionId": f.liveSessionID, "startMockExam.paperId": f.paperID, "saveMockSelfMark.resultId": f.submittedResultID,
		"getHomeworkSubmission.homeworkId": f.submittedHomeworkID, "markHomeworkAnswer.homeworkId": f.submittedHomeworkID,
	}
	prefix, _, _ := strings.Cut(target.path, "/{"+name+"}")
	collection := prefix[strings.LastIndex(prefix, "/")+1:]
	for _, key := range []string{target.id + "." + name, collection + "/{" + name + "}", name} {
		if value, isFound := values[key]; isFound {
			return value
		}
	}
	require.FailNow(f.t, "getParameterValue has no value", "parameter %s of %s", name, target.id)
	return nil
}

// buildBodies returns a request body for each operation id.
func (f *fixture) buildBodies() object {
	now := f.Clock.Now()
	name := object{"en": "Name", "zh": "名称"}
	receipt := f.buildReceipt()
	notification := object{"notificationType": "TEST", "signedDate": now.UnixMilli()}
	toggle := object{"enabled": true, "at": now}
	mockAnswers := []any{object{"questionId": f.writtenID, "response": []any{"A proof"}, "answeredAt": now}}
	course := object{
		"title": "Algebra", "description": "About matrices", "subject": "maths", "productId": "algebra", "priceLabel": "¥99",
		"teacherIds": []any{f.course.Teacher.User.ID},
	}
	paper := object{"title": "Mock 1", "subject": "maths", "durationMin": 60, "fullMarks": 10, "sections": []any{
		object{"name": "Proofs", "type": "written", "points": 10, "questions": []any{object{"id": f.writtenID}}},
	}}
	question := object{
		"chapterId": f.chapterID, "type": "single", "stem": "Which?", "options": []any{"one", "two", "three", "four"},
		"answer": []any{"A"}, "acceptedAnswers": []any{}, "explanation": "By definition.",
	}
	subject := object{
		"name": name, "shortName": name, "category": "specialised", "fullMarks": 150,
		"targetScores": object{"top": 130, "key": 115, "regular": 100}, "variants": []any{object{"code": "law-1", "name": name}},
	}
	chapter := object{"name": name, "weight": 1, "variants": []any{}}
	picture := file{"picture.png", apitest.EncodePNG(f.t)}

	return object{
		"createAuthSession": object{"code": f.signInCode, "codeVerifier": codeVerifier},
		"updateCurrentUser": object{"displayName": "Lin"},
		"setUserRole":       object{"role": "editor"},
		"createInvitation":  object{"email": uuid.NewString() + "@example.com", "role": "editor", "language": "en"},

		"verifyReceipt":               receipt,
		"restorePurchases":            object{"receipts": []any{receipt}},
		"receiveAppStoreNotification": object{"signedPayload": f.stores.Chain.SignPayload(f.t, notification)},

		"saveProfile": object{
			"targetTier": "top", "track": "academic", "specialSubject": "cs-408", "examDate": "2026-06-20", "hoursPerDay": 6,
			"levels":   object{"politics": 2, "english": 4, "maths": 2, "cs-408": 3},
			"variants": object{"english": "english-1", "maths": "maths-1"}, "timeZone": "Asia/Shanghai",
		},
		"setWeakChapters": object{"chapterIds": []any{f.chapterID}},
		"setPlanTaskDone": object{"done": true, "at": now},
		"submitAttempts": object{"attempts": []any{
			object{"id": uuid.New(), "questionId": f.singleID, "questionVersion": 1, "context": "practice", "response": []any{"A"}, "at": now},
		}},
		"markWrongItem":     object{"id": uuid.New(), "mastered": true, "at": now},
		"saveReminder":      object{"type": "custom", "title": "Review", "fireAt": tomorrow, "enabled": true, "at": now},
		"saveQuestionNote":  object{"text": "Expand first", "isFavourite": true, "at": now},
		"setCourseReminder": toggle,
		"setReminderMail":   toggle,

		"createCourse":         course,
		"updateCourse":         course,
		"grantCourse":          object{"email": f.student.User.Email},
		"createSessionSeries":  object{"titles": []any{"Limits"}, "firstDate": "2026-06-08", "time": "19:00", "timeZone": "Asia/Shanghai", "durationMin": 90},
		"updateCourseSession":  object{"title": "Limits", "startAt": tomorrow, "durationMin": 90},
		"savePlaybackPosition": object{"seconds": 10, "at": now},
		"saveChatReply":        object{"text": "By definition."},
		"uploadMaterial":       file{"notes.pdf", []byte("%PDF-1.7\n%%EOF\n")},
		"uploadReplay":         file{"replay.mp4", encodeVideo()},
		"storeRecordingChunk":  []byte(webmSignature),

		"createHomework":       object{"sessionId": f.sessionID, "title": "Limits", "dueAt": tomorrow, "questionIds": []any{f.writtenID}},
		"updateHomework":       object{"title": "Limits", "dueAt": tomorrow},
		"saveHomeworkAnswer":   object{"response": []any{"A proof"}, "at": now},
		"uploadHomeworkPhoto":  picture,
		"submitHomework":       object{"answers": []any{object{"questionId": f.writtenID, "response": []any{"A proof"}}}},
		"markHomeworkAnswer":   object{"points": 5, "comment": "Incomplete"},
		"createCourseQuestion": question,
		"updateCourseQuestion": question,

		"createMockPaper":  paper,
		"updateMockPaper":  object{"revision": 1, "content": paper},
		"saveMockAnswers":  object{"answers": mockAnswers},
		"submitMockExam":   object{"answers": mockAnswers, "submittedAt": now},
		"saveMockSelfMark": object{"questionId": f.writtenID, "points": 5, "markedAt": now},

		"createQuestion":            object{"subject": "maths", "content": question},
		"saveQuestionDraft":         object{"revision": 1, "content": question},
		"saveQuestionExplanation":   object{"revision": 1, "explanation": "By definition."},
		"publishQuestion":           object{"revision": 1},
		"setQuestionInPracticeBank": object{"inPracticeBank": false},
		"changeQuestions":           object{"action": "retire", "ids": []any{f.singleID}},
		"previewDerivedAnswers":     object{"answer": []any{"1/2"}},
		"updatePassage":             object{"text": "A passage"},
		"uploadFigure":              picture,
		"uploadImportFile":          []byte("chapter,type,stem,answer\nMatrices,fill,1 + 1 = ____,2\n"),
		"confirmImport":             object{"subject": "maths", "courseId": f.course.ID, "fileName": "bank.csv"},

		"createQuestionReport":      object{"id": f.reportID, "questionId": f.singleID, "questionVersion": 1, "reason": "answer", "comment": "A is right"},
		"setQuestionReportResolved": object{"isResolved": true},
		"confirmAnswerKey":          object{"version": 1},

		"createSubject":     object{"code": "law", "syllabusYear": 2027, "settings": subject},
		"updateSubject":     subject,
		"replacePresets":    object{"items": []any{object{"name": name, "track": "academic", "papers": []any{object{"subject": "cs-408"}}}}},
		"startSyllabusYear": object{"syllabusYear": 2030, "retiredChapterIds": []any{f.chapterID}},
		"createChapter":     chapter,
		"updateChapter":     chapter,
		"reorderChapters":   object{"ids": sliceutil.Map(f.topChapterIDs, func(id uuid.UUID) any { return id })},
	}
}

func (f *fixture) buildReceipt() object {
	signed := f.stores.Chain.SignPayload(f.t, object{
		"originalTransactionId": "1000", "bundleId": billingtest.AppID, "environment": "Production",
		"productId": *f.course.ProductID, "signedDate": apitest.StartTime.UnixMilli(),
	})
	return object{"store": "app_store", "data": signed}
}

const webmSignature = "\x1a\x45\xdf\xa3"

var encodeVideo = sync.OnceValue(func() []byte {
	arguments := "-v error -f lavfi -i color=s=16x16:r=5 -t 1 -c:v libx264 -pix_fmt yuv420p -movflags empty_moov -f mp4 pipe:1"
	content, err := exec.Command("ffmpeg", strings.Fields(arguments)...).Output()
	if err != nil {
		panic(fmt.Errorf("run ffmpeg: %w", err))
	}
	return content
})
