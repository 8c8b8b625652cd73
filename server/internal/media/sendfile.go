package media

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
)

// sendfileWriter restores the io.ReaderFrom that Gin's writer hides, so that net/http sends a file
// with sendfile and does not copy it through a buffer.
type sendfileWriter struct {
	gin.ResponseWriter
}

func (w sendfileWriter) ReadFrom(content io.Reader) (int64, error) {
	w.WriteHeaderNow()
	var destination io.Writer = w.ResponseWriter
	if wrapper, ok := destination.(interface{ Unwrap() http.ResponseWriter }); ok {
		destination = wrapper.Unwrap()
	}
	return io.Copy(destination, content)
}
