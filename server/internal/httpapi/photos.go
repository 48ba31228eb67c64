package httpapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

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
