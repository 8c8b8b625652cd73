package homework

import (
	"bytes"
	"context"
	"fmt"
	"image"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"ashore/internal/apperror"
)

const (
	// maxPhotoPixels admits the full resolution of a 64-megapixel camera.
	maxPhotoPixels = 65_000_000
	jpegQuality    = 80
)

var (
	errPhotoUnsupported = apperror.Invalid("photo_unsupported", "the file is not a complete JPEG or PNG image")
	errPhotoTooLarge    = apperror.TooLarge("photo_too_large", fmt.Sprintf("the image exceeds %d pixels", maxPhotoPixels))

	encodingByFormat = map[string]struct {
		format    imaging.Format
		extension string
	}{"jpeg": {imaging.JPEG, "jpg"}, "png": {imaging.PNG, "png"}}

	// pixelSemaphore bounds the memory of simultaneous uploads.
	pixelSemaphore = semaphore.NewWeighted(maxPhotoPixels)
)

// removeMetadata applies a photo's EXIF orientation and encodes only its pixels, which drops the
// location that a camera records.
func removeMetadata(ctx context.Context, original []byte) (content []byte, extension string, err error) {
	config, format, err := image.DecodeConfig(bytes.NewReader(original))
	encoding, isSupported := encodingByFormat[format]
	if err != nil || !isSupported {
		return nil, "", errPhotoUnsupported
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount > maxPhotoPixels {
		return nil, "", errPhotoTooLarge
	}
	if err := pixelSemaphore.Acquire(ctx, pixelCount); err != nil {
		return nil, "", err
	}
	defer pixelSemaphore.Release(pixelCount)

	upright, err := imaging.Decode(bytes.NewReader(original), imaging.AutoOrientation(true))
	if err != nil {
		return nil, "", errPhotoUnsupported
	}
	var encoded bytes.Buffer
	err = imaging.Encode(&encoded, upright, encoding.format, imaging.JPEGQuality(jpegQuality))
	return encoded.Bytes(), encoding.extension, err
}
