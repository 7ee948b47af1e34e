package auth

import (
	"strings"
	"testing"

	"golang.org/x/crypto/bcrypt"

	"lodeline/internal/model"
)

func TestUnknownUserIsComparedAtTheCostOfARealHash(t *testing.T) {
	realHash, err := HashPassword("correct horse battery")
	expectError(t, err, nil)
	expectedCost, err := bcrypt.Cost([]byte(realHash))
	expectError(t, err, nil)

	actualCost, err := bcrypt.Cost([]byte(selectHash(model.User{})))

	expectError(t, err, nil)
	if actualCost != expectedCost {
		t.Errorf("cost = %d, expected %d", actualCost, expectedCost)
	}
}

func TestPasswordWithBytesPastTheBcryptLimitDoesNotMatch(t *testing.T) {
	password := strings.Repeat("a", MaxPasswordBytes)
	hash, err := HashPassword(password)
	expectError(t, err, nil)

	if MatchesPassword(hash, password+"b") {
		t.Error("a longer password matched")
	}
}
