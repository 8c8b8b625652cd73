package pages

import (
	"cmp"
	"context"
	"embed"
	"errors"
	"html/template"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"golang.org/x/text/language"

	"ashore/internal/account"
	"ashore/internal/account/locales"
	"ashore/internal/apperror"
	"ashore/internal/console"
	"ashore/internal/httpserver"
)

var (
	//go:embed templates
	templateFiles embed.FS
	templates     = template.Must(template.New("").Option("missingkey=error").ParseFS(templateFiles, "templates/*.html"))

	languages       = []string{account.LanguageEnglish, account.LanguageChinese}
	languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Chinese})
)

// page is one request and the data of its template.
type page struct {
	Language string
	Text     locales.Catalogue
	// Email is an address that the page names.
	Email string
	// ConsoleURL is where a new staff member signs in.
	ConsoleURL string
	// Notice and Alert are messages above the form.
	Notice, Alert string
	ErrorCode     string

	c           *gin.Context
	flow        *flow
	flowErr     error
	fieldErrors map[string]string
}

// field is the data of the "field" template.
type field struct {
	Name, Label, Hint, Value, Error string
	Text                            locales.Catalogue
}

func newPage(c *gin.Context, allowedRedirectURIs []string) *page {
	p := &page{c: c, Language: chooseLanguage(c.Request), fieldErrors: map[string]string{}}
	p.Text = locales.Get(p.Language)
	p.flow, p.flowErr = parseFlow(c.Request.Form, allowedRedirectURIs)
	return p
}

func chooseLanguage(request *http.Request) string {
	if requested := request.Form.Get("language"); account.IsLanguage(requested) {
		return requested
	}
	_, index := language.MatchStrings(languageMatcher, request.Header.Get("Accept-Language"))
	return languages[index]
}

// HasFlow reports whether the page can link to sign-in. A page opened from mail cannot.
func (p *page) HasFlow() bool {
	return p.flow != nil
}

// IsConsoleFlow reports whether signing in returns to the staff console.
func (p *page) IsConsoleFlow() bool {
	return p.HasFlow() && p.flow.redirectURI.Path == console.CallbackPath
}

// Link returns path with the language and the flow.
func (p *page) Link(path string) string {
	return p.buildURL(path, url.Values{"language": {p.Language}})
}

// SelfLink returns the URL of this page.
func (p *page) SelfLink() string {
	return p.buildSelfURL(p.Language)
}

// OtherLanguageLink returns the URL of this page in the other language.
func (p *page) OtherLanguageLink() string {
	if p.Language == account.LanguageEnglish {
		return p.buildSelfURL(account.LanguageChinese)
	}
	return p.buildSelfURL(account.LanguageEnglish)
}

// Field returns the input called name with what the user typed and its error.
func (p *page) Field(name, label, hint string) field {
	return field{Name: name, Label: label, Hint: hint, Value: p.getPosted(name), Error: p.fieldErrors[name], Text: p.Text}
}

func (p *page) buildSelfURL(pageLanguage string) string {
	query := url.Values{"language": {pageLanguage}}
	if token := p.getToken(); token != "" {
		query.Set("token", token)
	}
	return p.buildURL(p.c.FullPath(), query)
}

func (p *page) buildURL(path string, query url.Values) string {
	if p.HasFlow() {
		p.flow.addParameters(query)
	}
	return path + "?" + query.Encode()
}

func (p *page) getContext() context.Context {
	return p.c.Request.Context()
}

func (p *page) getPosted(name string) string {
	return p.c.Request.PostForm.Get(name)
}

// getToken returns the token of the registration or password reset that the page belongs to.
func (p *page) getToken() string {
	return p.c.Request.Form.Get("token")
}

// render answers with templates/<name>.html. A non-nil err sets the status and the messages.
func (p *page) render(name string, err error) {
	status := http.StatusOK
	if err != nil {
		status = p.recordError(err)
	}
	formTargets := "'self'"
	if p.HasFlow() {
		// Browsers apply form-action to the redirect that follows a post.
		formTargets += " " + p.flow.getPolicySource()
	}
	// Cross-Origin-Opener-Policy is absent on purpose: a web client's popup needs window.opener.
	p.c.Header("Content-Security-Policy", "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; "+
		"img-src 'self'; base-uri 'none'; frame-ancestors 'none'; form-action "+formTargets)
	p.c.Header("Referrer-Policy", "same-origin")
	p.c.Render(status, render.HTML{Template: templates, Name: name + ".html", Data: p})
}

func (p *page) renderError(err error) {
	p.render("error", err)
}

func (p *page) recordError(err error) (status int) {
	status, body := httpserver.ResolveError(p.c, err)
	p.ErrorCode = body.Code
	p.recordFieldErrors(err)
	if len(p.fieldErrors) == 0 {
		p.Alert = cmp.Or(p.Text[body.Code], p.Text["internal"])
	}
	return status
}

func (p *page) recordFieldErrors(err error) {
	if joined, ok := err.(interface{ Unwrap() []error }); ok {
		for _, each := range joined.Unwrap() {
			p.recordFieldErrors(each)
		}
		return
	}
	if known, ok := errors.AsType[*apperror.Error](err); ok {
		for name := range known.Fields {
			p.fieldErrors[name] = p.Text[known.Code]
		}
	}
}
