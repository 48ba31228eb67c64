package venueadmin

import (
	"fmt"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/notification"
)

// newBookingCancelledMessage leaves out the owner's reason, which could name a person.
func newBookingCancelledMessage(cancelled booking.Booking) notification.Message {
	refund := brazil.FormatAmount(cancelled.PaidCents)
	portuguese := notification.Text{Title: "A arena cancelou sua reserva", Body: fmt.Sprintf("%s. Você recebe %s de volta.", cancelled.Describe(), refund)}
	english := notification.Text{Title: "The venue cancelled your booking", Body: fmt.Sprintf("%s. You get %s back.", cancelled.Describe(), refund)}
	if cancelled.PaidOnSiteCents > 0 {
		paidOnSite := brazil.FormatAmount(cancelled.PaidOnSiteCents)
		portuguese.Body += fmt.Sprintf(" A arena devolve os %s pagos na quadra.", paidOnSite)
		english.Body += fmt.Sprintf(" The venue returns the %s paid at the court.", paidOnSite)
	}
	return cancelled.NewPlayerMessage(portuguese, english)
}
