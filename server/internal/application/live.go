package application

import (
	"path/filepath"
	"time"

	"ashore/internal/live"
)

const liveMaintenanceInterval = 5 * time.Second

type liveHandler = live.Handler

func (a *Application) wireLive() error {
	mediaDirectory, err := filepath.Abs(a.Config.MediaDir)
	if err != nil {
		return err
	}
	a.Live = live.NewService(live.Dependencies{
		DB: a.DB, Now: a.Now, Logger: a.Logger, Courses: a.Courses, Store: a.Media, Links: a.Links, MediaDirectory: mediaDirectory,
	})
	a.handlers.liveHandler = live.NewHandler(a.Live)
	a.Scheduler.AddJob(live.MaintenanceJob, liveMaintenanceInterval, a.Live.MaintainBroadcasts)
	return nil
}
