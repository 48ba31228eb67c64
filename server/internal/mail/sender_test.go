package mail_test

import (
	"context"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/fakemail"
	"temquadra/server/internal/mail"
)

const (
	fromAddress = "Temquadra <no-reply@example.com>"
	toAddress   = "ana@example.com"
)

func startSender(t *testing.T) (*mail.Sender, *fakemail.Server) {
	t.Helper()
	server, err := fakemail.Start()
	require.NoError(t, err)
	t.Cleanup(server.Close)
	sender, err := mail.NewSender(server.URL(), fromAddress)
	require.NoError(t, err)
	return sender, server
}

func TestSendDeliversNonASCIITextUnchanged(t *testing.T) {
	sender, server := startSender(t)
	message := mail.Message{
		To:      toAddress,
		ReplyTo: "arena@example.com",
		Subject: "Sua reserva na Arena São João está confirmada para terça-feira, 2 de março, às 18h",
		Text:    "Olá, Ana!\n.\nCódigo = 123456",
	}

	require.NoError(t, sender.Send(t.Context(), message))

	expected := fakemail.Message{To: toAddress, ReplyTo: message.ReplyTo, Subject: message.Subject, Text: message.Text}
	assert.Equal(t, []fakemail.Message{expected}, server.ListMessages(""))
}

func TestSendKeepsLineBreaksOutOfTheHeaders(t *testing.T) {
	sender, server := startSender(t)

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: toAddress, Subject: "Oi\r\nReply-To: x@example.com"}))

	assert.Equal(t, []fakemail.Message{{To: toAddress, Subject: "Oi Reply-To: x@example.com"}}, server.ListMessages(""))
}

func TestSendReportsARejectedRecipientWithoutItsAddress(t *testing.T) {
	sender, _ := startSender(t)
	for _, to := range []string{"carolina@" + fakemail.RejectedDomain, "carolina at example"} {
		err := sender.Send(t.Context(), mail.Message{To: to})

		require.ErrorIs(t, err, mail.ErrRejected)
		assert.NotContains(t, err.Error(), "carolina")
	}
}

func TestSendReportsAnOutageAsRetryable(t *testing.T) {
	sender, server := startSender(t)
	server.SetDown(true)

	err := sender.Send(t.Context(), mail.Message{To: toAddress})

	require.ErrorContains(t, err, "451")
	assert.NotErrorIs(t, err, mail.ErrRejected)
	assert.NotContains(t, err.Error(), "@")
}

func TestSendStopsWaitingForASilentServerWhenTheContextEnds(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	ctx, cancel := context.WithCancel(t.Context())
	go func() {
		if connection, err := listener.Accept(); err == nil {
			context.AfterFunc(t.Context(), func() { _ = connection.Close() })
		}
		cancel()
	}()
	sender, err := mail.NewSender("smtp://"+listener.Addr().String(), fromAddress)
	require.NoError(t, err)

	assert.ErrorIs(t, sender.Send(ctx, mail.Message{To: toAddress}), context.Canceled)
}

func TestNewSenderRejectsAMalformedURLWithoutQuotingIt(t *testing.T) {
	for _, smtpURL := range []string{
		"", "https://user:secret@example.com", "smtp://user:secret@", "smtp://user:secret@example.com:99999", "smtp://u:secret%@h",
	} {
		_, err := mail.NewSender(smtpURL, fromAddress)

		require.Error(t, err, smtpURL)
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestNewSenderRejectsAMalformedFromAddress(t *testing.T) {
	_, err := mail.NewSender("smtp://127.0.0.1", "Temquadra")

	assert.ErrorContains(t, err, "from")
}
