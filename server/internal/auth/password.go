package auth

import (
	"cmp"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"lodeline/internal/model"
)

// MaxPasswordBytes is the longest input that bcrypt hashes.
const MaxPasswordBytes = 72

// dummyHash is a hash of random bytes at the cost that HashPassword uses.
const dummyHash = "$2a$10$ZZoevgiSxWwkSu7LTIfJH.kKWpQ7bFyDvWjOsgiiZQ7Y57WcBGxBK"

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

// selectHash returns dummyHash for a user without a password, so that sign-in
// does the same work for an unknown username as for a known one.
func selectHash(user model.User) string {
	return cmp.Or(user.PasswordHash, dummyHash)
}
