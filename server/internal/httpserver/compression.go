package httpserver

import (
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
)

const minGzipBytes = 1024

// compressJSON leaves media alone: it is compressed already and needs range requests.
func (index operationIndex) compressJSON() gin.HandlerFunc {
	compress := gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minGzipBytes))
	return func(c *gin.Context) {
		if index.getOperation(c).returnsJSON {
			compress(c)
		}
	}
}
