package fakemail

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestListMessagesFiltersByAddressNewestFirst(t *testing.T) {
	var server Server
	first, last := Message{To: "ana@example.com", Subject: "1"}, Message{To: "ana@example.com", Subject: "2"}
	server.addMessage(first)
	server.addMessage(Message{To: "bia@example.com"})
	server.addMessage(last)

	assert.Equal(t, []Message{last, first}, server.ListMessages("Ana@example.com"))
}

func TestMailboxDropsTheOldestMessageAtItsLimit(t *testing.T) {
	var server Server
	for index := range MaxMessageCount + 1 {
		server.addMessage(Message{Subject: strconv.Itoa(index)})
	}

	messages := server.ListMessages("")

	require.Len(t, messages, MaxMessageCount)
	assert.Equal(t, "1", messages[MaxMessageCount-1].Subject)
}
