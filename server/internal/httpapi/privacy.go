package httpapi

import (
	"context"

	"temquadra/server/internal/brazil"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/privacy"
)

func (s *Server) ExportData(ctx context.Context, _ openapi.ExportDataRequestObject) (openapi.ExportDataResponseObject, error) {
	sections, err := s.Privacy.ExportData(ctx, getUserID(ctx))
	return openapi.ExportData200JSONResponse{ExportedAt: s.Clock.Now().UTC(), Sections: sections}, err
}

func (s *Server) ListCommitments(ctx context.Context, _ openapi.ListCommitmentsRequestObject) (openapi.ListCommitmentsResponseObject, error) {
	commitments, err := s.Privacy.ListCommitments(ctx, getUserID(ctx))
	return openapi.ListCommitments200JSONResponse{Items: convertAll(commitments.Items, toAccountCommitment), TotalCount: commitments.TotalCount}, err
}

func (s *Server) DeleteAccount(ctx context.Context, _ openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	return openapi.DeleteAccount204Response{}, s.Privacy.DeleteAccount(ctx, getUserID(ctx))
}

func toAccountCommitment(commitment privacy.Commitment) openapi.AccountCommitment {
	converted := openapi.AccountCommitment{
		Kind: openapi.AccountCommitmentKind(commitment.Kind), IsOwnerSide: commitment.IsOwnerSide,
		VenueID: commitment.VenueID, VenueName: commitment.VenueName, Link: omitZero(commitment.GetLink()),
	}
	if commitment.StartsAt != nil {
		converted.Start = new(commitment.StartsAt.In(brazil.GetLocation(commitment.TimeZone)))
	}
	return converted
}
