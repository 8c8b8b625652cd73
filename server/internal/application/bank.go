package application

import (
	"ashore/internal/audit"
	"ashore/internal/bank"
	"ashore/internal/bank/editor"
	"ashore/internal/bank/syllabus"
	"ashore/internal/media"
	"ashore/internal/practice"
)

type (
	auditHandler          = audit.Handler
	mediaHandler          = media.Handler
	bankHandler           = bank.Handler
	questionEditorHandler = editor.Handler
	syllabusEditorHandler = syllabus.Handler
	practiceHandler       = practice.Handler
)

func (a *Application) wireAudit() {
	a.handlers.auditHandler = audit.NewHandler(a.DB)
}

func (a *Application) wireMedia() {
	a.Media = media.NewStore(a.Config.MediaDir)
	a.handlers.mediaHandler = media.NewHandler(a.Media)
}

func (a *Application) wireBank() {
	a.handlers.bankHandler = bank.NewHandler(a.DB, a.Now)
	a.handlers.questionEditorHandler = editor.NewHandler(editor.NewService(a.DB, a.Now))
	a.handlers.syllabusEditorHandler = syllabus.NewHandler(syllabus.NewService(a.DB, a.Now))
}

func (a *Application) wirePractice() {
	a.Practice = practice.NewService(a.DB, a.Now)
	a.handlers.practiceHandler = practice.NewHandler(a.Practice)
}
