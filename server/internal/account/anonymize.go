package account

import (
	"temquadra/server/internal/database"
)

// Anonymize erases a locked user's details and credentials. The row stays, because bookings and
// payments refer to it, and its e-mail address becomes free for a new account.
func Anonymize(tx *database.Tx, user User) error {
	// Deleting the codes waits for a sign-in in progress, whose session is then deleted too.
	if err := tx.Delete(&emailCode{}, "email = ?", user.Email).Error; err != nil {
		return err
	}
	if err := tx.Delete(&Session{}, "user_id = ?", user.ID).Error; err != nil {
		return err
	}
	return tx.Model(&User{ID: user.ID}).Updates(map[string]any{
		"email": user.ID.String() + "@deleted.invalid", "name": "", "phone": "", "cpf": "", "deleted_at": tx.NowFunc(),
	}).Error
}
