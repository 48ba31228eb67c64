// Package realtime tells connected apps what to refetch. Changes cross server instances through
// PostgreSQL's LISTEN and NOTIFY; the app's polling covers a message that is lost.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/database"
)

const (
	channelName      = "live_changes"
	publishQueueSize = 4096
	// Each NOTIFY is a commit of its own, so under load one is sent per interval.
	minBatchInterval = 10 * time.Millisecond
)

// topic is an audience: the viewers of a venue, or the devices of a user.
type topic string

func getVenueTopic(venueID uuid.UUID) topic { return topic("venue:" + venueID.String()) }
func getUserTopic(userID uuid.UUID) topic   { return topic("user:" + userID.String()) }

// change is the payload of a NOTIFY.
type change struct {
	Topic   topic         `json:"topic"`
	Message serverMessage `json:"message"`
}

// Publisher sends changes to every server instance.
type Publisher struct {
	db     *gorm.DB
	logger *slog.Logger
	queue  chan change
}

// NewPublisher returns a publisher whose changes are sent while Run runs.
func NewPublisher(db *gorm.DB, logger *slog.Logger) *Publisher {
	return &Publisher{db: db, logger: logger, queue: make(chan change, publishQueueSize)}
}

// PublishToVenue tells the viewers of a venue, after tx commits, to refetch one item of resource,
// which is a tag of openapi.yaml.
func (p *Publisher) PublishToVenue(tx *database.Tx, venueID uuid.UUID, resource string, id uuid.UUID) {
	p.enqueueAfterCommit(tx, change{getVenueTopic(venueID), serverMessage{Type: typeChanged, Resource: resource, ID: id}})
}

// PublishToUser tells the devices of a user, after tx commits, to refetch resource, which is a tag
// of openapi.yaml.
func (p *Publisher) PublishToUser(tx *database.Tx, userID uuid.UUID, resource string) {
	p.enqueueAfterCommit(tx, change{getUserTopic(userID), serverMessage{Type: typeChanged, Resource: resource}})
}

// A NOTIFY inside the transaction would hold a database-wide lock through its commit.
func (p *Publisher) enqueueAfterCommit(tx *database.Tx, newChange change) {
	tx.AfterCommit(func() {
		select {
		case p.queue <- newChange:
		default:
			p.logger.Warn("live change dropped: publish queue is full", "queueSize", publishQueueSize)
		}
	})
}

// Run sends the queued changes, in batches, until ctx ends.
func (p *Publisher) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case firstChange := <-p.queue:
			batch := []change{firstChange}
			for range len(p.queue) {
				batch = append(batch, <-p.queue)
			}
			if err := p.sendBatch(ctx, batch); err != nil && ctx.Err() == nil {
				p.logger.Warn("live changes dropped", "changeCount", len(batch), "error", err)
			}
			time.Sleep(minBatchInterval)
		}
	}
}

func (p *Publisher) sendBatch(ctx context.Context, batch []change) error {
	payloads, err := json.Marshal(batch)
	if err != nil {
		return err
	}
	return p.db.WithContext(ctx).
		Exec("SELECT pg_notify(?, payload) FROM json_array_elements_text(?::json) AS payload", channelName, string(payloads)).
		Error
}
