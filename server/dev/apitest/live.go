package apitest

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"temquadra/server/internal/httpapi/openapi"
)

const liveMessageTimeout = 30 * time.Second

// LiveConnection is a WebSocket to GET /live.
type LiveConnection struct {
	Socket *websocket.Conn
	env    *Environment
}

// DialLive opens a WebSocket and sends the client's token.
func (c Client) DialLive() LiveConnection {
	c.env.T.Helper()
	socket, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.env.URL, "http", "ws", 1)+"/live", nil)
	require.NoError(c.env.T, err)
	require.NoError(c.env.T, response.Body.Close())
	c.env.T.Cleanup(func() { _ = socket.Close() })
	require.NoError(c.env.T, socket.SetReadDeadline(time.Now().Add(liveMessageTimeout)))
	require.NoError(c.env.T, socket.WriteJSON(Object{"type": "authenticate", "token": c.Token}))
	return LiveConnection{Socket: socket, env: c.env}
}

// ConnectLive returns an authenticated WebSocket that is subscribed to venueIDs.
func (c Client) ConnectLive(venueIDs ...uuid.UUID) LiveConnection {
	c.env.T.Helper()
	connection := c.DialLive()
	connection.WaitForType("ready")
	for _, venueID := range venueIDs {
		require.NoError(c.env.T, connection.Socket.WriteJSON(Object{"type": "subscribe", "venueId": venueID}))
		connection.WaitForType("subscribed")
	}
	return connection
}

// WaitForType skips messages until one has messageType, and returns it.
func (l LiveConnection) WaitForType(messageType openapi.LiveServerMessageType) (message openapi.LiveServerMessage) {
	l.env.T.Helper()
	for message.Type != messageType {
		message = openapi.LiveServerMessage{}
		require.NoError(l.env.T, l.Socket.SetReadDeadline(time.Now().Add(liveMessageTimeout)))
		require.NoError(l.env.T, l.Socket.ReadJSON(&message))
	}
	return message
}

// WaitForChange skips messages until resource changes, and returns that message.
func (l LiveConnection) WaitForChange(resource string) openapi.LiveServerMessage {
	l.env.T.Helper()
	for {
		if message := l.WaitForType("changed"); *message.Resource == resource {
			return message
		}
	}
}
