package subscription

import (
	"github.com/google/uuid"

	"temquadra/server/internal/database"
	"temquadra/server/internal/venue"
)

// LockCurrentCourt locks the court of row rowID of table, whose court_id may change while tx waits.
// resource names the row in the not_found error.
func LockCurrentCourt(tx *database.Tx, table, resource string, rowID uuid.UUID) error {
	findCourtID := func() (uuid.UUID, error) {
		var found struct{ CourtID uuid.UUID }
		err := tx.Table(table).Select("court_id").Take(&found, "id = ?", rowID).Error
		return found.CourtID, database.TranslateNotFound(err, resource)
	}
	courtID, err := findCourtID()
	if err != nil {
		return err
	}
	if err := tx.Exec("SAVEPOINT court_lock").Error; err != nil {
		return err
	}
	for {
		lockedCourt, err := venue.LockCourt(tx, courtID)
		if err != nil {
			return err
		}
		if courtID, err = findCourtID(); err != nil || courtID == lockedCourt.ID {
			return err
		}
		// The rollback releases the previous court. Holding two courts without their venue's lock
		// would deadlock with a move in the opposite direction.
		if err := tx.Exec("ROLLBACK TO SAVEPOINT court_lock").Error; err != nil {
			return err
		}
	}
}
