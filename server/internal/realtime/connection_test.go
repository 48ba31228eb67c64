package realtime

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestClientIsDroppedWhenItsBufferOverflows(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	client := &connection{sendBuffer: make(chan serverMessage, sendBufferSize), cancel: cancel}
	for range sendBufferSize {
		client.send(serverMessage{Type: typeChanged})
	}
	require.NoError(t, ctx.Err())

	client.send(serverMessage{Type: typeChanged})

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}
