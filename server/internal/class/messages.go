package class

import (
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/subscription"
)

func (e Enrollment) describe() subscription.Description {
	portugueseKind, englishKind := "Aula", "Class"
	if e.Kind == KindTrial {
		portugueseKind, englishKind = "Aula experimental", "Trial class"
	}
	class := e.Class
	location := class.Court.Venue.Name + ", " + class.Court.Name + ", "
	portugueseTime, englishTime := notification.FormatWeeklyTime(class.Weekday, class.StartTime)
	return subscription.Description{
		Portuguese: notification.Text{Title: portugueseKind, Body: location + portugueseTime},
		English:    notification.Text{Title: englishKind, Body: location + englishTime},
		PlayerLink: "enrollments/" + e.ID.String(),
		OwnerLink:  "owner/classes/" + class.ID.String(),
	}
}

func (s *Service) notifyPlayer(tx *database.Tx, enrollment Enrollment, message subscription.Message) error {
	return s.Notifications.Notify(tx, enrollment.PlayerID, enrollment.describe().NewNotification(notification.CategoryPlayer, message))
}

func (s *Service) notifyOwner(tx *database.Tx, enrollment Enrollment, message subscription.Message) error {
	ownerID := enrollment.Class.Court.Venue.OwnerID
	return s.Notifications.Notify(tx, ownerID, enrollment.describe().NewNotification(notification.CategoryOwner, message))
}

func newTrialBookedMessage(session Session) subscription.Message {
	return subscription.NewMessage(
		notification.Text{Title: "vaga confirmada", Body: "Marcada para %s."},
		notification.Text{Title: "seat confirmed", Body: "Booked for %s."},
		notification.FormatTime(session.Start))
}

func newRescheduledMessage(nextSession Session) subscription.Message {
	return subscription.NewMessage(
		notification.Text{Title: "mudou de horário ou de quadra", Body: "Sua próxima aula é em %s."},
		notification.Text{Title: "new time or court", Body: "Your next class is on %s."},
		notification.FormatTime(nextSession.Start))
}

func newDateSkippedMessage(session Session) subscription.Message {
	return subscription.NewMessage(
		notification.Text{Title: "data cancelada pela arena", Body: "Não haverá aula em %s."},
		notification.Text{Title: "date cancelled by the venue", Body: "There is no class on %s."},
		notification.FormatTime(session.Start))
}

func newSkippedDatesRefundMessage(refundCents int) subscription.Message {
	return appendRefund(refundCents, subscription.Message{
		Portuguese: notification.Text{Title: "mês com menos aulas", Body: "Você não paga pelas datas que a arena cancelou."},
		English:    notification.Text{Title: "fewer dates this month", Body: "You do not pay for the dates that the venue cancelled."},
	})
}

func newCancelledMessage(refundCents int) subscription.Message {
	return appendRefund(refundCents, subscription.Message{
		Portuguese: notification.Text{Title: "cancelada pelo aluno", Body: "A vaga voltou à venda."},
		English:    notification.Text{Title: "cancelled by the player", Body: "The seat is back on sale."},
	})
}

func newClassEndedMessage(refundCents int) subscription.Message {
	return appendRefund(refundCents, subscription.Message{
		Portuguese: notification.Text{Title: "turma encerrada", Body: "A arena encerrou a turma, e nada mais será cobrado."},
		English:    notification.Text{Title: "ended by the venue", Body: "The venue ended the class, and nothing more will be charged."},
	})
}

func appendRefund(refundCents int, message subscription.Message) subscription.Message {
	if refundCents > 0 {
		message.Portuguese.Body += " Reembolso: " + brazil.FormatAmount(refundCents) + "."
		message.English.Body += " Refund: " + brazil.FormatAmount(refundCents) + "."
	}
	return message
}

func appendLaterRefund(message subscription.Message) subscription.Message {
	message.Portuguese.Body += " Devolvemos o valor dessa aula quando o mês dela for pago."
	message.English.Body += " We refund that class once its month is paid."
	return message
}
