package application

import (
	"time"

	"ashore/internal/bank/importer"
)

type importerHandler = importer.Handler

func (a *Application) wireImporter() {
	uploads := importer.NewUploads(a.Media, a.Now)
	a.Scheduler.AddJob("remove-expired-uploads", time.Hour, uploads.RemoveExpired)
	a.handlers.importerHandler = importer.NewHandler(a.DB, a.Media, uploads, a.Now)
}
