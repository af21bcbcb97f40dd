// Package mail writes the alert and confirmation mails and sends them over SMTP.
package mail

import (
	"context"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"

	"ninefold/server/internal/alert"
	"ninefold/server/internal/config"
	"ninefold/server/internal/notification"
)

// sendTimeout is below the app's request timeout, because a request waits for its confirmation mail.
const sendTimeout = 10 * time.Second

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Sender implements notification.CodeSender and notification.AlertSender.
type Sender struct {
	host      string
	options   []gomail.Option
	from      string
	publicURL *url.URL
}

// NewSender checks settings and returns a Sender whose unsubscribe links start with publicURL.
func NewSender(settings config.Mail, publicURL string) (*Sender, error) {
	securityOption, ok := securityOptions[settings.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM is %q, expected an email address", settings.From)
	}
	parsedURL, err := url.Parse(publicURL)
	if err != nil {
		return nil, fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	if _, err := gomail.NewClient(settings.Host, options...); err != nil {
		return nil, fmt.Errorf("check SMTP_HOST and SMTP_PORT: %w", err)
	}
	return &Sender{host: settings.Host, options: options, from: settings.From, publicURL: parsedURL}, nil
}

// SendConfirmation mails the code that confirms the recipient's address.
func (s *Sender) SendConfirmation(ctx context.Context, recipient notification.Recipient, code string) error {
	return s.sendMail(ctx, recipient, uuid.New(), getConfirmationContent(recipient.Language, code))
}

// SendAlert mails a fired alert. The Message-ID is the event's id, so a mailbox can discard a repeated attempt.
func (s *Sender) SendAlert(ctx context.Context, recipient notification.Recipient, event alert.Event) error {
	return s.sendMail(ctx, recipient, event.ID, getAlertContent(recipient.Language, event))
}

func (s *Sender) sendMail(ctx context.Context, recipient notification.Recipient, id uuid.UUID, body content) error {
	body.UnsubscribeURL = s.getUnsubscribeURL(recipient)
	message, err := s.buildMessage(recipient.Address, id, body)
	if err != nil {
		return redactAddress(err, recipient.Address)
	}
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if err := client.DialAndSendWithContext(ctx, message); err != nil {
		return redactAddress(err, recipient.Address)
	}
	return nil
}

func (s *Sender) buildMessage(address string, id uuid.UUID, body content) (*gomail.Msg, error) {
	message := gomail.NewMsg()
	if err := message.From(s.from); err != nil {
		return nil, err
	}
	if err := message.To(address); err != nil {
		return nil, err
	}
	message.Subject(body.Subject)
	message.SetMessageIDWithValue(id.String() + "@" + s.publicURL.Hostname())
	message.SetListUnsubscribe(body.UnsubscribeURL)
	message.SetListUnsubscribePost()
	if err := message.SetBodyTextTemplate(textTemplate, body); err != nil {
		return nil, err
	}
	return message, message.AddAlternativeHTMLTemplate(htmlTemplate, body)
}

func (s *Sender) getUnsubscribeURL(recipient notification.Recipient) string {
	link := s.publicURL.JoinPath("unsubscribe")
	link.RawQuery = url.Values{"token": {recipient.UnsubscribeToken}, "language": {string(recipient.Language)}}.Encode()
	return link.String()
}

// redactAddress keeps the recipient's address, which SMTP errors repeat, out of the log.
func redactAddress(err error, address string) error {
	return fmt.Errorf("send mail: %s", strings.ReplaceAll(err.Error(), address, "[recipient]"))
}
