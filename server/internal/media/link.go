package media

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"errors"
	"io/fs"
	"mime"
	"net/http"
	"path"
	"regexp"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/httpserver"
)

const (
	linkPathPrefix  = "/media/"
	downloadTimeout = 3 * time.Hour
	// signaturePrefix keeps these signatures apart from others made with SECRET_KEY.
	signaturePrefix = "media-link:"
)

// fileNamePattern excludes every name that could leave a link's directory.
var fileNamePattern = regexp.MustCompile(`^[\w-]{1,100}(\.[\w-]{1,20}){1,3}$`)

var (
	errLinkInvalid  = apperror.Forbidden("link_invalid", "the link's signature does not match")
	errLinkExpired  = apperror.Forbidden("link_expired", "the link has expired")
	errLinkRevoked  = apperror.Forbidden("link_revoked", "the link's holder no longer has access")
	errFileNotFound = apperror.NotFound("file_not_found", "the link's directory has no file with this name")
)

// Target is what a link opens.
type Target struct {
	CourseID uuid.UUID
	// Name is a file in the Store. The link also opens the files beside it, so an HLS playlist can
	// refer to its segments by relative URL: give each resource a directory of its own.
	Name string
	// DownloadName, if set, makes browsers save the file under that name.
	DownloadName string
	Lifetime     time.Duration
}

// Holder is a sign-in that was given a link to the files of a course.
type Holder struct {
	AuthSessionID uuid.UUID `json:"s"`
	CourseID      uuid.UUID `json:"c"`
}

type linkClaims struct {
	Holder
	Directory     string `json:"d"`
	DownloadName  string `json:"n,omitempty"`
	ExpiresAtUnix int64  `json:"e"`
}

// AccessCheck reports whether holder may still read the files of its course.
type AccessCheck func(ctx context.Context, holder Holder) (bool, error)

// Links signs and serves expiring links to files in a Store.
type Links struct {
	store     *Store
	secretKey []byte
	now       func() time.Time
	access    *accessCache
}

// NewLinks returns Links. Every request passes checkAccess, whose approval is cached for 10 seconds.
func NewLinks(store *Store, secretKey string, now func() time.Time, checkAccess AccessCheck) *Links {
	return &Links{store: store, secretKey: []byte(secretKey), now: now, access: newAccessCache(checkAccess)}
}

// Sign returns a link for user. The caller checks first that user has access to the course.
func (l *Links) Sign(user auth.User, target Target) (api.MediaLink, error) {
	expiresAt := l.now().Add(target.Lifetime).Truncate(time.Second)
	encoded, err := json.Marshal(linkClaims{
		Holder:        Holder{AuthSessionID: user.AuthSessionID, CourseID: target.CourseID},
		Directory:     path.Dir(target.Name),
		DownloadName:  target.DownloadName,
		ExpiresAtUnix: expiresAt.Unix(),
	})
	if err != nil {
		return api.MediaLink{}, err
	}
	payload := base64.RawURLEncoding.EncodeToString(encoded)
	token := payload + "." + l.computeSignature(payload)
	return api.MediaLink{URL: linkPathPrefix + token + "/" + path.Base(target.Name), ExpiresAt: expiresAt.UTC()}, nil
}

// Register serves the links. The request log holds the route pattern, not the token.
func (l *Links) Register(router gin.IRoutes) {
	methods := []string{http.MethodGet, http.MethodHead}
	router.Match(methods, linkPathPrefix+":token/:name", httpserver.LimitRequest(0, downloadTimeout), func(c *gin.Context) {
		if err := l.serveFile(c); err != nil {
			httpserver.WriteError(c, err)
		}
	})
}

func (l *Links) serveFile(c *gin.Context) error {
	claims, err := l.verifyToken(c.Request.Context(), c.Param("token"))
	if err != nil {
		return err
	}
	name := c.Param("name")
	if !fileNamePattern.MatchString(name) {
		return errFileNotFound
	}
	file, err := l.store.OpenFile(path.Join(claims.Directory, name))
	if errors.Is(err, fs.ErrNotExist) {
		return errFileNotFound
	}
	if err != nil {
		return err
	}
	defer file.Close()

	c.Header("Content-Type", GetContentType(name))
	if claims.DownloadName != "" {
		c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": claims.DownloadName}))
	}
	// Without a modification time there is no 304: a live playlist changes more than once a second.
	http.ServeContent(sendfileWriter{c.Writer}, c.Request, name, time.Time{}, file)
	return nil
}

func (l *Links) verifyToken(ctx context.Context, token string) (linkClaims, error) {
	var claims linkClaims
	payload, signature, _ := strings.Cut(token, ".")
	if !hmac.Equal([]byte(signature), []byte(l.computeSignature(payload))) {
		return claims, errLinkInvalid
	}
	encoded, err := base64.RawURLEncoding.DecodeString(payload)
	if err != nil {
		return claims, err
	}
	if err := json.Unmarshal(encoded, &claims); err != nil {
		return claims, err
	}
	now := l.now()
	if now.Unix() >= claims.ExpiresAtUnix {
		return claims, errLinkExpired
	}
	return claims, l.access.requireAccess(ctx, claims.Holder, now)
}

func (l *Links) computeSignature(payload string) string {
	mac := hmac.New(sha256.New, l.secretKey)
	mac.Write([]byte(signaturePrefix + payload))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
