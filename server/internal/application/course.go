package application

import (
	"ashore/internal/course"
	"ashore/internal/media"
)

type courseHandler = course.Handler

func (a *Application) wireCourse() {
	a.Links = media.NewLinks(a.Media, a.Config.SecretKey, a.Now, course.NewLinkAccessCheck(a.DB, a.Now))
	a.Courses = course.NewService(a.DB, a.Now, a.Media, a.Links)
	a.handlers.courseHandler = course.NewHandler(a.Courses)
}
