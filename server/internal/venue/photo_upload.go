package venue

import (
	"bytes"
	"context"
	"image/jpeg"

	"golang.org/x/sync/semaphore"

	"temquadra/server/internal/apperror"
)

const (
	// MaxUploadBytes limits the file of an uploaded photo.
	MaxUploadBytes      = 5_000_000
	maxUploadSidePixels = 4096
	// Decoding a photo of the largest dimensions takes over 100 MB.
	maxConcurrentDecodeCount = 2
)

var decodeSemaphore = semaphore.NewWeighted(maxConcurrentDecodeCount)

// RenderUpload encodes an uploaded JPEG, upright, in each size. It checks the byte count, the type
// and the dimensions before it decodes any pixel.
func RenderUpload(ctx context.Context, content []byte) (PhotoRenditions, error) {
	if len(content) > MaxUploadBytes {
		return nil, newPhotoTooLargeError()
	}
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil || header.Width == 0 || header.Height == 0 {
		return nil, newInvalidPhotoError()
	}
	if max(header.Width, header.Height) > maxUploadSidePixels {
		return nil, newPhotoTooLargeError()
	}

	if err := decodeSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer decodeSemaphore.Release(1)
	source, err := jpeg.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, newInvalidPhotoError()
	}
	return RenderPhoto(applyOrientation(source, readOrientation(content)))
}

func newPhotoTooLargeError() error {
	return apperror.New(apperror.TooLarge, "photo_too_large",
		"photo must have at most %d bytes and %d pixels a side", MaxUploadBytes, maxUploadSidePixels).With("field", "photo")
}

func newInvalidPhotoError() error {
	return apperror.NewInvalidField("photo", "invalid_photo", "photo must be a complete JPEG file")
}
