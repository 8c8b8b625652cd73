package homework

import "ashore/internal/reminder"

// ReminderSource gives the mail job each owner's homework until it is submitted.
var ReminderSource = reminder.Source{
	Type: reminder.TypeHomework,
	TargetsSQL: `
		SELECT progress.user_id, homework.id AS ref_id, sessions.course_id, homework.title, homework.due_at AS target_at
		FROM homework
		JOIN sessions ON sessions.id = homework.session_id
		JOIN homework_progress progress ON progress.homework_id = homework.id
		WHERE progress.submitted_at IS NULL`,
}
