package application

import (
	"context"
	"time"

	"ashore/internal/media"
)

type mediaHandler = media.Handler

func (a *Application) wireMedia() {
	a.Media = media.NewStore(a.Config.MediaDir)
	a.handlers.mediaHandler = media.NewHandler(a.Media)
	a.Scheduler.AddJob(media.CleanupJob, time.Hour, func(context.Context) error { return a.Media.RemoveTemporaryFiles(a.Now()) })
}
