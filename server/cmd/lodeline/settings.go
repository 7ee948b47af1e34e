package main

import (
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"

	"lodeline/internal/store"
)

const keyByteCount = 32

// databaseSettings is the environment of every command.
type databaseSettings struct {
	DatabaseDSN string `env:"DATABASE_DSN,notEmpty"`
}

// serveSettings is the environment of the serve command. No secret has a default.
type serveSettings struct {
	ListenAddress      string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress     string     `env:"METRICS_ADDRESS"`
	TokenSigningKey    string     `env:"TOKEN_SIGNING_KEY,notEmpty"`
	PhotoEncryptionKey string     `env:"PHOTO_ENCRYPTION_KEY,notEmpty"`
	PhotoDirectory     string     `env:"PHOTO_DIRECTORY,notEmpty"`
	PublicURL          string     `env:"PUBLIC_URL"`
	TLSCertFile        string     `env:"TLS_CERT_FILE"`
	TLSKeyFile         string     `env:"TLS_KEY_FILE"`
	SMTPURL            string     `env:"SMTP_URL"`
	TrustedProxies     []string   `env:"TRUSTED_PROXIES"`
	LogLevel           slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

func readSettings[T any](in invocation) (T, error) {
	return env.ParseAsWithOptions[T](env.Options{Environment: in.environment})
}

func readServeSettings(in invocation) (serveSettings, error) {
	settings, err := readSettings[serveSettings](in)
	if err != nil {
		return settings, err
	}
	if (settings.TLSCertFile == "") != (settings.TLSKeyFile == "") {
		return settings, errors.New("set both TLS_CERT_FILE and TLS_KEY_FILE, or neither")
	}
	if settings.PublicURL != "" && !isHTTPURL(settings.PublicURL) {
		return settings, errors.New("PUBLIC_URL must be a URL such as https://lodeline.example.com")
	}
	settings.PublicURL = strings.TrimSuffix(settings.PublicURL, "/")
	return settings, nil
}

func isHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "https" || parsed.Scheme == "http")
}

func decodeKey(name, encoded string) ([]byte, error) {
	key, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil || len(key) != keyByteCount {
		return nil, fmt.Errorf(`%s must be %d bytes in base64, as "openssl rand -base64 %[2]d" prints`, name, keyByteCount)
	}
	return key, nil
}

// parseTrustedProxies accepts networks in CIDR notation and single addresses.
func parseTrustedProxies(entries []string) ([]netip.Prefix, error) {
	prefixes := make([]netip.Prefix, len(entries))
	for index, entry := range entries {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			prefixes[index] = netip.PrefixFrom(address, address.BitLen())
		} else if prefixes[index], err = netip.ParsePrefix(entry); err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES: %q is not an IP address or a CIDR network", entry)
		}
	}
	return prefixes, nil
}

// openStore connects to the database of DATABASE_DSN and checks that it is migrated.
func openStore(ctx context.Context, in invocation) (*store.Store, error) {
	settings, err := readSettings[databaseSettings](in)
	if err != nil {
		return nil, err
	}
	st, err := store.Open(ctx, settings.DatabaseDSN)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_DSN: %w", err)
	}
	if err := st.CheckSchema(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("DATABASE_DSN: %w", err), st.Close())
	}
	return st, nil
}
