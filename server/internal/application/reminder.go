package application

import (
	"context"

	"ashore/internal/course"
	"ashore/internal/reminder"
)

type reminderHandler = reminder.Handler

func (a *Application) wireReminder() {
	a.Reminders = reminder.NewService(a.DB, a.Now, a.Outbox)
	a.handlers.reminderHandler = reminder.NewHandler(a.Reminders)
	a.Courses.OnSessionChange(func(ctx context.Context, change course.SessionChange) {
		if err := a.Reminders.RecordSessionChange(ctx, change); err != nil {
			a.Logger.Error("session change not recorded for mail", "sessionId", change.Current.ID, "error", err)
		}
	})
	if a.Outbox.IsEnabled() {
		a.Scheduler.AddJob(reminder.ReminderJob, reminder.JobInterval, a.Reminders.QueueDueReminders)
		a.Scheduler.AddJob(reminder.NoticeJob, reminder.JobInterval, a.Reminders.QueueSessionNotices)
	}
}
