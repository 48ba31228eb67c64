package booking

import (
	"fmt"

	"temquadra/server/internal/brazil"
	"temquadra/server/internal/notification"
)

// Describe names a booking, which has its Court, in a notification: "Arena Sul, Society 1, 12/01 18:00".
func (b Booking) Describe() string {
	return fmt.Sprintf("%s, %s, %s", b.Court.Venue.Name, b.Court.Name, notification.FormatTime(b.StartsAt.In(b.Court.Venue.Location())))
}

// NewPlayerMessage returns a notification that opens the booking on the player's side.
func (b Booking) NewPlayerMessage(portuguese, english notification.Text) notification.Message {
	return notification.Message{Category: notification.CategoryPlayer, Link: "bookings/" + b.ID.String(), Portuguese: portuguese, English: english}
}

// NewOwnerMessage returns a notification that opens the booking on the owner's side.
func (b Booking) NewOwnerMessage(portuguese, english notification.Text) notification.Message {
	return notification.Message{Category: notification.CategoryOwner, Link: "owner/bookings/" + b.ID.String(), Portuguese: portuguese, English: english}
}

func newConfirmedMessage(booking Booking) notification.Message {
	portugueseAmounts, englishAmounts := describeAmounts(booking)
	return booking.NewPlayerMessage(
		notification.Text{Title: "Reserva confirmada", Body: fmt.Sprintf("%s. Código %s. %s", booking.Describe(), booking.Code, portugueseAmounts)},
		notification.Text{Title: "Booking confirmed", Body: fmt.Sprintf("%s. Code %s. %s", booking.Describe(), booking.Code, englishAmounts)})
}

func newOwnerConfirmedMessage(booking Booking) notification.Message {
	portugueseAmounts, englishAmounts := describeAmounts(booking)
	return booking.NewOwnerMessage(
		notification.Text{Title: "Nova reserva", Body: fmt.Sprintf("%s. Código %s. %s", booking.Describe(), booking.Code, portugueseAmounts)},
		notification.Text{Title: "New booking", Body: fmt.Sprintf("%s. Code %s. %s", booking.Describe(), booking.Code, englishAmounts)})
}

func describeAmounts(booking Booking) (portuguese, english string) {
	paid, balance := brazil.FormatAmount(booking.PaidCents), brazil.FormatAmount(booking.BalanceCents)
	if booking.BalanceCents == 0 {
		return "Pago: " + paid + ".", "Paid: " + paid + "."
	}
	return "Pago: " + paid + ". A pagar na quadra: " + balance + ".", "Paid: " + paid + ". Due at the court: " + balance + "."
}

func newLatePaymentMessage(booking Booking) notification.Message {
	amount := brazil.FormatAmount(booking.PaidCents)
	return booking.NewPlayerMessage(
		notification.Text{
			Title: "Vamos devolver seu pagamento",
			Body:  fmt.Sprintf("%s. O pagamento chegou quando o horário já não estava guardado. Você recebe %s de volta.", booking.Describe(), amount),
		},
		notification.Text{
			Title: "We are refunding your payment",
			Body:  fmt.Sprintf("%s. The payment arrived when the slot was no longer held. You get %s back.", booking.Describe(), amount),
		})
}

func newOwnerCancelledMessage(booking Booking, refundCents int) notification.Message {
	amount := brazil.FormatAmount(refundCents)
	return booking.NewOwnerMessage(
		notification.Text{Title: "Reserva cancelada pelo jogador", Body: fmt.Sprintf("%s. O horário voltou à venda. Reembolso: %s.", booking.Describe(), amount)},
		notification.Text{Title: "Booking cancelled by the player", Body: fmt.Sprintf("%s. The slot is back on sale. Refund: %s.", booking.Describe(), amount)})
}
