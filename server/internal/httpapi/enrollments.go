package httpapi

import (
	"context"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/class"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/payment"
)

func (s *Server) CreateTrial(ctx context.Context, request openapi.CreateTrialRequestObject) (openapi.CreateTrialResponseObject, error) {
	trial, err := s.Classes.CreateTrial(ctx, getUserID(ctx), request.ID, request.Body.Date)
	if err != nil {
		return nil, err
	}
	return openapi.CreateTrial201JSONResponse(s.toEnrollment(trial)), nil
}

func (s *Server) GetEnrollmentQuote(ctx context.Context, request openapi.GetEnrollmentQuoteRequestObject) (openapi.GetEnrollmentQuoteResponseObject, error) {
	quote, err := s.Classes.GetQuote(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	classGroup := s.toClassGroup(&quote.Class)
	response := openapi.GetEnrollmentQuote200JSONResponse{
		ClassGroup:     classGroup,
		Venue:          classGroup.Venue,
		FirstSession:   toClassSession(quote.FirstSession),
		RenewalDate:    quote.Class.Court.Venue.GetDateAt(quote.Cycle.RenewsAt),
		TotalCents:     quote.Cycle.AmountCents,
		PaymentOptions: []openapi.PaymentOption{toPaymentOption(booking.PayFull, quote.Cycle.AmountCents)},
	}
	if deadline := payment.GetRefundDeadline(quote.FirstSession.Start); !s.Clock.Now().After(deadline) {
		response.FreeCancellationUntil = &deadline
	}
	return response, nil
}

func (s *Server) CreateEnrollment(ctx context.Context, request openapi.CreateEnrollmentRequestObject) (openapi.CreateEnrollmentResponseObject, error) {
	body := request.Body
	hold, err := s.Classes.CreateHold(ctx, class.HoldRequest{
		Request:            newCheckoutRequest(ctx, request.Params.IdempotencyKey, body.Method, body.Installments, body.Wallet),
		ClassID:            body.ClassID,
		ExpectedTotalCents: body.ExpectedTotalCents,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateEnrollment201JSONResponse(s.toEnrollment(hold)), nil
}

func (s *Server) ListEnrollments(ctx context.Context, request openapi.ListEnrollmentsRequestObject) (openapi.ListEnrollmentsResponseObject, error) {
	page, err := s.Classes.ListEnrollments(ctx, getUserID(ctx), getValue(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListEnrollments200JSONResponse{Items: convertAll(page.Rows, s.toEnrollment), NextCursor: omitZero(page.NextCursor)}, nil
}

func (s *Server) ListEnrollmentHolds(ctx context.Context, _ openapi.ListEnrollmentHoldsRequestObject) (openapi.ListEnrollmentHoldsResponseObject, error) {
	holds, err := s.Classes.ListHolds(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListEnrollmentHolds200JSONResponse(convertAll(holds, s.toEnrollment)), nil
}

func (s *Server) GetEnrollment(ctx context.Context, request openapi.GetEnrollmentRequestObject) (openapi.GetEnrollmentResponseObject, error) {
	enrollment, err := s.Classes.GetEnrollment(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetEnrollment200JSONResponse(s.toEnrollment(enrollment)), nil
}

func (s *Server) ReleaseEnrollment(ctx context.Context, request openapi.ReleaseEnrollmentRequestObject) (openapi.ReleaseEnrollmentResponseObject, error) {
	enrollment, err := s.Classes.ReleaseHold(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ReleaseEnrollment200JSONResponse(s.toEnrollment(enrollment)), nil
}

func (s *Server) CancelEnrollment(ctx context.Context, request openapi.CancelEnrollmentRequestObject) (openapi.CancelEnrollmentResponseObject, error) {
	enrollment, err := s.Classes.CancelByPlayer(ctx, getUserID(ctx), request.ID, request.Body.ExpectedRefundCents)
	if err != nil {
		return nil, err
	}
	return openapi.CancelEnrollment200JSONResponse(s.toEnrollment(enrollment)), nil
}

// toEnrollment needs an enrolment with its class and billing.
func (s *Server) toEnrollment(source class.Enrollment) openapi.Enrollment {
	now := s.Clock.Now()
	response := openapi.Enrollment{
		ID:                      source.ID,
		ClassID:                 source.ClassID,
		PlayerID:                source.PlayerID,
		Kind:                    openapi.EnrollmentKind(source.Kind),
		Status:                  openapi.EnrollmentStatus(source.GetStatusAt(now)),
		Date:                    source.GetDate(),
		ClassGroup:              s.toClassGroup(&source.Class),
		NextSessions:            convertAll(source.ListNextSessions(now), toClassSession),
		TrialEndCause:           (*openapi.TrialEndCause)(source.TrialEndCause),
		CancellationRefundCents: source.GetCancellationRefundCents(now),
		CreatedAt:               source.CreatedAt.In(source.Class.Court.Venue.Location()),
	}
	response.RefundedCents, response.IsRefundPending = source.SumRefunds()
	if source.Subscription != nil {
		response.Subscription = new(s.toSubscription(*source.Subscription))
	}
	return response
}

func (s *Server) toEnrollmentReference(source *class.Enrollment) *openapi.EnrollmentReference {
	if source == nil {
		return nil
	}
	return &openapi.EnrollmentReference{ID: source.ID, Status: openapi.EnrollmentStatus(source.GetStatusAt(s.Clock.Now())), Date: source.GetDate()}
}
