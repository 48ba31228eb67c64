// Package notification stores messages for users and delivers them live and by e-mail.
package notification

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/account"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/mail"
	"temquadra/server/internal/realtime"
	"temquadra/server/internal/timerange"
)

// Category groups notifications for the user's preferences.
type Category string

// The categories.
const (
	// CategoryPlayer is about the user's own bookings, plans, classes and money.
	CategoryPlayer Category = "player"
	// CategoryOwner is about the user's venues.
	CategoryOwner Category = "owner"
	// CategoryReminder announces a game that starts soon.
	CategoryReminder Category = "reminder"
)

// Text is a message in one language. It never holds a person's name or contact details, because
// it outlives the account of anyone whom it mentions.
type Text struct {
	Title string
	Body  string
}

// Message is what a notification says and opens.
type Message struct {
	Category Category
	// Link is the path of a deep link, such as "bookings/<id>".
	Link       string
	Portuguese Text `gorm:"embedded;embeddedPrefix:portuguese_"`
	English    Text `gorm:"embedded;embeddedPrefix:english_"`
}

// GetText returns the message in language.
func (m Message) GetText(language account.Language) Text {
	if language == account.English {
		return m.English
	}
	return m.Portuguese
}

// Notification is a message stored for one user.
type Notification struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Message
	ReadAt *time.Time
	// NextEmailAt is nil once the e-mail is sent or abandoned.
	NextEmailAt *time.Time
	CreatedAt   time.Time
}

// Service stores and delivers notifications.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Mail  *mail.Sender
	Live  *realtime.Publisher
}

// Notify stores message for a user. It is delivered only if tx commits. A deleted account gets
// nothing. A disabled category is neither e-mailed nor pushed: its reminders are dropped, and its
// other messages, which may concern money, enter the list as read.
func (s *Service) Notify(tx *database.Tx, userID uuid.UUID, message Message) error {
	user, err := account.FindUser(tx.DB, userID)
	if err != nil || user.DeletedAt != nil {
		return err
	}
	preferences, err := findPreferences(tx.DB, userID)
	if err != nil {
		return err
	}
	notification := Notification{ID: database.NewID(), UserID: userID, Message: message}
	switch {
	case preferences.isEnabled(message.Category):
		notification.NextEmailAt = new(s.Clock.Now())
	case message.Category == CategoryReminder:
		return nil
	default:
		notification.ReadAt = new(s.Clock.Now())
	}
	s.Live.PublishToUser(tx, userID, "notifications")
	return tx.Create(&notification).Error
}

// FormatTime writes a time, in its own location, as both languages read it: "12/01 18:00".
func FormatTime(venueTime time.Time) string {
	return venueTime.Format("02/01 15:04")
}

var portugueseWeekdays = [...]string{"domingos", "segundas", "terças", "quartas", "quintas", "sextas", "sábados"}

// FormatWeeklyTime writes a time that repeats every week: "quartas 19:00" and "Wednesdays 19:00".
func FormatWeeklyTime(weekday time.Weekday, timeOfDay timerange.TimeOfDay) (portuguese, english string) {
	return portugueseWeekdays[weekday] + " " + timeOfDay.String(), weekday.String() + "s " + timeOfDay.String()
}
