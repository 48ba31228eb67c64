package pagarme

import (
	"cmp"
	"encoding/json"
	"errors"
	"strings"

	"github.com/google/uuid"

	"temquadra/server/internal/payment"
)

// eventData has the identifying fields of an order, a charge and a recipient.
type eventData struct {
	ID    string `json:"id"`
	Code  string `json:"code"`
	Order struct {
		Code string `json:"code"`
	} `json:"order"`
}

// ParseEvent reads only identifiers: the body is unsigned, so its statuses and amounts are ignored.
func (c *Client) ParseEvent(body []byte) (payment.Event, error) {
	var envelope struct {
		ID   string          `json:"id"`
		Type string          `json:"type"`
		Data json.RawMessage `json:"data"`
	}
	if json.Unmarshal(body, &envelope) != nil || envelope.ID == "" || envelope.Type == "" {
		return payment.Event{}, errors.New("pagarme: event is not a JSON object with id and type")
	}

	event := payment.Event{ID: envelope.ID}
	resource, _, _ := strings.Cut(envelope.Type, ".")
	if resource != "order" && resource != "charge" && resource != "recipient" {
		return event, nil
	}
	var data eventData
	if json.Unmarshal(envelope.Data, &data) != nil {
		return payment.Event{}, errors.New("pagarme: event data is not an order, charge or recipient")
	}

	if resource == "recipient" {
		event.RecipientRef = data.ID
	} else if paymentID, err := uuid.Parse(cmp.Or(data.Order.Code, data.Code)); err == nil {
		event.PaymentID = paymentID
	}
	return event, nil
}
