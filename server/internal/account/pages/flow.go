package pages

import (
	"net/url"
	"regexp"
	"slices"

	"ashore/internal/apperror"
)

const maxStateLength = 512

var (
	// An S256 challenge is 32 bytes in unpadded base64url.
	codeChallengePattern = regexp.MustCompile(`^[A-Za-z0-9_-]{43}$`)

	errSignInLinkInvalid     = apperror.Invalid("sign_in_link_invalid", "redirectUri, codeChallenge or state is missing or malformed")
	errRedirectURINotAllowed = apperror.Invalid("redirect_uri_not_allowed", "redirectUri is not in AUTH_REDIRECT_URIS")
)

// flow is the client's sign-in request. Every page passes it on in its links.
type flow struct {
	redirectURI   *url.URL
	codeChallenge string
	state         string
}

func parseFlow(values url.Values, allowedRedirectURIs []string) (*flow, error) {
	rawURI, codeChallenge, state := values.Get("redirectUri"), values.Get("codeChallenge"), values.Get("state")
	if rawURI == "" || !codeChallengePattern.MatchString(codeChallenge) || state == "" || len(state) > maxStateLength {
		return nil, errSignInLinkInvalid
	}
	redirectURI, err := url.Parse(rawURI)
	if err != nil || !slices.Contains(allowedRedirectURIs, rawURI) {
		return nil, errRedirectURINotAllowed
	}
	return &flow{redirectURI: redirectURI, codeChallenge: codeChallenge, state: state}, nil
}

func (f *flow) addParameters(query url.Values) {
	query.Set("redirectUri", f.redirectURI.String())
	query.Set("codeChallenge", f.codeChallenge)
	query.Set("state", f.state)
}

func (f *flow) buildCallbackURL(code string) string {
	callback := *f.redirectURI
	query := callback.Query()
	query.Set("code", code)
	query.Set("state", f.state)
	callback.RawQuery = query.Encode()
	return callback.String()
}

// getPolicySource returns the redirect's target as a content security policy source.
func (f *flow) getPolicySource() string {
	if scheme := f.redirectURI.Scheme; scheme != "http" && scheme != "https" {
		return scheme + ":"
	}
	return f.redirectURI.Scheme + "://" + f.redirectURI.Host
}

func requireFlow(handle func(*page)) func(*page) {
	return func(p *page) {
		if p.flowErr != nil {
			p.renderError(p.flowErr)
			return
		}
		handle(p)
	}
}
