package realtime

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"temquadra/server/internal/apperror"
)

const (
	authenticationTimeout  = 5 * time.Second
	pingInterval           = 25 * time.Second
	pongTimeout            = 2*pingInterval + writeTimeout
	writeTimeout           = 10 * time.Second
	sendBufferSize         = 128
	maxMessageBytes        = 2048
	maxVenuesPerConnection = 20
	maxConnectionsPerUser  = 10

	closeCodeUnauthenticated = 4401
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  512,
	WriteBufferSize: 512,
	// The first message authenticates, not a cookie, so another origin gains nothing by connecting.
	CheckOrigin: func(*http.Request) bool { return true },
}

type connection struct {
	socket     *websocket.Conn
	sendBuffer chan serverMessage
	// cancel ends the connection without blocking.
	cancel context.CancelFunc
	// topics is guarded by the hub's mutex.
	topics map[topic]bool
}

// send queues message, and drops a client that reads too slowly to keep its buffer from filling.
func (c *connection) send(message serverMessage) {
	select {
	case c.sendBuffer <- message:
	default:
		c.close()
	}
}

func (c *connection) close() {
	c.cancel()
}

// sendClose tells the client why the connection ends. The connection ends whether or not that arrives.
func (c *connection) sendClose(code int, reason string) {
	_ = c.socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, reason),
		time.Now().Add(writeTimeout))
}

// ServeHTTP upgrades the request to a WebSocket and serves it until either side closes it.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has already answered the request.
	}
	ctx, cancel := context.WithCancel(request.Context())
	defer cancel()
	context.AfterFunc(ctx, func() { _ = socket.Close() })
	socket.SetReadLimit(maxMessageBytes)
	client := &connection{
		socket:     socket,
		sendBuffer: make(chan serverMessage, sendBufferSize),
		cancel:     cancel,
		topics:     map[topic]bool{},
	}

	var firstMessage clientMessage
	_ = socket.SetReadDeadline(time.Now().Add(authenticationTimeout)) // A failure surfaces in the read.
	if err := socket.ReadJSON(&firstMessage); err != nil || firstMessage.Type != typeAuthenticate {
		client.sendClose(websocket.ClosePolicyViolation, "the first message must be authenticate")
		return
	}
	userID, err := h.authenticate(ctx, firstMessage.Token)
	if err != nil {
		client.sendClose(getCloseCode(err), "authentication failed")
		return
	}
	if !h.register(client, getUserTopic(userID)) {
		client.sendClose(websocket.CloseTryAgainLater, "too many connections")
		return
	}
	defer h.unregister(client)

	var writerGroup sync.WaitGroup
	writerGroup.Go(func() { h.writeMessages(ctx, client, firstMessage.Token) })
	h.readMessages(client)
	client.close()
	writerGroup.Wait()
}

func getCloseCode(authenticationError error) int {
	if apperror.HasCode(authenticationError, "unauthenticated") {
		return closeCodeUnauthenticated
	}
	return websocket.CloseTryAgainLater
}

func (h *Hub) readMessages(client *connection) {
	extendDeadline := func(string) error { return client.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	client.socket.SetPongHandler(extendDeadline)

	for extendDeadline("") == nil {
		var message clientMessage
		if err := client.socket.ReadJSON(&message); err != nil {
			return
		}
		switch message.Type {
		case typeSubscribe:
			if !h.subscribe(client, getVenueTopic(message.VenueID)) {
				client.sendClose(websocket.ClosePolicyViolation, "too many subscriptions")
				return
			}
			client.send(serverMessage{Type: typeSubscribed, ID: message.VenueID})
		case typeUnsubscribe:
			h.unsubscribe(client, getVenueTopic(message.VenueID))
		default:
			client.sendClose(websocket.ClosePolicyViolation, "unknown message type")
			return
		}
	}
}

func (h *Hub) writeMessages(ctx context.Context, client *connection, token string) {
	defer client.close()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for {
		select {
		case <-ctx.Done():
			return
		case message := <-client.sendBuffer:
			_ = client.socket.SetWriteDeadline(time.Now().Add(writeTimeout)) // A failure surfaces in the write.
			if client.socket.WriteJSON(message) != nil {
				return
			}
		case <-pingTicker.C:
			if _, err := h.authenticate(ctx, token); err != nil {
				client.sendClose(getCloseCode(err), "authentication failed")
				return
			}
			// The control frame draws a pong. The message is for the app, which cannot see control frames.
			if client.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
				return
			}
			client.send(serverMessage{Type: typePing})
		}
	}
}
