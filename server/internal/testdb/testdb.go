// Package testdb gives each test package a migrated schema of its own, on the
// server that DATABASE_DSN names. Tests share it and create their own tenants.
package testdb

import (
	"context"
	"crypto/rand"
	"fmt"
	"log"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"

	"lodeline/internal/store"
)

const defaultDSN = "root@tcp(127.0.0.1:3306)/"

var (
	packageSchemaName = generateSchemaName()
	isSchemaCreated   bool
	isRunCalled       bool
)

var connectToPackageSchema = sync.OnceValues(func() (*sqlx.DB, error) {
	ctx := context.Background()
	if err := executeOnServer(ctx, "CREATE DATABASE "+packageSchemaName); err != nil {
		return nil, err
	}
	isSchemaCreated = true
	dsn, err := formatDSN(packageSchemaName)
	if err != nil {
		return nil, err
	}
	if err := store.Migrate(ctx, dsn); err != nil {
		return nil, err
	}
	return store.Connect(ctx, dsn)
})

// Run runs the tests of a package, then drops its schema. Call it from TestMain.
func Run(m *testing.M) {
	isRunCalled = true
	m.Run()
	if !isSchemaCreated {
		return
	}
	if err := executeOnServer(context.Background(), "DROP DATABASE "+packageSchemaName); err != nil {
		log.Fatalf("drop test schema: %v", err)
	}
}

// Open returns a Store on the package's schema.
func Open(t testing.TB) *store.Store {
	t.Helper()
	return store.New(Connect(t))
}

// Connect returns the pool of the package's schema, for tests that run their own SQL.
func Connect(t testing.TB) *sqlx.DB {
	t.Helper()
	if !isRunCalled {
		t.Fatal("TestMain must call testdb.Run")
	}
	db, err := connectToPackageSchema()
	if err != nil {
		t.Fatalf("prepare a test schema on the server of DATABASE_DSN: %v", err)
	}
	return db
}

// CreateEmptySchema creates a schema with no table, dropped when t ends, and returns its DSN.
func CreateEmptySchema(t testing.TB) string {
	t.Helper()
	name := generateSchemaName()
	if err := executeOnServer(t.Context(), "CREATE DATABASE "+name); err != nil {
		t.Fatalf("create a test schema on the server of DATABASE_DSN: %v", err)
	}
	t.Cleanup(func() {
		if err := executeOnServer(context.Background(), "DROP DATABASE "+name); err != nil {
			t.Errorf("drop test schema: %v", err)
		}
	})
	dsn, err := formatDSN(name)
	if err != nil {
		t.Fatal(err)
	}
	return dsn
}

func generateSchemaName() string {
	return "lodeline_test_" + generateSuffix()
}

func generateSuffix() string {
	return strings.ToLower(rand.Text()[:12])
}

func formatDSN(schemaName string) (string, error) {
	dsn := os.Getenv("DATABASE_DSN")
	if dsn == "" {
		dsn = defaultDSN
	}
	config, err := mysql.ParseDSN(dsn)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_DSN: %w", err)
	}
	config.DBName = schemaName
	return config.FormatDSN(), nil
}

func executeOnServer(ctx context.Context, statement string) error {
	dsn, err := formatDSN("")
	if err != nil {
		return err
	}
	db, err := store.Connect(ctx, dsn)
	if err != nil {
		return err
	}
	defer func() { _ = db.Close() }()
	_, err = db.ExecContext(ctx, statement)
	return err
}
