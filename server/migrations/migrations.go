// Package migrations embeds the schema migrations. MySQL DDL is not
// transactional, so each file holds exactly one statement.
package migrations

import "embed"

// Files holds the migrations, named TIMESTAMP_title.up.sql.
//
//go:embed *.sql
var Files embed.FS
