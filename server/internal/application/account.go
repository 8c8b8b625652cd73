package application

import "ashore/internal/account"

type accountHandler = account.Handler

func (a *Application) wireAccount() {
	a.Accounts = account.NewService(account.Options{DB: a.DB, Now: a.Now, SecretKey: a.Config.SecretKey})
	a.handlers.accountHandler = account.NewHandler(a.Accounts)
}
