package application

import (
	"ashore/internal/media"
)

type mediaHandler = media.Handler

func (a *Application) wireMedia() {
	a.Media = media.NewStore(a.Config.MediaDir)
	a.handlers.mediaHandler = media.NewHandler(a.Media)
}
