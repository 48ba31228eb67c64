// Package fakemail is a loopback SMTP server that keeps what it receives in memory.
package fakemail

import (
	"fmt"
	"net"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
)

const (
	// MaxMessageCount bounds the mailbox. The oldest message is dropped first.
	MaxMessageCount = 5000
	// RejectedDomain is the domain whose recipients are refused permanently.
	RejectedDomain = "rejected.invalid"

	maxMessageBytes = 1 << 20
)

// Message is a received e-mail, decoded.
type Message struct {
	To      string `json:"to"`
	ReplyTo string `json:"replyTo,omitempty"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Server is a running fake.
type Server struct {
	smtpServer *smtp.Server
	listener   net.Listener
	isDown     atomic.Bool

	mutex    sync.Mutex
	messages []Message
}

// Start listens on a free loopback port.
func Start() (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("fakemail: %w", err)
	}
	server := &Server{listener: listener}
	server.smtpServer = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	server.smtpServer.Domain = "localhost"
	server.smtpServer.MaxMessageBytes = maxMessageBytes
	server.smtpServer.EnableSMTPUTF8 = true
	go func() { _ = server.smtpServer.Serve(listener) }()
	return server, nil
}

// URL returns the smtpURL for mail.NewSender.
func (s *Server) URL() string {
	return "smtp://" + s.listener.Addr().String()
}

// ListMessages returns the messages sent to an address, newest first. An empty to lists all.
func (s *Server) ListMessages(to string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	matches := []Message{}
	for _, message := range slices.Backward(s.messages) {
		if to == "" || strings.EqualFold(message.To, to) {
			matches = append(matches, message)
		}
	}
	return matches
}

// SetDown makes every delivery fail with a temporary error.
func (s *Server) SetDown(isDown bool) {
	s.isDown.Store(isDown)
}

// Close stops the server.
func (s *Server) Close() {
	_ = s.smtpServer.Close()
	// smtpServer closes the listener only if Serve has already registered it.
	_ = s.listener.Close()
}

func (s *Server) addMessage(message Message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, message)
	if len(s.messages) > MaxMessageCount {
		s.messages = s.messages[1:]
	}
}
