package httpapi

import (
	"context"
	"time"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/payment"
)

func (s *Server) ReceivePaymentEvent(ctx context.Context, request openapi.ReceivePaymentEventRequestObject) (openapi.ReceivePaymentEventResponseObject, error) {
	return openapi.ReceivePaymentEvent204Response{}, s.Settlement.HandleEvent(ctx, *request.Body)
}

func newCheckoutRequest(ctx context.Context, idempotencyKey string, method openapi.PaymentMethod, installments *int, wallet *openapi.WalletToken) checkout.Request {
	request := checkout.Request{
		PlayerID:       getUserID(ctx),
		IdempotencyKey: idempotencyKey,
		Method:         payment.Method(method),
		Installments:   getValue(installments),
	}
	if wallet != nil {
		address := wallet.BillingAddress
		request.Wallet = &payment.WalletToken{
			Kind:  payment.WalletKind(wallet.Kind),
			Token: wallet.Token,
			BillingAddress: payment.BillingAddress{
				Street: address.Street, City: address.City, State: address.State, PostalCode: address.PostalCode,
			},
		}
	}
	return request
}

func toPaymentOption(payMode booking.PayMode, totalCents int) openapi.PaymentOption {
	dueNowCents := payMode.CalculateDueNowCents(totalCents)
	option := openapi.PaymentOption{PayMode: openapi.PayMode(payMode), DueNowCents: dueNowCents, BalanceCents: totalCents - dueNowCents}
	for count := 1; count <= payment.CalculateMaxInstallments(totalCents, dueNowCents); count++ {
		option.InstallmentOptions = append(option.InstallmentOptions,
			openapi.InstallmentOption{Count: count, AmountsCents: payment.SplitIntoInstallments(dueNowCents, count)})
	}
	return option
}

func toPayment(source payment.Payment, now time.Time, location *time.Location) openapi.Payment {
	return openapi.Payment{
		ID:           source.ID,
		AmountCents:  source.AmountCents,
		Method:       openapi.PaymentMethod(source.Method),
		Installments: source.Installments,
		Status:       openapi.PaymentStatus(source.GetStatusAt(now)),
		PixCode:      omitZero(source.PixCode),
		CardPageURL:  omitZero(source.CardPageURL),
		ExpiresAt:    source.ExpiresAt.In(location),
		CreatedAt:    source.CreatedAt.In(location),
	}
}

func toRefunds(refunds []payment.Refund, location *time.Location) []openapi.Refund {
	return convertAll(refunds, func(refund payment.Refund) openapi.Refund {
		return openapi.Refund{
			ID:          refund.ID,
			AmountCents: refund.AmountCents,
			Status:      openapi.RefundStatus(refund.Status),
			CreatedAt:   refund.CreatedAt.In(location),
		}
	})
}
