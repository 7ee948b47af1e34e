package main

import (
	"context"
	"crypto/tls"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"lodeline/internal/jobs"
	"lodeline/internal/middleware"
)

const (
	readHeaderTimeout = 20 * time.Second
	// readTimeout admits a 500 KB photo on a 16 kbit/s link.
	readTimeout = 5 * time.Minute
	// writeTimeout runs from the request's header, so it includes the upload.
	writeTimeout    = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 64 << 10
)

func runServe(ctx context.Context, in invocation) error {
	if err := parseFlags(&flag.FlagSet{}, in.args, 0); err != nil {
		return err
	}
	settings, err := readServeSettings(in)
	if err != nil {
		return err
	}
	st, err := openStore(ctx, in)
	if err != nil {
		return err
	}
	defer st.Close()
	logger := slog.New(slog.NewJSONHandler(in.stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	s, err := newServices(settings, st, logger)
	if err != nil {
		return err
	}
	return s.serve(ctx)
}

// serve runs the listeners, jobs and live updates until ctx ends or one of them fails.
func (s *services) serve(ctx context.Context) error {
	trustedProxies, err := parseTrustedProxies(s.settings.TrustedProxies)
	if err != nil {
		return err
	}
	tlsConfig, err := loadTLSConfig(s.settings)
	if err != nil {
		return err
	}
	scheduledJobs, err := s.listJobs()
	if err != nil {
		return err
	}
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		s.store.NewPoolCollector())
	handler := middleware.ResolveClientAddress(trustedProxies, middleware.Observe(s.logger, registry, s.newRouter()))

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return s.serveHTTP(ctx, "LISTEN_ADDRESS", s.settings.ListenAddress, tlsConfig, handler)
	})
	if s.settings.MetricsAddress != "" {
		metricsMux := http.NewServeMux()
		metricsMux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
		group.Go(func() error {
			return s.serveHTTP(ctx, "METRICS_ADDRESS", s.settings.MetricsAddress, nil, metricsMux)
		})
	}
	group.Go(func() error {
		return jobs.NewScheduler(s.store, s.logger, registry).Run(ctx, scheduledJobs)
	})
	s.events.Run(ctx)
	return group.Wait()
}

// serveHTTP serves handler on address until ctx ends, then lets the running requests finish.
func (s *services) serveHTTP(ctx context.Context, settingName, address string, tlsConfig *tls.Config, handler http.Handler) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("%s: %w", settingName, err)
	}
	server := &http.Server{
		Handler:           handler,
		TLSConfig:         tlsConfig,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(s.logger.Handler(), slog.LevelError),
	}
	serveErrors := make(chan error, 1)
	go func() {
		if tlsConfig != nil {
			serveErrors <- server.ServeTLS(listener, "", "")
		} else {
			serveErrors <- server.Serve(listener)
		}
	}()
	s.logger.Info("listening", "setting", settingName, "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", address, err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	s.logger.Warn("closing the connections that outlasted the shutdown timeout")
	return server.Close()
}

func loadTLSConfig(settings serveSettings) (*tls.Config, error) {
	if settings.TLSCertFile == "" {
		return nil, nil
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return &tls.Config{Certificates: []tls.Certificate{certificate}}, nil
}
