// Package account has users, e-mail sign-in and sessions.
package account

import (
	"context"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/mail"
)

const (
	minNameLength = 2
	// The payment partner accepts no longer name or e-mail address.
	maxNameLength  = 64
	maxEmailLength = 64
)

// Language is the language of the messages that a user receives.
type Language string

// The supported languages.
const (
	Portuguese Language = "pt"
	English    Language = "en"
)

// User is an account. Everyone is a player; creating a venue also makes the user an owner.
type User struct {
	ID        uuid.UUID
	Email     string
	Name      string
	Phone     string
	CPF       string `gorm:"column:cpf"`
	Language  Language
	IsOwner   bool
	CreatedAt time.Time
	// DeletedAt is set on an anonymised account, whose Name, Phone and CPF are empty.
	DeletedAt *time.Time
}

// IsProfileComplete reports whether the user has the details that a payment needs.
func (u User) IsProfileComplete() bool {
	return u.CPF != ""
}

// Service manages accounts and their sessions.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Mail          *mail.Sender
	SessionSecret []byte

	sessions sessionBatcher
}

// GetUser returns a user by ID.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return FindUser(s.DB.WithContext(ctx), userID)
}

// FindUser returns a user by ID. Pass tx.LockRows() to serialise the user's transactions.
func FindUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	err := db.Take(&user, "id = ?", userID).Error
	return user, database.TranslateNotFound(err, "user")
}

// FindOrCreateUser returns the account of a normalised e-mail address whose ownership is proven.
func FindOrCreateUser(db *gorm.DB, email string, language Language) (User, error) {
	newUser := User{ID: database.NewID(), Email: email, Language: language}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&newUser).Error; err != nil {
		return User{}, err
	}
	var user User
	err := db.Take(&user, "email = ?", email).Error
	return user, err
}

// NormalizeName returns a name in NFC with single spaces.
func NormalizeName(typedName string) (string, error) {
	name := strings.Join(strings.Fields(norm.NFC.String(typedName)), " ")
	nameLength := utf8.RuneCountInString(name)
	if nameLength < minNameLength || nameLength > maxNameLength ||
		!strings.ContainsFunc(name, unicode.IsLetter) || strings.ContainsFunc(name, unicode.IsControl) {
		return "", apperror.NewInvalidField("name", "invalid_name",
			"name must have %d to %d printable characters, including a letter", minNameLength, maxNameLength)
	}
	return name, nil
}

// Profile is a user's details as typed.
type Profile struct {
	Name  string
	Phone string
	CPF   string
}

// UpdateProfile validates, normalises and stores a user's details.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, profile Profile) (User, error) {
	name, err := NormalizeName(profile.Name)
	if err != nil {
		return User{}, err
	}
	phone, isValidPhone := brazil.ParseMobilePhone(profile.Phone)
	if !isValidPhone {
		return User{}, apperror.NewInvalidField("phone", "invalid_phone",
			"phone must be a Brazilian mobile number with its area code")
	}
	cpf, isValidCPF := brazil.ParseCPF(profile.CPF)
	if !isValidCPF {
		return User{}, apperror.NewInvalidField("cpf", "invalid_cpf", "cpf must be 11 digits with valid check digits")
	}

	user := User{ID: userID}
	// The condition keeps a request that races the deletion from restoring the details.
	err = s.DB.WithContext(ctx).Model(&user).Clauses(clause.Returning{}).Where("deleted_at IS NULL").
		Updates(User{Name: name, Phone: phone, CPF: cpf}).Error
	return user, err
}

// UpdateLanguage sets the language of a user's notifications.
func (s *Service) UpdateLanguage(ctx context.Context, userID uuid.UUID, language Language) error {
	return s.DB.WithContext(ctx).Model(&User{ID: userID}).Update("language", language).Error
}
