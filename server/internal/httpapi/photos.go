package httpapi

import (
	"cmp"
	"context"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

// maxUploadBodyBytes leaves room for the multipart headers around the file.
const maxUploadBodyBytes = venue.MaxUploadBytes + maxBodyBytes

func (s *Server) GetPhoto(ctx context.Context, request openapi.GetPhotoRequestObject) (openapi.GetPhotoResponseObject, error) {
	size := cmp.Or(venue.PhotoSize(getValue(request.Params.Size)), venue.PhotoFull)
	content, byteCount, err := s.Venues.OpenPhoto(ctx, request.ID, size)
	if err != nil {
		return nil, err
	}
	// The generated response closes content.
	return openapi.GetPhoto200ImageJpegResponse{
		Body:          content,
		ContentLength: byteCount,
		Headers:       openapi.GetPhoto200ResponseHeaders{CacheControl: "public, max-age=31536000, immutable"},
	}, nil
}

func (s *Server) AddPhoto(ctx context.Context, request openapi.AddPhotoRequestObject) (openapi.AddPhotoResponseObject, error) {
	content, err := readPhotoPart(request.Body)
	if err != nil {
		return nil, err
	}
	listing, err := s.Venues.AddPhoto(ctx, getUserID(ctx), request.ID, getValue(request.Params.IdempotencyKey), content)
	if err != nil {
		return nil, err
	}
	return openapi.AddPhoto201JSONResponse(s.toListing(ctx, listing)), nil
}

func (s *Server) OrderPhotos(ctx context.Context, request openapi.OrderPhotosRequestObject) (openapi.OrderPhotosResponseObject, error) {
	listing, err := s.Venues.OrderPhotos(ctx, getUserID(ctx), request.ID, request.Body.PhotoIds)
	if err != nil {
		return nil, err
	}
	return openapi.OrderPhotos200JSONResponse(s.toListing(ctx, listing)), nil
}

func (s *Server) RemovePhoto(ctx context.Context, request openapi.RemovePhotoRequestObject) (openapi.RemovePhotoResponseObject, error) {
	listing, err := s.Venues.RemovePhoto(ctx, getUserID(ctx), request.ID, request.PhotoID)
	if err != nil {
		return nil, err
	}
	return openapi.RemovePhoto200JSONResponse(s.toListing(ctx, listing)), nil
}

func readPhotoPart(form *multipart.Reader) ([]byte, error) {
	part, err := form.NextPart()
	if err != nil || part.FormName() != "photo" {
		return nil, apperror.NewInvalidField("photo", "invalid_request", "the form's first part must be named photo")
	}
	content, err := io.ReadAll(part)
	if err != nil {
		return nil, apperror.NewInvalidField("photo", "invalid_request", "the photo part is incomplete")
	}
	return content, nil
}

func (s *Server) toListingPhoto(photoID uuid.UUID) openapi.ListingPhoto {
	return openapi.ListingPhoto{ID: photoID, ThumbnailURL: s.getPhotoURL(photoID, venue.PhotoThumbnail)}
}

func (s *Server) getPhotoURL(photoID uuid.UUID, size venue.PhotoSize) string {
	return s.Config.PublicURL + "/photos/" + photoID.String() + "?size=" + string(size)
}

// getCoverURL returns the URL of a venue's first photo, or nil if it has none.
func (s *Server) getCoverURL(source *venue.Venue, size venue.PhotoSize) *string {
	if len(source.PhotoIDs) == 0 {
		return nil
	}
	return new(s.getPhotoURL(source.PhotoIDs[0], size))
}
