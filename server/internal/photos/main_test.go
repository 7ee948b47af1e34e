package photos_test

import (
	"testing"

	"lodeline/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.Run(m)
}
