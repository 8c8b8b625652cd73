package reminder

import (
	"strings"
	"time"

	"ashore/internal/mail"
)

// messageText is the text of one kind of mail. Its placeholders are the fields of messageContent.
type messageText struct {
	subject, body, footer string
}

const (
	kindRescheduled = "rescheduled"
	kindCancelled   = "cancelled"

	englishReminderFooter = "You asked Ashore for reminders by email. Turn them off in the app, under Me › Reminders."
	englishNoticeFooter   = "Ashore sent this because you own this course."
	chineseReminderFooter = "你已开启 Ashore 邮件提醒，可在 App 的“我的 › 提醒”中关闭。"
	chineseNoticeFooter   = "你已报名这门课程，因此收到 Ashore 的这封通知。"
)

// messageTexts is keyed by language, then by a Type or the kind of a session notice.
var messageTexts = map[string]map[string]messageText{
	"en": {
		string(TypeLive):     {"Class starting: {title}", "“{title}” in {course} starts on {time}. Open Ashore to join.", englishReminderFooter},
		string(TypeHomework): {"Homework due: {title}", "“{title}” in {course} is due on {time}. Open Ashore to hand it in.", englishReminderFooter},
		string(TypeCustom):   {"Reminder: {title}", "“{title}” is set for {time}.", englishReminderFooter},
		kindRescheduled: {
			"Class moved: {title}",
			"“{title}” in {course} now starts on {time}, instead of {previousTime}. Open Ashore once so that your phone’s reminder moves too.",
			englishNoticeFooter,
		},
		kindCancelled: {"Class cancelled: {title}", "“{title}” in {course}, planned for {previousTime}, is cancelled.", englishNoticeFooter},
	},
	"zh": {
		string(TypeLive):     {"即将开课：{title}", "《{course}》的“{title}”将于 {time} 开始，打开 Ashore 即可听课。", chineseReminderFooter},
		string(TypeHomework): {"作业即将截止：{title}", "《{course}》的“{title}”将于 {time} 截止，记得打开 Ashore 提交。", chineseReminderFooter},
		string(TypeCustom):   {"提醒：{title}", "你设置的提醒“{title}”到时间了：{time}。", chineseReminderFooter},
		kindRescheduled: {
			"调课通知：{title}",
			"《{course}》的“{title}”改到 {time} 开始，原定 {previousTime}。请打开一次 Ashore，手机上的提醒会随之更新。",
			chineseNoticeFooter,
		},
		kindCancelled: {"停课通知：{title}", "《{course}》原定 {previousTime} 的“{title}”已取消。", chineseNoticeFooter},
	},
}

var chineseWeekdays = [...]string{"周日", "周一", "周二", "周三", "周四", "周五", "周六"}

type messageContent struct {
	kind         string
	title        string
	course       string
	time         time.Time
	previousTime time.Time
}

func buildMessage(to recipient, content messageContent, expiresAt time.Time) mail.Message {
	text := messageTexts[to.Language][content.kind]
	placeholders := strings.NewReplacer(
		"{title}", content.title,
		"{course}", content.course,
		"{time}", formatTime(content.time, to),
		"{previousTime}", formatTime(content.previousTime, to),
	)
	return mail.Message{
		To:        to.Email,
		Language:  to.Language,
		Subject:   placeholders.Replace(text.subject),
		Body:      placeholders.Replace(text.body),
		Footer:    text.footer,
		UserID:    &to.UserID,
		ExpiresAt: expiresAt,
	}
}

// formatTime names the offset, because the reader may be away from the profile's time zone.
func formatTime(instant time.Time, to recipient) string {
	local := instant.In(to.TimeZone.Location)
	offset := local.Format("UTC-07:00")
	if to.Language == "zh" {
		return local.Format("1月2日 ") + chineseWeekdays[local.Weekday()] + local.Format(" 15:04") + "（" + offset + "）"
	}
	return local.Format("Monday 2 January at 15:04") + " (" + offset + ")"
}
