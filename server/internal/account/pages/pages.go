// Package pages serves the hosted pages for sign-in, registration and password reset.
package pages

import (
	"embed"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"ashore/internal/account"
	"ashore/internal/apperror"
	"ashore/internal/httpserver"
)

const (
	signInPath       = "/auth/sign-in"
	registerPath     = "/auth/register"
	confirmEmailPath = "/auth/confirm-email"

	appRedirectURI = "ashore://auth"
	maxFormBytes   = 16 << 10
	requestTimeout = 30 * time.Second
)

//go:embed assets
var assetFiles embed.FS

var errCrossOrigin = apperror.Forbidden("cross_origin_request", "the form was posted from another origin")

type handler struct {
	accounts     *account.Service
	redirectURIs []string
	protection   *http.CrossOriginProtection
}

// Register adds the pages to router. extraRedirectURIs are allowed besides ashore://auth.
func Register(router gin.IRouter, accounts *account.Service, publicURL string, extraRedirectURIs []string) error {
	h := &handler{
		accounts:     accounts,
		redirectURIs: append([]string{appRedirectURI}, extraRedirectURIs...),
		protection:   http.NewCrossOriginProtection(),
	}
	if err := h.protection.AddTrustedOrigin(publicURL); err != nil {
		return fmt.Errorf("PUBLIC_URL: %w", err)
	}

	group := router.Group("", httpserver.LimitRequest(maxFormBytes, requestTimeout))
	group.GET(signInPath, h.serve(requireFlow(showSignIn)))
	group.POST(signInPath, h.serve(requireFlow(h.submitSignIn)))
	group.GET(registerPath, h.serve(requireFlow(showRegister)))
	group.POST(registerPath, h.serve(requireFlow(h.submitRegister)))
	group.GET(confirmEmailPath, h.serve(requireFlow(h.showConfirmEmail)))
	group.POST(confirmEmailPath, h.serve(requireFlow(h.submitConfirmEmail)))
	group.GET(account.ForgotPasswordPath, h.serve(h.requireMail(showForgotPassword)))
	group.POST(account.ForgotPasswordPath, h.serve(h.requireMail(h.submitForgotPassword)))
	group.GET(account.ResetPasswordPath, h.serve(h.showResetPassword))
	group.POST(account.ResetPasswordPath, h.serve(h.submitResetPassword))
	group.GET(account.AcceptInvitationPath, h.serve(h.showInvitation))
	group.POST(account.AcceptInvitationPath, h.serve(h.submitInvitation))
	group.GET("/terms", h.serve(showDocument("terms")))
	group.GET("/privacy", h.serve(showDocument("privacy")))
	group.GET("/auth/assets/:name", serveAsset)
	return nil
}

// serve prepares a page and checks the request's origin and form before it calls handle.
func (h *handler) serve(handle func(*page)) gin.HandlerFunc {
	return func(c *gin.Context) {
		formErr := c.Request.ParseForm()
		p := newPage(c, h.redirectURIs)
		_, isTooLarge := errors.AsType[*http.MaxBytesError](formErr)
		switch {
		case h.protection.Check(c.Request) != nil:
			p.renderError(errCrossOrigin)
		case isTooLarge:
			p.renderError(formErr)
		case formErr != nil:
			p.renderError(apperror.Invalid("invalid_request", formErr.Error()))
		default:
			handle(p)
		}
	}
}

func showDocument(name string) func(*page) {
	return func(p *page) { p.render(name, nil) }
}

func serveAsset(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=3600")
	http.ServeFileFS(c.Writer, c.Request, assetFiles, "assets/"+c.Param("name"))
}
