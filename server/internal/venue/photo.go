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

const photoQuality = 82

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
		var encoded bytes.Buffer
		resized := imaging.Fit(source, maxPixels, maxPixels, imaging.CatmullRom)
		if err := jpeg.Encode(&encoded, resized, &jpeg.Options{Quality: photoQuality}); err != nil {
			return nil, err
		}
		renditions[size] = encoded.Bytes()
	}
	return renditions, nil
}

// StorePhoto uploads the renditions and returns the new photo's ID, for Venue.PhotoIDs.
func (s *Service) StorePhoto(ctx context.Context, renditions PhotoRenditions) (uuid.UUID, error) {
	// Photos are served without a token, so the ID is fully random.
	photoID := uuid.New()
	for size, content := range renditions {
		if err := s.Photos.Put(ctx, getPhotoKey(photoID, size), "image/jpeg", content); err != nil {
			return uuid.Nil, newPhotoStoreError(err)
		}
	}
	return photoID, nil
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
