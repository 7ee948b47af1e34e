package middleware_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"

	"github.com/prometheus/client_golang/prometheus"

	"lodeline/internal/auth"
	"lodeline/internal/middleware"
)

func TestResolveClientAddress(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for name, test := range map[string]struct{ remoteAddress, forwardedFor, expected string }{
		"ignores the header of an untrusted peer":  {"192.0.2.1:5000", "198.51.100.7", "192.0.2.1"},
		"follows a trusted proxy":                  {"10.0.0.1:5000", "198.51.100.7", "198.51.100.7"},
		"follows a chain of trusted proxies":       {"10.0.0.1:5000", "198.51.100.7, 10.0.0.2", "198.51.100.7"},
		"ignores hops that the client wrote":       {"10.0.0.1:5000", "203.0.113.9, 198.51.100.7", "198.51.100.7"},
		"keeps the proxy when the header is empty": {"10.0.0.1:5000", "", "10.0.0.1"},
	} {
		t.Run(name, func(t *testing.T) {
			var actual netip.Addr
			handler := middleware.ResolveClientAddress(trustedProxies, http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
				actual = auth.GetClientAddress(r.Context())
			}))
			request := httptest.NewRequest(http.MethodGet, "/", nil)
			request.RemoteAddr = test.remoteAddress
			request.Header.Set("X-Forwarded-For", test.forwardedFor)

			handler.ServeHTTP(httptest.NewRecorder(), request)

			if actual.String() != test.expected {
				t.Errorf("client address = %s, expected %s", actual, test.expected)
			}
		})
	}
}

func TestObserveLogsTheRoutePatternInsteadOfTheURL(t *testing.T) {
	var log bytes.Buffer
	mux := http.NewServeMux()
	mux.HandleFunc("GET /links/{token}", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusGone) })
	handler := middleware.Observe(slog.New(slog.NewJSONHandler(&log, nil)), prometheus.NewRegistry(), mux)

	handler.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, "/links/secret?key=secret", nil))

	if !strings.Contains(log.String(), `"route":"GET /links/{token}","status":410`) || strings.Contains(log.String(), "secret") {
		t.Errorf("log = %s, expected the pattern and status without the URL", log.String())
	}
}
