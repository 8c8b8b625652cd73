package application

import (
	"ashore/internal/note"
	"ashore/internal/quality"
)

type (
	noteHandler    = note.Handler
	qualityHandler = quality.Handler
)

func (a *Application) wireNote() {
	a.handlers.noteHandler = note.NewHandler(note.NewService(a.DB, a.Now))
}

func (a *Application) wireQuality() {
	service := quality.NewService(a.DB, a.Now)
	a.handlers.qualityHandler = quality.NewHandler(service)
	a.Scheduler.AddJob(quality.RefreshJob, quality.RefreshInterval, service.RefreshStatistics)
}
