package venue

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/jpeg"
	"io"

	"github.com/google/uuid"
	"github.com/kovidgoyal/imaging"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/objectstore"
)

const maxRenditionBytes = 1_000_000

// jpegQualities are tried in order. At the last, 1600 by 1600 pixels of noise fit maxRenditionBytes.
var jpegQualities = []int{82, 60, 40, 20}

// PhotoSize names one rendition of a photo.
type PhotoSize string

// The renditions.
const (
	PhotoFull      PhotoSize = "full"
	PhotoThumbnail PhotoSize = "thumbnail"
)

var maxPixelsBySize = map[PhotoSize]int{PhotoFull: 1600, PhotoThumbnail: 480}

// PhotoRenditions holds a photo as JPEG in each size.
type PhotoRenditions map[PhotoSize][]byte

// RenderPhoto encodes source in each size. Encoding from pixels leaves all metadata behind.
func RenderPhoto(source image.Image) (PhotoRenditions, error) {
	renditions := PhotoRenditions{}
	for size, maxPixels := range maxPixelsBySize {
		encoded, err := encodeRendition(imaging.Fit(source, maxPixels, maxPixels, imaging.CatmullRom))
		if err != nil {
			return nil, err
		}
		renditions[size] = encoded
	}
	return renditions, nil
}

// encodeRendition returns the JPEG of the highest quality that is under maxRenditionBytes.
func encodeRendition(resized image.Image) ([]byte, error) {
	for _, quality := range jpegQualities {
		var encoded bytes.Buffer
		if err := jpeg.Encode(&encoded, resized, &jpeg.Options{Quality: quality}); err != nil {
			return nil, err
		}
		if encoded.Len() < maxRenditionBytes {
			return encoded.Bytes(), nil
		}
	}
	return nil, newPhotoTooLargeError()
}

// StorePhoto uploads the renditions and returns the new photo's ID, for Venue.PhotoIDs.
func (s *Service) StorePhoto(ctx context.Context, renditions PhotoRenditions) (uuid.UUID, error) {
	photoID := newPhotoID()
	return photoID, s.putRenditions(ctx, photoID, renditions)
}

// newPhotoID returns a fully random ID, because photos are served without a token.
func newPhotoID() uuid.UUID {
	return uuid.New()
}

func (s *Service) putRenditions(ctx context.Context, photoID uuid.UUID, renditions PhotoRenditions) error {
	for size, content := range renditions {
		if err := s.Photos.Put(ctx, getPhotoKey(photoID, size), "image/jpeg", content); err != nil {
			return newPhotoStoreError(err)
		}
	}
	return nil
}

// OpenPhoto returns the JPEG of one rendition.
func (s *Service) OpenPhoto(ctx context.Context, photoID uuid.UUID, size PhotoSize) (content io.ReadCloser, byteCount int64, err error) {
	content, byteCount, err = s.Photos.Get(ctx, getPhotoKey(photoID, size))
	if errors.Is(err, objectstore.ErrNotFound) {
		return nil, 0, apperror.NewNotFound("photo")
	}
	if err != nil {
		return nil, 0, newPhotoStoreError(err)
	}
	return content, byteCount, nil
}

func getPhotoKey(photoID uuid.UUID, size PhotoSize) string {
	return "photos/" + photoID.String() + "/" + string(size) + ".jpg"
}

func newPhotoStoreError(cause error) error {
	return apperror.New(apperror.Unavailable, "service_unavailable", "the photo store did not answer").WithCause(cause)
}
