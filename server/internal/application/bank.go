package application

import (
	"ashore/internal/bank"
	"ashore/internal/bank/editor"
	"ashore/internal/bank/syllabus"
)

type (
	bankHandler           = bank.Handler
	questionEditorHandler = editor.Handler
	syllabusEditorHandler = syllabus.Handler
)

func (a *Application) wireBank() {
	a.handlers.bankHandler = bank.NewHandler(a.DB, a.Now)
	a.handlers.questionEditorHandler = editor.NewHandler(editor.NewService(a.DB, a.Now))
	a.handlers.syllabusEditorHandler = syllabus.NewHandler(syllabus.NewService(a.DB, a.Now))
}
