// Package store holds all SQL, one file per aggregate. Every statement runs
// unchanged on MySQL 8.4 and MariaDB 10.11.
package store

import (
	"context"
	"database/sql"
	"fmt"
	"log"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
)

const (
	dialTimeout           = 5 * time.Second
	ioTimeout             = 5 * time.Minute
	maxConnectionCount    = 32
	maxConnectionLifetime = 30 * time.Minute
)

// Store reads and writes one Lodeline database. It is safe for concurrent use.
type Store struct {
	db *sqlx.DB
}

// New returns a Store on a pool that Connect opened.
func New(db *sqlx.DB) *Store {
	return &Store{db: db}
}

// Open connects to the database at dsn and returns its Store.
func Open(ctx context.Context, dsn string) (*Store, error) {
	db, err := Connect(ctx, dsn)
	if err != nil {
		return nil, err
	}
	return New(db), nil
}

// Connect opens a connection pool with the driver options that the queries of
// this package rely on, and verifies that the database answers.
func Connect(ctx context.Context, dsn string) (*sqlx.DB, error) {
	config, err := parseDSN(dsn)
	if err != nil {
		return nil, err
	}
	connector, err := mysql.NewConnector(config)
	if err != nil {
		return nil, fmt.Errorf("create connector: %w", err)
	}
	db := sqlx.NewDb(sql.OpenDB(connector), "mysql")
	db.SetMaxOpenConns(maxConnectionCount)
	db.SetMaxIdleConns(maxConnectionCount)
	db.SetConnMaxLifetime(maxConnectionLifetime)
	if err := db.PingContext(ctx); err != nil {
		_ = db.Close()
		return nil, fmt.Errorf("connect to database %q at %s: %w", config.DBName, config.Addr, err)
	}
	return db, nil
}

// Ping reports whether the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.db.PingContext(ctx)
}

// NewPoolCollector returns the metrics of the connection pool.
func (s *Store) NewPoolCollector() prometheus.Collector {
	return collectors.NewDBStatsCollector(s.db.DB, "lodeline")
}

// Close closes the connection pool.
func (s *Store) Close() error {
	return s.db.Close()
}

func parseDSN(dsn string) (*mysql.Config, error) {
	config, err := mysql.ParseDSN(dsn)
	if err != nil {
		return nil, fmt.Errorf("parse DSN: %w", err)
	}
	config.Logger = log.Default()
	config.ParseTime = true
	config.Loc = time.UTC
	config.InterpolateParams = true
	config.Timeout = dialTimeout
	config.ReadTimeout = ioTimeout
	config.WriteTimeout = ioTimeout
	if config.Params == nil {
		config.Params = map[string]string{}
	}
	config.Params["time_zone"] = "'+00:00'"
	// MySQL rounds the fraction of a DATETIME(3) and MariaDB truncates it, so
	// the driver truncates first.
	err = config.Apply(mysql.TimeTruncate(time.Millisecond), mysql.Charset("utf8mb4", "utf8mb4_bin"))
	if err != nil {
		return nil, fmt.Errorf("apply driver options: %w", err)
	}
	return config, nil
}
