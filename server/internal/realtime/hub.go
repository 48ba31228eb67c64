package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"temquadra/server/internal/database"
)

const listenRetryDelay = time.Second

// Authenticator returns the user of a session token.
type Authenticator func(ctx context.Context, token string) (userID uuid.UUID, err error)

// Hub delivers published changes to the WebSocket connections of this instance.
type Hub struct {
	databaseURL  string
	authenticate Authenticator
	logger       *slog.Logger

	mutex              sync.RWMutex
	connections        map[*connection]bool
	connectionsByTopic map[topic]map[*connection]bool
	isListening        bool
}

// NewHub returns a hub that delivers changes while Run runs.
func NewHub(databaseURL string, authenticate Authenticator, logger *slog.Logger) *Hub {
	return &Hub{
		databaseURL:        databaseURL,
		authenticate:       authenticate,
		logger:             logger,
		connections:        map[*connection]bool{},
		connectionsByTopic: map[topic]map[*connection]bool{},
	}
}

// Run listens for changes, reconnecting after a failure, until ctx ends. It then closes every connection.
func (h *Hub) Run(ctx context.Context) {
	listener := pgxlisten.Listener{
		Connect:        h.connectToDatabase,
		ReconnectDelay: listenRetryDelay,
		LogError:       h.handleListenError,
	}
	listener.Handle(channelName, h)
	_ = listener.Listen(ctx) // It returns only the error of ctx.

	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for client := range h.connections {
		client.close()
	}
}

func (h *Hub) connectToDatabase(ctx context.Context) (*pgx.Conn, error) {
	connectionConfig, err := database.ParseURL(h.databaseURL)
	if err != nil {
		return nil, err
	}
	return pgx.ConnectConfig(ctx, connectionConfig)
}

func (h *Hub) handleListenError(ctx context.Context, err error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = false
	if !errors.Is(ctx.Err(), context.Canceled) {
		h.logger.Warn("listening for live changes failed", "error", err)
	}
}

// HandleBacklog implements pgxlisten.BacklogHandler. Changes published while the hub was not
// listening are lost, so every client is told to refetch.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
	for client := range h.connections {
		client.send(serverMessage{Type: typeReady})
	}
	return nil
}

// HandleNotification implements pgxlisten.Handler.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var receivedChange change
	if err := json.Unmarshal([]byte(notification.Payload), &receivedChange); err != nil {
		return err
	}
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for client := range h.connectionsByTopic[receivedChange.Topic] {
		client.send(receivedChange.Message)
	}
	return nil
}

// register adds an authenticated connection, unless its user has too many. The client is told that
// it is ready only once the hub is listening.
func (h *Hub) register(client *connection, userTopic topic) (isRegistered bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.connectionsByTopic[userTopic]) >= maxConnectionsPerUser {
		return false
	}
	h.connections[client] = true
	h.addToTopic(client, userTopic)
	if h.isListening {
		client.send(serverMessage{Type: typeReady})
	}
	return true
}

func (h *Hub) unregister(client *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.connections, client)
	for subscribedTopic := range client.topics {
		h.removeFromTopic(client, subscribedTopic)
	}
}

// subscribe adds a venue to a connection, unless it has too many.
func (h *Hub) subscribe(client *connection, venueTopic topic) (isSubscribed bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	venueCount := len(client.topics) - 1
	if venueCount >= maxVenuesPerConnection && !client.topics[venueTopic] {
		return false
	}
	h.addToTopic(client, venueTopic)
	return true
}

func (h *Hub) unsubscribe(client *connection, venueTopic topic) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeFromTopic(client, venueTopic)
}

func (h *Hub) addToTopic(client *connection, newTopic topic) {
	if h.connectionsByTopic[newTopic] == nil {
		h.connectionsByTopic[newTopic] = map[*connection]bool{}
	}
	h.connectionsByTopic[newTopic][client] = true
	client.topics[newTopic] = true
}

func (h *Hub) removeFromTopic(client *connection, oldTopic topic) {
	delete(client.topics, oldTopic)
	delete(h.connectionsByTopic[oldTopic], client)
	if len(h.connectionsByTopic[oldTopic]) == 0 {
		delete(h.connectionsByTopic, oldTopic)
	}
}
