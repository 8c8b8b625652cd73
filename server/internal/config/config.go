// Package config reads and validates the settings in the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretKeyBytes = 32

// Database holds the settings that every command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Config holds the settings of the server. docs/operations.md describes each.
type Config struct {
	Database         Database
	AppStore         AppStore
	GooglePlay       GooglePlay
	HTTPAddr         string     `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr      string     `env:"METRICS_ADDR"`
	PublicURL        string     `env:"PUBLIC_URL,notEmpty"`
	SecretKey        string     `env:"SECRET_KEY,notEmpty"`
	MediaDir         string     `env:"MEDIA_DIR,notEmpty"`
	ConsoleDir       string     `env:"CONSOLE_DIR"`
	AuthRedirectURIs []string   `env:"AUTH_REDIRECT_URIS"`
	TrustedProxies   []string   `env:"TRUSTED_PROXIES"`
	SMTPURL          string     `env:"SMTP_URL"`
	MailFrom         string     `env:"MAIL_FROM"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase reads the database settings alone.
func LoadDatabase() (Database, error) {
	settings, err := env.ParseAs[Database]()
	if err != nil {
		return Database{}, err
	}
	return settings, settings.validate()
}

// Load reads all settings. Its error names each invalid one.
func Load() (Config, error) {
	settings, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	trimEach(settings.AuthRedirectURIs)
	trimEach(settings.TrustedProxies)
	return settings, settings.validate()
}

func (d Database) validate() error {
	if d.MaxConnections < 2 {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least 2, got %d", d.MaxConnections)
	}
	return nil
}

func (c Config) validate() error {
	errs := []error{c.Database.validate()}
	if _, _, err := net.SplitHostPort(c.HTTPAddr); err != nil {
		errs = append(errs, fmt.Errorf("HTTP_ADDR must be host:port, got %q", c.HTTPAddr))
	}
	if _, _, err := net.SplitHostPort(c.MetricsAddr); c.MetricsAddr != "" && err != nil {
		errs = append(errs, fmt.Errorf("METRICS_ADDR must be host:port, got %q", c.MetricsAddr))
	}
	if !isHTTPOrigin(c.PublicURL) {
		errs = append(errs, fmt.Errorf("PUBLIC_URL must be an http or https URL without a path, got %q", c.PublicURL))
	}
	if len(c.SecretKey) < minSecretKeyBytes {
		errs = append(errs, fmt.Errorf("SECRET_KEY must have at least %d bytes, got %d", minSecretKeyBytes, len(c.SecretKey)))
	}
	for _, uri := range c.AuthRedirectURIs {
		if parsed, err := url.Parse(uri); err != nil || !parsed.IsAbs() || parsed.Fragment != "" {
			errs = append(errs, fmt.Errorf("AUTH_REDIRECT_URIS must hold absolute URIs without a fragment, got %q", uri))
		}
	}
	if c.SMTPURL != "" && c.MailFrom == "" {
		errs = append(errs, errors.New("MAIL_FROM is required when SMTP_URL is set"))
	}
	return errors.Join(errs...)
}

func isHTTPOrigin(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && (value == "http://"+parsed.Host || value == "https://"+parsed.Host)
}

func trimEach(values []string) {
	for index, value := range values {
		values[index] = strings.TrimSpace(value)
	}
}
