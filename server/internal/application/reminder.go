package application

import "ashore/internal/reminder"

type reminderHandler = reminder.Handler

func (a *Application) wireReminder() {
	a.Reminders = reminder.NewService(a.DB, a.Now, a.Outbox)
	a.handlers.reminderHandler = reminder.NewHandler(a.Reminders)
	a.Courses.OnScheduleChange(a.Reminders.RecordSessionChange)
	if a.Outbox.IsEnabled() {
		a.Scheduler.AddJob(reminder.ReminderJob, reminder.JobInterval, a.Reminders.QueueDueReminders)
		a.Scheduler.AddJob(reminder.NoticeJob, reminder.JobInterval, a.Reminders.QueueSessionNotices)
	}
}
