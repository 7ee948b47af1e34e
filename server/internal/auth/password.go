package auth

import (
	"crypto/rand"
	"fmt"
	"sync"

	"golang.org/x/crypto/bcrypt"
)

// MaxPasswordBytes is the longest input that bcrypt hashes.
const MaxPasswordBytes = 72

// getDummyHash returns the hash that is compared when a user has none, so that
// sign-in does the same work for an unknown username as for a known one.
var getDummyHash = sync.OnceValues(func() (string, error) { return HashPassword(rand.Text()) })

// HashPassword returns the bcrypt hash of password.
func HashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// MatchesPassword reports whether hash was made from password. An empty hash matches nothing.
func MatchesPassword(hash, password string) bool {
	// bcrypt ignores the bytes past its limit when it compares.
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil && len(password) <= MaxPasswordBytes
}
