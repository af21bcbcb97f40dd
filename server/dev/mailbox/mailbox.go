// Package mailbox is the local SMTP receiver of development and tests. It keeps mails in memory and forwards none.
package mailbox

import (
	"io"
	"log/slog"
	"mime"
	"mime/multipart"
	"net"
	"net/mail"
	"strconv"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
)

// Message is a received mail.
type Message struct {
	Recipient string      `json:"recipient"`
	Subject   string      `json:"subject"`
	Text      string      `json:"text"`
	Header    mail.Header `json:"header"`
}

// Mailbox receives mail on a loopback port.
type Mailbox struct {
	listener   net.Listener
	logger     *slog.Logger
	isRefusing atomic.Bool
	mutex      sync.Mutex
	messages   []Message
}

// Start listens on an ephemeral loopback port. It logs each mail's subject, which contains the confirmation code.
func Start(logger *slog.Logger) (*Mailbox, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, err
	}
	mailbox := &Mailbox{listener: listener, logger: logger}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox}, nil
	}))
	// Serve returns an error when Close closes the listener.
	go func() { _ = server.Serve(listener) }()
	return mailbox, nil
}

// Close stops listening.
func (m *Mailbox) Close() {
	_ = m.listener.Close()
}

// GetSettings returns the environment variables that reach this mailbox.
func (m *Mailbox) GetSettings() map[string]string {
	address := m.listener.Addr().(*net.TCPAddr)
	return map[string]string{
		"SMTP_HOST":     address.IP.String(),
		"SMTP_PORT":     strconv.Itoa(address.Port),
		"SMTP_SECURITY": "none",
		"SMTP_FROM":     "Ninefold <alerts@ninefold.example>",
	}
}

// SetRefusing makes the mailbox answer every recipient with a temporary failure.
func (m *Mailbox) SetRefusing(isRefusing bool) {
	m.isRefusing.Store(isRefusing)
}

// ListMessages returns the mails for recipient, oldest first.
func (m *Mailbox) ListMessages(recipient string) []Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []Message{}
	for _, message := range m.messages {
		if message.Recipient == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}

type session struct {
	mailbox   *Mailbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.mailbox.isRefusing.Load() {
		return &smtp.SMTPError{Code: 451, Message: "mailbox " + recipient + " is temporarily unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := parseMessage(reader)
	if err != nil {
		return err
	}
	message.Recipient = s.recipient
	s.mailbox.logger.Info("mail received", "recipient", message.Recipient, "subject", message.Subject)
	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	s.mailbox.messages = append(s.mailbox.messages, message)
	return nil
}

// parseMessage reads a multipart mail whose first part is the plain text.
func parseMessage(reader io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return Message{}, err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return Message{}, err
	}
	_, parameters, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	if err != nil {
		return Message{}, err
	}
	part, err := multipart.NewReader(parsed.Body, parameters["boundary"]).NextPart()
	if err != nil {
		return Message{}, err
	}
	text, err := io.ReadAll(part)
	return Message{Subject: subject, Text: string(text), Header: parsed.Header}, err
}
