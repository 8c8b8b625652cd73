// Package console serves the production build of the staff console.
package console

import (
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"strings"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"ashore/internal/apperror"
	"ashore/internal/httpserver"
)

const (
	// Path is the console's start page.
	Path = "/console/"
	// CallbackPath is where the hosted sign-in page returns to the console.
	CallbackPath = Path + "callback"

	indexFile = "index.html"
	// Vite puts a content hash in the name of each file under assetPrefix.
	assetPrefix = "assets/"

	// Ant Design injects style elements, so styles may be inline. Scripts may not.
	contentSecurityPolicy = "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; " +
		"media-src 'self' blob:; worker-src 'self' blob:; object-src 'none'; base-uri 'none'; " +
		"form-action 'self'; frame-ancestors 'none'"
)

// Register serves the build in directory at Path.
func Register(router gin.IRouter, directory string) error {
	files := os.DirFS(directory)
	if !isFile(files, indexFile) {
		return fmt.Errorf("CONSOLE_DIR %q has no %s; run `npm run build`", directory, indexFile)
	}
	compress := gzip.Gzip(gzip.BestSpeed, gzip.WithExcludedExtensions([]string{".woff2", ".png"}))
	router.Match([]string{http.MethodGet, http.MethodHead}, Path+"*name", compress, serveFile(files))
	return nil
}

// serveFile answers a path that is no file with the index, where the console's router reads it.
func serveFile(files fs.FS) gin.HandlerFunc {
	return func(c *gin.Context) {
		name := strings.TrimPrefix(c.Param("name"), "/")
		isAsset, isFound := strings.HasPrefix(name, assetPrefix), isFile(files, name)
		switch {
		case isAsset && isFound:
			c.Header("Cache-Control", "public, max-age=31536000, immutable")
		case isAsset:
			httpserver.WriteError(c, apperror.NotFound("not_found", "the console's build has no such asset"))
			return
		case !isFound:
			name = indexFile
		}
		c.Header("Content-Security-Policy", contentSecurityPolicy)
		c.Header("Referrer-Policy", "no-referrer")
		http.ServeFileFS(c.Writer, c.Request, files, name)
	}
}

func isFile(files fs.FS, name string) bool {
	info, err := fs.Stat(files, name)
	return err == nil && info.Mode().IsRegular()
}
