package application

import (
	"ashore/internal/practice"
)

type practiceHandler = practice.Handler

func (a *Application) wirePractice() {
	a.Practice = practice.NewService(a.DB, a.Now)
	a.handlers.practiceHandler = practice.NewHandler(a.Practice)
}
