// Package apitest runs the real router on a new PostgreSQL database for each test.
//
//	server := apitest.NewServer(t)
//	student := server.CreateUser(auth.RoleStudent)
//	actual := apitest.Decode[api.User](student.Get("/me"), http.StatusOK)
//	student.Patch("/me", apitest.JSON{"language": "fr"}).RequireError(http.StatusBadRequest, "invalid_request")
//
// It imports every feature, so a test that uses it belongs in a _test package.
package apitest

import (
	"log/slog"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"ashore/internal/account"
	"ashore/internal/application"
	"ashore/internal/auth"
	"ashore/internal/config"
	"ashore/internal/database"
)

// PublicURL is the PUBLIC_URL of every test server.
const PublicURL = "https://ashore.test"

// Server is an application under test. Its DB and feature services are available to fixtures.
type Server struct {
	*application.Application
	Clock *Clock

	t            testing.TB
	mailRecorder *MailRecorder
}

// Option changes the dependencies of a Server before it is wired.
type Option func(*application.Dependencies)

// NewServer returns a Server whose clock stands at StartTime. Jobs run only through RunJob.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	clock := &Clock{now: StartTime}
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	settings := config.Config{
		Database:  config.Database{URL: NewDatabaseURL(t), MaxConnections: 5},
		PublicURL: PublicURL,
		SecretKey: strings.Repeat("k", 32),
		MediaDir:  t.TempDir(),
	}
	db, err := database.Open(t.Context(), settings.Database, logger)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })

	mailRecorder := &MailRecorder{}
	dependencies := application.Dependencies{
		Config:       settings,
		DB:           db,
		Logger:       logger,
		Now:          clock.Now,
		MailSender:   mailRecorder,
		PasswordCost: bcrypt.MinCost,
	}
	for _, option := range options {
		option(&dependencies)
	}
	app, err := application.New(dependencies)
	require.NoError(t, err)
	t.Cleanup(app.Live.Close)
	return &Server{Application: app, Clock: clock, t: t, mailRecorder: mailRecorder}
}

// CreateUser stores a confirmed user without a password and returns a signed-in client.
func (s *Server) CreateUser(role auth.Role) *Client {
	s.t.Helper()
	id := uuid.New()
	user := account.User{
		ID:             id,
		AuthSubject:    uuid.NewString(),
		Email:          id.String() + "@example.com",
		EmailConfirmed: true,
		DisplayName:    "Test " + string(role),
		Role:           role,
		Language:       account.LanguageEnglish,
		CreatedAt:      s.Clock.Now(),
	}
	require.NoError(s.t, s.DB.Create(&user).Error)
	return s.SignIn(user)
}

// SignIn returns a client with a new token for user, as on a second device.
func (s *Server) SignIn(user account.User) *Client {
	s.t.Helper()
	token, err := s.Accounts.IssueToken(s.t.Context(), user)
	require.NoError(s.t, err)
	return &Client{User: user, Token: token, server: s}
}

// NewClient returns a client without a token.
func (s *Server) NewClient() *Client {
	return &Client{server: s}
}

// RunJob runs a scheduled job once.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.Scheduler.RunJob(s.t.Context(), name))
}

// StartTime is the initial time of a Server's clock: 10:00 on a Monday in Beijing.
var StartTime = time.Date(2026, time.June, 1, 2, 0, 0, 0, time.UTC)
