package mail

import (
	"errors"
	"net"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

type transportSecurity int

const (
	securityStartTLS transportSecurity = iota
	securityImplicitTLS
	securityNone
)

type endpoint struct {
	host        string
	port        int
	security    transportSecurity
	credentials *url.Userinfo
}

// parseEndpoint never quotes smtpURL in an error, because it contains a password.
func parseEndpoint(smtpURL string) (endpoint, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") {
		return endpoint{}, errors.New("mail: smtpURL must have the form smtp[s]://user:password@host:port")
	}

	result := endpoint{host: parsed.Hostname(), port: gomail.DefaultPortTLS, credentials: parsed.User}
	switch {
	case parsed.Scheme == "smtps":
		result.security, result.port = securityImplicitTLS, gomail.DefaultPortSSL
	case result.host == "localhost" || net.ParseIP(result.host).IsLoopback():
		result.security = securityNone
	}

	if parsed.Port() != "" {
		port, err := strconv.ParseUint(parsed.Port(), 10, 16)
		if err != nil || port == 0 {
			return endpoint{}, errors.New("mail: the port of smtpURL must be between 1 and 65535")
		}
		result.port = int(port)
	}
	return result, nil
}

func (e endpoint) buildOptions() []gomail.Option {
	// With implicit TLS the dial function encrypts, so go-mail must not attempt STARTTLS. It can
	// discover an authentication mechanism only on a connection that it encrypted itself.
	policy, mechanism := gomail.NoTLS, gomail.SMTPAuthPlain
	if e.security == securityStartTLS {
		policy, mechanism = gomail.TLSMandatory, gomail.SMTPAuthAutoDiscover
	}

	options := []gomail.Option{gomail.WithPort(e.port), gomail.WithTLSPolicy(policy)}
	if e.credentials == nil {
		return options
	}
	password, _ := e.credentials.Password()
	return append(options,
		gomail.WithSMTPAuth(mechanism),
		gomail.WithUsername(e.credentials.Username()),
		gomail.WithPassword(password),
	)
}
