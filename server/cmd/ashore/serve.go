package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"ashore/internal/account"
	"ashore/internal/application"
	"ashore/internal/config"
	"ashore/internal/database"
	"ashore/internal/httpserver"
	"ashore/internal/mail"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the background jobs until SIGINT or SIGTERM",
		Args:  cobra.NoArgs,
		RunE:  runServe,
	}
}

func runServe(command *cobra.Command, _ []string) error {
	ctx := command.Context()
	settings, err := config.Load()
	if err != nil {
		return err
	}
	mailSender, err := newMailSender(settings)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(settings.MediaDir, 0o750); err != nil {
		return fmt.Errorf("create MEDIA_DIR: %w", err)
	}
	logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel}))
	db, err := database.Open(ctx, settings.Database, logger)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.CheckMigrated(ctx, db); err != nil {
		return err
	}
	app, err := application.New(application.Dependencies{
		Config:       settings,
		DB:           db,
		Logger:       logger,
		Now:          time.Now,
		MailSender:   mailSender,
		PasswordCost: account.DefaultPasswordCost,
	})
	if err != nil {
		return err
	}
	return runApplication(ctx, app)
}

// newMailSender returns nil when mail is not configured.
func newMailSender(settings config.Config) (mail.Sender, error) {
	if settings.SMTPURL == "" {
		return nil, nil
	}
	return mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
}

func runApplication(ctx context.Context, app *application.Application) error {
	listener, err := net.Listen("tcp", app.Config.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)
	if app.Config.MetricsAddr != "" {
		metricsListener, err := net.Listen("tcp", app.Config.MetricsAddr)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDR: %w", err)
		}
		group.Go(func() error { return httpserver.Serve(ctx, metricsListener, app.Metrics.NewHandler(), app.Logger) })
	}
	app.Logger.Info("listening", "address", listener.Addr().String(), "mailEnabled", app.Outbox.IsEnabled())
	defer app.Logger.Info("stopped")
	defer app.Live.Close()

	group.Go(func() error { return httpserver.Serve(ctx, listener, app.Router, app.Logger) })
	group.Go(func() error {
		app.Scheduler.Run(ctx)
		return nil
	})
	group.Go(func() error {
		app.Gateway.Run(ctx)
		return nil
	})
	return group.Wait()
}
