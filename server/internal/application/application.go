// Package application wires the features together for cmd/ashore and for package apitest.
//
// To add a feature, write its wire function in a file of its own. Then, in this file, add its
// service to Application, its handler to handlers and its call to New.
package application

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"ashore/internal/account"
	"ashore/internal/account/pages"
	"ashore/internal/chat"
	"ashore/internal/chat/gateway"
	"ashore/internal/config"
	"ashore/internal/console"
	"ashore/internal/course"
	"ashore/internal/httpserver"
	"ashore/internal/live"
	"ashore/internal/mail"
	"ashore/internal/media"
	"ashore/internal/metrics"
	"ashore/internal/plan"
	"ashore/internal/practice"
	"ashore/internal/reminder"
	"ashore/internal/scheduler"
)

// Dependencies holds what differs between the server and a test.
type Dependencies struct {
	Config config.Config
	DB     *gorm.DB
	Logger *slog.Logger
	Now    func() time.Time
	// MailSender is nil when mail is not configured.
	MailSender mail.Sender
	// PasswordCost is the bcrypt cost.
	PasswordCost int
}

// Application is the wired server.
type Application struct {
	Dependencies
	Router    *gin.Engine
	Scheduler *scheduler.Scheduler
	Outbox    *mail.Outbox
	Metrics   *metrics.Registry

	Accounts  *account.Service
	Media     *media.Store
	Links     *media.Links
	Practice  *practice.Service
	Courses   *course.Service
	Chat      *chat.Service
	Gateway   *gateway.Gateway
	Plans     *plan.Service
	Reminders *reminder.Service
	Live      *live.Service

	handlers handlers
}

// handlers implements api.StrictServerInterface. Each feature's Handler is embedded under an
// alias, because embedded fields need distinct names.
type handlers struct {
	*accountHandler
	*auditHandler
	*mediaHandler
	*bankHandler
	*questionEditorHandler
	*syllabusEditorHandler
	*importerHandler
	*practiceHandler
	*noteHandler
	*qualityHandler
	*courseHandler
	*chatHandler
	*billingHandler
	*liveHandler
	*examHandler
	*planHandler
	*reminderHandler
	*homeworkHandler
	*overviewHandler
}

// New wires the features in dependency order. It starts nothing.
func New(dependencies Dependencies) (*Application, error) {
	app := &Application{Dependencies: dependencies, Scheduler: scheduler.New(dependencies.Logger)}
	app.wireMail()
	app.wireAccount()
	app.wireAudit()
	app.wireMedia()
	app.wireBank()
	app.wireImporter()
	app.wirePractice()
	app.wireNote()
	app.wireQuality()
	app.wireCourse()
	app.wireChat()
	if err := app.wireBilling(); err != nil {
		return nil, err
	}
	if err := app.wireLive(); err != nil {
		return nil, err
	}
	app.wireExam()
	app.wirePlan()
	app.wireReminder()
	app.wireHomework()
	app.wireOverview()
	app.wireCounts()

	if err := app.wireRouter(); err != nil {
		return nil, err
	}
	return app, nil
}

func (a *Application) wireRouter() error {
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	a.Metrics = metrics.NewRegistry(metrics.Sources{Pool: pool, Gateway: a.Gateway, Live: a.Live, Scheduler: a.Scheduler})
	a.Router, err = httpserver.NewRouter(httpserver.Options{
		Logger:          a.Logger,
		Now:             a.Now,
		TrustedProxies:  a.Config.TrustedProxies,
		Handlers:        a.handlers,
		Authenticate:    a.Accounts.Authenticate,
		CheckHealth:     pool.PingContext,
		ObserveRequests: a.Metrics.ObserveRequests(),
	})
	if err != nil {
		return err
	}
	a.Links.Register(a.Router)
	a.Gateway.Register(a.Router)
	if a.Config.ConsoleDir != "" {
		if err := console.Register(a.Router, a.Config.ConsoleDir); err != nil {
			return err
		}
	}
	redirectURIs := append([]string{a.Config.PublicURL + console.CallbackPath}, a.Config.AuthRedirectURIs...)
	return pages.Register(a.Router, a.Accounts, a.Config.PublicURL, redirectURIs)
}
