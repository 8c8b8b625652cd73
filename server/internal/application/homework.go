package application

import (
	"context"
	"time"

	"ashore/internal/account"
	"ashore/internal/homework"
)

type homeworkHandler = homework.Handler

func (a *Application) wireHomework() {
	service := homework.NewService(a.DB, a.Now, a.Media, a.Links)
	a.handlers.homeworkHandler = homework.NewHandler(service)
	a.Practice.AddRegradeListener(homework.RegradeAnswers)
	a.Reminders.AddSource(homework.ReminderSource)
	a.Scheduler.AddJob(homework.PhotoCleanupJob, time.Hour, service.RemoveDeletedPhotos)
	// An account deletion is a revocation, and its photos should not wait for the hourly run.
	a.Accounts.OnRevocation(func(context.Context, account.Revocation) { a.Scheduler.TriggerJob(homework.PhotoCleanupJob) })
}
