package seed

import (
	"fmt"
	"hash/crc32"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/account"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
)

const (
	testPlayerEmail = "jogador@temquadra.test"
	testOwnerEmail  = "dono@temquadra.test"
)

// TestLogin is a seeded account that the dev panel offers.
type TestLogin struct {
	Email string   `json:"email"`
	Roles []string `json:"roles"`
}

// TestLogins lists the accounts that the dev panel offers.
var TestLogins = []TestLogin{
	{Email: testPlayerEmail, Roles: []string{"player"}},
	{Email: testOwnerEmail, Roles: []string{"player", "owner"}},
}

var playerNames = []string{
	"Bruno Lima", "Carla Dias", "Rafa Nunes", "Léo Prado", "Júlia Martins", "Pedro Henrique Alves",
	"Camila Rocha", "Thiago Ferreira", "Larissa Gomes", "Diego Barbosa", "Fernanda Castro", "Marcos Vinícius Reis",
}

// FindOrCreatePlayer returns the account of typedEmail, and gives a new one a complete profile.
func FindOrCreatePlayer(db *gorm.DB, typedEmail string) (account.User, error) {
	return findOrCreateNamedUser(db, typedEmail, "Alex Ribeiro")
}

func findOrCreateNamedUser(db *gorm.DB, typedEmail, name string) (account.User, error) {
	email, err := account.NormalizeEmail(typedEmail)
	if err != nil {
		return account.User{}, err
	}
	user, err := account.FindOrCreateUser(db, email, account.Portuguese)
	if err != nil || user.IsProfileComplete() {
		return user, err
	}
	digits := fmt.Sprintf("%08d", crc32.ChecksumIEEE([]byte(email))%100_000_000)
	err = db.Model(&user).Updates(account.User{Name: name, Phone: "119" + digits, CPF: brazil.CompleteCPF("3" + digits)}).Error
	return user, err
}

// MakeOwner gives a user the owner role and a verified payout account.
func MakeOwner(db *gorm.DB, partner *fakepartner.Server, userID uuid.UUID, legalName string) error {
	if err := db.Model(&account.User{ID: userID}).Update("is_owner", true).Error; err != nil {
		return err
	}
	return db.Create(&payout.Account{
		ID: database.NewID(), OwnerID: userID, RecipientRef: partner.AddRecipient(legalName), Status: payment.RecipientVerified,
	}).Error
}

func (s *seeder) createPlayers() (err error) {
	if s.testPlayer, err = findOrCreateNamedUser(s.tx.DB, testPlayerEmail, "Ana Souza"); err != nil {
		return err
	}
	for index, name := range playerNames {
		player, err := findOrCreateNamedUser(s.tx.DB, fmt.Sprintf("jogador%d@temquadra.test", index+2), name)
		if err != nil {
			return err
		}
		s.players = append(s.players, player)
	}
	return nil
}

func (s *seeder) createOwner(venueIndex int, venueName string) (account.User, error) {
	email := testOwnerEmail
	if venueIndex > 0 {
		email = fmt.Sprintf("dono%d@temquadra.test", venueIndex+1)
	}
	owner, err := findOrCreateNamedUser(s.tx.DB, email, "Roberto Almeida")
	if err != nil {
		return account.User{}, err
	}
	return owner, MakeOwner(s.tx.DB, s.partner, owner.ID, venueName)
}
