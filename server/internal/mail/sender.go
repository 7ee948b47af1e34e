// Package mail composes the anomaly digest and delivers the outbox over SMTP.
package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"

	"lodeline/internal/model"
)

var defaultPorts = map[string]string{"smtp": "587", "smtps": "465"}

// Sender sends messages through one SMTP server.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender parses smtp://USER:PASSWORD@HOST:PORT?from=ADDRESS. The smtp scheme
// requires STARTTLS, except on loopback or with tls=none; smtps uses implicit TLS.
func NewSender(smtpURL string) (*Sender, error) {
	parsed, err := url.Parse(smtpURL)
	// The error of url.Parse quotes the URL, and with it the password.
	if err != nil || defaultPorts[parsed.Scheme] == "" || parsed.Hostname() == "" {
		return nil, errors.New("expected smtp://USER:PASSWORD@HOST:PORT?from=ADDRESS, or the same with smtps")
	}
	from, err := netmail.ParseAddress(cmp.Or(parsed.Query().Get("from"), "lodeline@"+parsed.Hostname()))
	if err != nil {
		return nil, fmt.Errorf("the from parameter must be an email address: %w", err)
	}
	from.Name = cmp.Or(from.Name, "Lodeline")
	port, err := strconv.Atoi(cmp.Or(parsed.Port(), defaultPorts[parsed.Scheme]))
	if err != nil {
		return nil, fmt.Errorf("parse port: %w", err)
	}
	client, err := gomail.NewClient(parsed.Hostname(), append(getSecurityOptions(parsed), gomail.WithPort(port))...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

// Send delivers mail on a connection of its own.
func (s *Sender) Send(ctx context.Context, mail model.Mail) error {
	message := gomail.NewMsg()
	message.FromMailAddress(s.from)
	if err := message.To(mail.Recipient); err != nil {
		return err
	}
	message.Subject(mail.Subject)
	message.SetBodyString(gomail.TypeTextPlain, mail.Body)
	return s.client.DialAndSendWithContext(ctx, message)
}

func getSecurityOptions(smtpURL *url.URL) []gomail.Option {
	var options []gomail.Option
	authentication := gomail.SMTPAuthAutoDiscover
	if smtpURL.Scheme == "smtps" {
		options = append(options, gomail.WithSSL())
	} else if smtpURL.Query().Get("tls") == "none" || isLoopback(smtpURL.Hostname()) {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authentication = gomail.SMTPAuthPlainNoEnc
	}
	if smtpURL.User != nil {
		password, _ := smtpURL.User.Password()
		options = append(options,
			gomail.WithSMTPAuth(authentication), gomail.WithUsername(smtpURL.User.Username()), gomail.WithPassword(password))
	}
	return options
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
