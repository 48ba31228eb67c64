package realtime

import "github.com/google/uuid"

// The message types of LiveClientMessage and LiveServerMessage in openapi.yaml.
const (
	typeAuthenticate = "authenticate"
	typeSubscribe    = "subscribe"
	typeUnsubscribe  = "unsubscribe"

	typeReady      = "ready"
	typeSubscribed = "subscribed"
	typeChanged    = "changed"
	typePing       = "ping"
)

type clientMessage struct {
	Type    string    `json:"type"`
	Token   string    `json:"token"`
	VenueID uuid.UUID `json:"venueId"`
}

type serverMessage struct {
	Type     string    `json:"type"`
	Resource string    `json:"resource,omitempty"`
	ID       uuid.UUID `json:"id,omitzero"`
}
