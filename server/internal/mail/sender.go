// Package mail sends plain-text e-mail over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/textproto"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	sendTimeout = 10 * time.Second

	replyAuthenticationRequired = 530
	firstPermanentReply         = 500
	policyStatusPrefix          = "5.7."
)

// ErrRejected marks a permanent refusal of the recipient. A retry cannot succeed.
var ErrRejected = errors.New("recipient address rejected")

// Message is a plain-text e-mail. ReplyTo is optional.
type Message struct {
	To      string
	ReplyTo string
	Subject string
	Text    string
}

// Sender delivers messages to one SMTP server. It is safe for concurrent use.
type Sender struct {
	endpoint endpoint
	from     string
}

// NewSender validates its arguments without connecting. smtpURL is smtps://user:password@host:465
// (implicit TLS) or smtp://user:password@host:587 (mandatory STARTTLS). Only a loopback host is
// reached without TLS.
func NewSender(smtpURL, from string) (*Sender, error) {
	endpoint, err := parseEndpoint(smtpURL)
	if err != nil {
		return nil, err
	}
	if gomail.NewMsg().From(from) != nil {
		return nil, errors.New("mail: from is not a valid address")
	}
	return &Sender{endpoint: endpoint, from: from}, nil
}

// Send delivers message within sendTimeout. Its errors contain no e-mail address.
func (s *Sender) Send(ctx context.Context, message Message) error {
	encoded, err := s.encodeMessage(message)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	options := append(s.endpoint.buildOptions(), gomail.WithDialContextFunc(s.newDialFunc(ctx)))
	client, err := gomail.NewClient(s.endpoint.host, options...)
	if err != nil {
		return fmt.Errorf("mail: create SMTP client: %w", err)
	}

	err = client.DialAndSendWithContext(ctx, encoded)
	// A failed RSET or QUIT after delivery is not a failure: a retry would send a duplicate.
	if err == nil || encoded.IsDelivered() {
		return nil
	}
	if ctx.Err() != nil {
		return fmt.Errorf("mail: send: %w", ctx.Err())
	}
	return redactError(err)
}

func (s *Sender) encodeMessage(message Message) (*gomail.Msg, error) {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if encoded.From(s.from) != nil {
		return nil, errors.New("mail: from is not a valid address")
	}
	if encoded.To(message.To) != nil {
		return nil, fmt.Errorf("mail: message.To is not a valid address: %w", ErrRejected)
	}
	if message.ReplyTo != "" && encoded.ReplyTo(message.ReplyTo) != nil {
		return nil, errors.New("mail: message.ReplyTo is not a valid address")
	}
	encoded.Subject(strings.Join(strings.Fields(message.Subject), " "))
	encoded.SetBodyString(gomail.TypeTextPlain, message.Text)
	return encoded, nil
}

// newDialFunc closes the connection when sendCtx ends. go-mail applies its context to the dial
// only, and leaves the connection open when the handshake fails.
func (s *Sender) newDialFunc(sendCtx context.Context) gomail.DialContextFunc {
	dial := (&net.Dialer{}).DialContext
	if s.endpoint.security == securityImplicitTLS {
		dial = (&tls.Dialer{}).DialContext
	}
	return func(ctx context.Context, network, address string) (net.Conn, error) {
		connection, err := dial(ctx, network, address)
		if err != nil {
			return nil, err
		}
		context.AfterFunc(sendCtx, func() { _ = connection.Close() })
		return connection, nil
	}
}

// redactError drops the text of SMTP replies, which quotes addresses, and keeps their codes.
func redactError(err error) error {
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		if isRecipientRejection(sendError) {
			return fmt.Errorf("mail: SMTP reply %d: %w", sendError.ErrorCode(), ErrRejected)
		}
		return fmt.Errorf("mail: %s: SMTP reply %d", sendError.Reason, sendError.ErrorCode())
	}
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		return fmt.Errorf("mail: handshake: SMTP reply %d", reply.Code)
	}
	return fmt.Errorf("mail: %w", err)
}

// isRecipientRejection excludes authentication and relay policy replies. Servers also send those in
// response to RCPT TO, but they concern the sender's configuration.
func isRecipientRejection(err *gomail.SendError) bool {
	return err.Reason == gomail.ErrSMTPRcptTo &&
		err.ErrorCode() >= firstPermanentReply &&
		err.ErrorCode() != replyAuthenticationRequired &&
		!strings.HasPrefix(err.EnhancedStatusCode(), policyStatusPrefix)
}
