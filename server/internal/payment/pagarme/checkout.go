package pagarme

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"

	"temquadra/server/internal/payment"
)

const (
	statementDescriptor = "TEMQUADRA"
	operationCapture    = "auth_and_capture"
	methodPix           = "pix"
	methodCreditCard    = "credit_card"

	maxNameLength        = 64
	maxDescriptionLength = 255
	areaCodeLength       = 2
)

// object is a JSON object in a request body.
type object = map[string]any

// CreateCharge creates a payment link for a typed card, and an order for every other method.
func (c *Client) CreateCharge(ctx context.Context, request payment.ChargeRequest) (payment.Checkout, error) {
	create := c.createOrder
	if request.Method == payment.MethodCard && request.SavedCard == nil {
		create = c.createPaymentLink
	}
	checkout, err := create(ctx, request)
	if err != nil {
		return payment.Checkout{}, fmt.Errorf("pagarme: create charge for payment %s: %w", request.PaymentID, err)
	}
	return checkout, nil
}

func (c *Client) createOrder(ctx context.Context, request payment.ChargeRequest) (payment.Checkout, error) {
	body, err := c.encodeOrder(request)
	if err != nil {
		return payment.Checkout{}, err
	}
	var order orderResponse
	_, err = c.sendRequest(ctx, apiRequest{
		method:         http.MethodPost,
		url:            c.buildURL("orders"),
		idempotencyKey: request.PaymentID.String(),
		body:           body,
	}, &order)
	if err != nil {
		return payment.Checkout{}, err
	}
	if order.ID == "" {
		return payment.Checkout{}, errors.New("order response has no id")
	}

	if request.Method != payment.MethodPix {
		return payment.Checkout{ProviderRef: order.ID}, nil
	}
	if order.Status == statusFailed {
		return payment.Checkout{}, fmt.Errorf("PIX order %s failed on creation: %w", order.ID, payment.ErrRefused)
	}
	if len(order.Charges) == 0 || order.Charges[0].LastTransaction.QRCode == "" {
		return payment.Checkout{}, fmt.Errorf("PIX order %s has no qr_code", order.ID)
	}
	return payment.Checkout{ProviderRef: order.ID, PixCode: order.Charges[0].LastTransaction.QRCode}, nil
}

func (c *Client) encodeOrder(request payment.ChargeRequest) (object, error) {
	// The metadata is copied to the charge, where it distinguishes a wallet from a typed card.
	metadata := object{"method": request.Method}
	orderPayment := object{"payment_method": methodCreditCard, "split": encodeSplit(request), "metadata": metadata}
	order := object{
		"code": request.PaymentID,
		"items": []object{{
			"code":        request.PaymentID,
			"description": truncateText(request.Description, maxDescriptionLength),
			"amount":      request.AmountCents,
			"quantity":    1,
		}},
		"customer": encodeCustomer(request.Payer, request.Wallet),
		"payments": []object{orderPayment},
		"metadata": metadata,
	}

	switch request.Method {
	case payment.MethodPix:
		orderPayment["payment_method"] = methodPix
		orderPayment["pix"] = object{"expires_in": int(math.Ceil(request.ExpiresIn.Seconds()))}
	case payment.MethodCard:
		delete(order, "customer")
		order["customer_id"] = request.SavedCard.CustomerRef
		orderPayment["credit_card"] = encodeSavedCard(*request.SavedCard)
	case payment.MethodWallet:
		creditCard, err := c.encodeWallet(request.Wallet)
		if err != nil {
			return nil, err
		}
		orderPayment["credit_card"] = creditCard
	default:
		return nil, newInvalidRequestError(fmt.Sprintf("unknown request.Method %q", request.Method))
	}
	return order, nil
}

func (c *Client) createPaymentLink(ctx context.Context, request payment.ChargeRequest) (payment.Checkout, error) {
	var link struct {
		ID  string `json:"id"`
		URL string `json:"url"`
	}
	_, err := c.sendRequest(ctx, apiRequest{
		method:         http.MethodPost,
		url:            c.config.PaymentLinkBaseURL + "/paymentlinks",
		idempotencyKey: request.PaymentID.String(),
		body:           encodePaymentLink(request),
	}, &link)
	if err != nil {
		return payment.Checkout{}, err
	}
	if link.ID == "" || link.URL == "" {
		return payment.Checkout{}, errors.New("payment link response has no id or url")
	}
	return payment.Checkout{ProviderRef: link.ID, CardPageURL: link.URL}, nil
}

func encodePaymentLink(request payment.ChargeRequest) object {
	name := truncateText(request.Description, maxNameLength)
	return object{
		"type":              "order",
		"name":              name,
		"order_code":        request.PaymentID,
		"expires_in":        int(math.Ceil(request.ExpiresIn.Minutes())),
		"max_sessions":      1,
		"max_paid_sessions": 1,
		"payment_settings": object{
			"accepted_payment_methods": []string{methodCreditCard},
			"statement_descriptor":     statementDescriptor,
			"credit_card_settings": object{
				"operation_type": operationCapture,
				"installments":   []object{{"number": max(request.Installments, 1), "total": request.AmountCents}},
			},
		},
		"cart_settings": object{
			"items": []object{{"name": name, "amount": request.AmountCents, "default_quantity": 1}},
		},
		"customer_settings": object{"customer": encodeCustomer(request.Payer, nil)},
		"split_settings":    object{"rules": encodeSplit(request)},
	}
}

func encodeCustomer(payer payment.Payer, wallet *payment.WalletToken) object {
	areaCode, number := splitPhone(payer.Phone)
	customer := object{
		"code":          payer.ID,
		"type":          "individual",
		"name":          truncateText(payer.Name, maxNameLength),
		"email":         payer.Email,
		"document":      payer.CPF,
		"document_type": "CPF",
		"phones": object{
			"mobile_phone": object{"country_code": "55", "area_code": areaCode, "number": number},
		},
	}
	if wallet != nil {
		customer["address"] = encodeBillingAddress(wallet.BillingAddress)
	}
	return customer
}

// encodeSplit gives the whole amount, the partner's fees and chargeback liability to the recipient.
func encodeSplit(request payment.ChargeRequest) []object {
	return []object{{
		"recipient_id": request.RecipientRef,
		"type":         "flat",
		"amount":       request.AmountCents,
		"options":      object{"liable": true, "charge_processing_fee": true, "charge_remainder_fee": true},
	}}
}

func newCreditCard() object {
	return object{
		"installments":         1,
		"operation_type":       operationCapture,
		"statement_descriptor": statementDescriptor,
	}
}

func encodeSavedCard(card payment.SavedCard) object {
	creditCard := newCreditCard()
	creditCard["card_id"] = card.CardRef
	creditCard["recurrence_cycle"] = "subsequent"
	creditCard["payment_origin"] = object{"charge_id": card.OriginChargeRef}
	return creditCard
}

func splitPhone(phone string) (areaCode, number string) {
	index := min(areaCodeLength, len(phone))
	return phone[:index], phone[index:]
}

func truncateText(text string, maxRuneCount int) string {
	runes := []rune(text)
	return string(runes[:min(len(runes), maxRuneCount)])
}
