package application

import "ashore/internal/mail"

func (a *Application) wireMail() {
	a.Outbox = mail.NewOutbox(mail.Options{DB: a.DB, Logger: a.Logger, Now: a.Now, Scheduler: a.Scheduler, Sender: a.MailSender})
}
