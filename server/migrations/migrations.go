// Package migrations embeds the schema migrations. MySQL DDL is not
// transactional, so each file holds exactly one statement. A new file needs
// the latest timestamp: golang-migrate skips one that precedes the applied version.
package migrations

import "embed"

// Files holds the migrations, named TIMESTAMP_title.up.sql.
//
//go:embed *.sql
var Files embed.FS
