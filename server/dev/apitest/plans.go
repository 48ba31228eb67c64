package apitest

import (
	"github.com/google/uuid"

	"temquadra/server/internal/httpapi/openapi"
)

// NewPlanInput returns a request to pay by PIX for one hour of the standard court, every Wednesday at
// 19:00 from 3 March, as changed by edits.
func NewPlanInput(court openapi.Court, edits ...func(*openapi.MonthlyPlanInput)) openapi.MonthlyPlanInput {
	input := openapi.MonthlyPlanInput{
		CourtID: court.ID, StartDate: MarchDate(3), StartTime: ParseTime("19:00"), HourCount: 1,
		Method: openapi.PaymentMethodPix, ExpectedTotalCents: 60000,
	}
	for _, edit := range edits {
		edit(&input)
	}
	return input
}

// WithPlanCard is an edit for HoldPlan and BuyPlan.
func WithPlanCard(input *openapi.MonthlyPlanInput) {
	input.Method = openapi.PaymentMethodCard
}

// HoldPlan holds the plan of NewPlanInput.
func (c Client) HoldPlan(court openapi.Court, edits ...func(*openapi.MonthlyPlanInput)) openapi.MonthlyPlan {
	c.env.T.Helper()
	return Decode[openapi.MonthlyPlan](c.Post("/monthly-plans", NewPlanInput(court, edits...)))
}

// BuyPlan holds and pays the plan of NewPlanInput, and returns the active plan.
func (c Client) BuyPlan(court openapi.Court, edits ...func(*openapi.MonthlyPlanInput)) openapi.MonthlyPlan {
	c.env.T.Helper()
	hold := c.HoldPlan(court, edits...)
	c.env.FirePaymentEvent(hold.PaymentID, "paid")
	return c.GetPlan(hold.ID)
}

// GetPlan returns one of the client's plans.
func (c Client) GetPlan(planID uuid.UUID) openapi.MonthlyPlan {
	c.env.T.Helper()
	return Decode[openapi.MonthlyPlan](c.Get("/monthly-plans/" + planID.String()))
}

// RequestRenewal asks to pay the open renewal of a plan or enrolment.
func (c Client) RequestRenewal(subscriptionID uuid.UUID, method openapi.PaymentMethod, expectedTotalCents int) Response {
	c.env.T.Helper()
	return c.Post("/subscriptions/"+subscriptionID.String()+"/renewals", openapi.RenewalInput{Method: method, ExpectedTotalCents: expectedTotalCents})
}
