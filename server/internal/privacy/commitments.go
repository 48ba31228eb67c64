package privacy

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const maxListedCommitmentCount = "20"

// Each query returns kind, subject_kind, subject_id, player_id, venue_id and starts_at. A null
// player_id binds only the venue's owner.
var commitmentQueries = []string{
	`SELECT 'booking', 'booking', id, player_id, venue_id, starts_at
	FROM bookings WHERE status IN ('held', 'confirmed') AND ends_at > @now`,

	`SELECT kind, kind, id, player_id, venue_id, NULL FROM subscriptions WHERE status IN ('held', 'active')`,

	// A student may give up the rest of a cancelled enrolment, but the venue still owes it.
	`SELECT kind, kind, id, NULL, venue_id, NULL
	FROM subscriptions WHERE kind = 'enrollment' AND status = 'cancelling' AND paid_until > @now`,

	`SELECT 'trial', 'enrollment', enrollments.id, player_id, venue_id, starts_at
	FROM enrollments JOIN classes ON classes.id = class_id WHERE kind = 'trial' AND trial_end_cause IS NULL AND starts_at > @now`,

	`SELECT 'refund', subject_kind, payments.subject_id, player_id, payments.venue_id, NULL
	FROM refunds JOIN payments ON payments.id = payment_id WHERE next_attempt_at IS NOT NULL`,

	`SELECT kind, kind, source_id, NULL, venue_id, starts_at
	FROM court_reservations JOIN courts ON courts.id = court_id WHERE kind = 'customer' AND ends_at > @now`,

	`SELECT kind, kind, source_id, NULL, venue_id, NULL
	FROM weekly_reservations JOIN courts ON courts.id = court_id JOIN venues ON venues.id = venue_id
	WHERE kind = 'customer' AND (last_date IS NULL OR last_date >= date(timezone(time_zone, @now)))`,
}

// The array, unlike IN, lets PostgreSQL push the filter into each query of the union.
var listCommitmentsQuery = `
	SELECT commitments.kind, subject_kind, subject_id, class_id, commitments.starts_at, venue_id, venues.name AS venue_name, time_zone,
		owner_id = @user AS is_owner_side, count(*) OVER () AS total_count
	FROM (` + strings.Join(commitmentQueries, " UNION ") + `) AS commitments (kind, subject_kind, subject_id, player_id, venue_id, starts_at)
	JOIN venues ON venues.id = venue_id LEFT JOIN enrollments ON enrollments.id = subject_id
	WHERE commitments.player_id = @user OR venue_id = ANY (ARRAY` + ownedVenueIDs + `)
	ORDER BY commitments.starts_at NULLS FIRST, subject_id LIMIT ` + maxListedCommitmentCount

// Commitment is something that prevents the deletion of an account.
type Commitment struct {
	Kind string
	// SubjectKind and SubjectID name what the user can open: for a refund, what was bought.
	SubjectKind string
	SubjectID   uuid.UUID
	// ClassID is set when the subject is an enrolment.
	ClassID  uuid.UUID
	StartsAt *time.Time

	VenueID     uuid.UUID
	VenueName   string
	TimeZone    string
	IsOwnerSide bool
}

// GetLink returns the path of the subject's deep link. It is empty for a customer's booking, which
// is managed in the venue's schedule.
func (c Commitment) GetLink() string {
	switch {
	case c.SubjectKind == "customer":
		return ""
	case !c.IsOwnerSide:
		return c.SubjectKind + "s/" + c.SubjectID.String()
	case c.SubjectKind == "enrollment":
		return "owner/classes/" + c.ClassID.String()
	default:
		return "owner/" + c.SubjectKind + "s/" + c.SubjectID.String()
	}
}

// Commitments holds the first maxListedCommitmentCount commitments of TotalCount.
type Commitments struct {
	Items      []Commitment
	TotalCount int
}

// ListCommitments returns what prevents the deletion of a user's account.
func (s *Service) ListCommitments(ctx context.Context, userID uuid.UUID) (Commitments, error) {
	return s.findCommitments(s.DB.WithContext(ctx), userID)
}

func (s *Service) findCommitments(db *gorm.DB, userID uuid.UUID) (commitments Commitments, err error) {
	var rows []struct {
		Commitment
		TotalCount int
	}
	err = db.Raw(listCommitmentsQuery, s.newArguments(userID)...).Scan(&rows).Error
	for _, row := range rows {
		commitments.Items = append(commitments.Items, row.Commitment)
		commitments.TotalCount = row.TotalCount
	}
	return commitments, err
}
