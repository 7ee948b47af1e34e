// Package middleware holds the HTTP wrappers that the API and the back office share.
package middleware

import (
	"bufio"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"lodeline/internal/auth"
)

// Observe logs each request and records its duration in registry. It names a
// request by its route pattern only: paths, queries, headers and bodies can hold secrets.
func Observe(logger *slog.Logger, registry prometheus.Registerer, next http.Handler) http.Handler {
	durations := promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
		Name: "lodeline_http_request_duration_seconds",
		Help: "Time to serve an HTTP request, by route pattern and status.",
	}, []string{"route", "status"})

	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		recorder := &statusRecorder{ResponseWriter: w, status: http.StatusOK}
		hasReturned := false
		defer func() {
			// net/http recovers and logs a panic, and aborts the response.
			if !hasReturned {
				recorder.status = http.StatusInternalServerError
			}
			duration := time.Since(startedAt)
			durations.WithLabelValues(r.Pattern, strconv.Itoa(recorder.status)).Observe(duration.Seconds())
			logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
				slog.String("route", r.Pattern),
				slog.Int("status", recorder.status),
				slog.Float64("durationMs", float64(duration.Microseconds())/1000),
				slog.String("clientAddress", auth.GetClientAddress(r.Context()).String()))
		}()
		next.ServeHTTP(recorder, r)
		hasReturned = true
	})
}

type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (r *statusRecorder) WriteHeader(status int) {
	r.status = status
	r.ResponseWriter.WriteHeader(status)
}

// Unwrap lets http.ResponseController flush and set deadlines.
func (r *statusRecorder) Unwrap() http.ResponseWriter {
	return r.ResponseWriter
}

// Hijack lets a WebSocket take the connection over.
func (r *statusRecorder) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	r.status = http.StatusSwitchingProtocols
	return http.NewResponseController(r.ResponseWriter).Hijack()
}
