package application

import (
	"time"

	"ashore/internal/account"
	"ashore/internal/console"
)

type accountHandler = account.Handler

func (a *Application) wireAccount() {
	consoleURL := ""
	if a.Config.ConsoleDir != "" {
		consoleURL = a.Config.PublicURL + console.Path
	}
	a.Accounts = account.NewService(account.Options{
		DB:           a.DB,
		Now:          a.Now,
		Outbox:       a.Outbox,
		ConsoleURL:   consoleURL,
		PublicURL:    a.Config.PublicURL,
		SecretKey:    a.Config.SecretKey,
		PasswordCost: a.PasswordCost,
	})
	a.handlers.accountHandler = account.NewHandler(a.Accounts)
	a.Scheduler.AddJob(account.CleanupJob, 15*time.Minute, a.Accounts.DeleteExpiredRows)
}
