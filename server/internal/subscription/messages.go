package subscription

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/brazil"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
)

// Description opens every notification about a subscription. Each Title names the kind, as in
// "Plano mensal", and each Body the subscription, as in "Arena Sul, Society 1, quarta 19:00".
type Description struct {
	Portuguese notification.Text
	English    notification.Text
	PlayerLink string
	OwnerLink  string
}

// Message continues a Description: "<kind>: <Title>" and "<subscription>. <Body>".
type Message struct {
	Portuguese notification.Text
	English    notification.Text
}

// NotifyPlayer sends message about a subscription, which has its details, to its player.
func (s *Service) NotifyPlayer(tx *database.Tx, subscription Subscription, message Message) error {
	return s.notify(tx, subscription, subscription.PlayerID, notification.CategoryPlayer, message)
}

// NotifyOwner sends message about a subscription, which has its details, to its venue's owner.
func (s *Service) NotifyOwner(tx *database.Tx, subscription Subscription, message Message) error {
	return s.notify(tx, subscription, subscription.Court.Venue.OwnerID, notification.CategoryOwner, message)
}

func (s *Service) notify(tx *database.Tx, subscription Subscription, userID uuid.UUID, category notification.Category, message Message) error {
	description, err := s.Products[subscription.Kind].Describe(tx.DB, subscription)
	if err != nil {
		return err
	}
	return s.Notifications.Notify(tx, userID, description.NewNotification(category, message))
}

// NewNotification returns the description continued by message, for the player or the owner.
func (d Description) NewNotification(category notification.Category, message Message) notification.Message {
	link := d.PlayerLink
	if category == notification.CategoryOwner {
		link = d.OwnerLink
	}
	return notification.Message{
		Category:   category,
		Link:       link,
		Portuguese: joinTexts(d.Portuguese, message.Portuguese),
		English:    joinTexts(d.English, message.English),
	}
}

func joinTexts(description, message notification.Text) notification.Text {
	return notification.Text{Title: description.Title + ": " + message.Title, Body: description.Body + ". " + message.Body}
}

// NewMessage returns a message whose bodies are formatted, with the same arguments, as by fmt.Sprintf.
func NewMessage(portuguese, english notification.Text, arguments ...any) Message {
	portuguese.Body, english.Body = fmt.Sprintf(portuguese.Body, arguments...), fmt.Sprintf(english.Body, arguments...)
	return Message{Portuguese: portuguese, English: english}
}

func (s Subscription) formatDate(instant time.Time) string {
	return instant.In(s.Court.Venue.Location()).Format("02/01")
}

func (s Subscription) formatGraceEnd() string {
	return notification.FormatTime(s.GraceEndsAt.In(s.Court.Venue.Location()))
}

func newPaidMessage(subscription Subscription, cycle Cycle) Message {
	return NewMessage(
		notification.Text{Title: "pagamento confirmado", Body: "Pago: %s, de %s a %s."},
		notification.Text{Title: "payment confirmed", Body: "Paid: %s, from %s to %s."},
		brazil.FormatAmount(cycle.AmountCents), subscription.formatDate(cycle.StartsAt), subscription.formatDate(cycle.EndsAt))
}

func newDueMessage(subscription Subscription, amountCents int) Message {
	return NewMessage(
		notification.Text{Title: "hora de renovar", Body: "Pague %s no app até %s para manter seu horário."},
		notification.Text{Title: "time to renew", Body: "Pay %s in the app by %s to keep your time."},
		brazil.FormatAmount(amountCents), subscription.formatGraceEnd())
}

func newDeclinedMessage(subscription Subscription, amountCents int) Message {
	return NewMessage(
		notification.Text{Title: "não conseguimos cobrar seu cartão", Body: "Pague %s no app até %s para manter seu horário."},
		notification.Text{Title: "we could not charge your card", Body: "Pay %s in the app by %s to keep your time."},
		brazil.FormatAmount(amountCents), subscription.formatGraceEnd())
}

var unpaidMessage = NewMessage(
	notification.Text{Title: "fim por falta de pagamento", Body: "A renovação não foi paga em 3 dias, e a vaga voltou à venda."},
	notification.Text{Title: "ended for lack of payment", Body: "The renewal was not paid within 3 days, so the spot is back on sale."})

func newCancelledMessage(subscription Subscription) Message {
	return NewMessage(
		notification.Text{Title: "renovação cancelada", Body: "O jogador cancelou. O período pago vai até %s."},
		notification.Text{Title: "renewal cancelled", Body: "The player cancelled. The paid period runs to %s."},
		subscription.formatDate(subscription.PaidUntil))
}

var resumedMessage = NewMessage(
	notification.Text{Title: "renovação retomada", Body: "O jogador desfez o cancelamento e mantém o horário."},
	notification.Text{Title: "renewal resumed", Body: "The player undid the cancellation and keeps the time."})

func newPriceMessage(subscription Subscription, priceCents int, effectiveAt time.Time) Message {
	return NewMessage(
		notification.Text{Title: "novo preço", Body: "O valor passa a %s a partir da renovação de %s. Você pode cancelar antes disso."},
		notification.Text{Title: "new price", Body: "The price becomes %s from the renewal on %s. You can cancel before then."},
		brazil.FormatAmount(priceCents), subscription.formatDate(effectiveAt))
}

func newLatePaymentMessage(amountCents int) Message {
	return NewMessage(
		notification.Text{Title: "vamos devolver seu pagamento", Body: "O pagamento chegou quando já não podia ser usado. Você recebe %s de volta."},
		notification.Text{Title: "we are refunding your payment", Body: "The payment arrived when it could no longer be used. You get %s back."},
		brazil.FormatAmount(amountCents))
}
