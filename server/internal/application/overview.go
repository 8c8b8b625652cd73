package application

import "ashore/internal/overview"

type overviewHandler = overview.Handler

func (a *Application) wireOverview() {
	a.handlers.overviewHandler = overview.NewHandler(a.DB, a.Now)
}
