package media

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"ashore/internal/apperror"
)

var (
	errFilePartMissing  = apperror.InvalidField("invalid_request", "file", "the form has no part with this name")
	errUploadIncomplete = apperror.InvalidField("invalid_request", "file", "the upload ended early")
)

// FilePart is the file of a multipart form, read as by NewUploadReader.
type FilePart struct {
	io.Reader
	FileName string
}

// FindFilePart returns the part named "file" of an upload, unread.
func FindFilePart(form *multipart.Reader) (FilePart, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return FilePart{}, translateReadError(err, errFilePartMissing)
		}
		if part.FormName() == "file" {
			return FilePart{Reader: NewUploadReader(part), FileName: part.FileName()}, nil
		}
	}
}

// NewUploadReader reads a request's body and reports a failed read as the client's error, so that
// the caller of io.Copy can tell it from a failed write.
func NewUploadReader(body io.Reader) io.Reader {
	return uploadReader{body: body}
}

type uploadReader struct {
	body io.Reader
}

func (r uploadReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.body.Read(buffer)
	if err == nil || err == io.EOF {
		return byteCount, err
	}
	return byteCount, translateReadError(err, errUploadIncomplete)
}

// translateReadError returns refusal unless err reports a body over its limit.
func translateReadError(err, refusal error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	return refusal
}
