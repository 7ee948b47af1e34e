package users

import (
	"cmp"
	"net/mail"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"lodeline/internal/auth"
	"lodeline/internal/model"
)

// MinPasswordLength is the least number of characters in a password.
const MinPasswordLength = 8

const (
	maxNameLength  = 200
	maxEmailLength = 254
)

var usernamePattern = regexp.MustCompile(`^[a-z0-9][a-z0-9._-]{0,63}$`)

// Profile is the part of a user that an administrator edits.
type Profile struct {
	Username    string
	DisplayName string
	Email       string
	Role        model.Role
	Memberships []model.Membership
}

// ValidatePassword returns a *model.Error if password is too short or too long.
func ValidatePassword(password string) error {
	if utf8.RuneCountInString(password) < MinPasswordLength {
		return model.NewInvalidError("invalidPassword", "The password needs at least %d characters.", MinPasswordLength)
	}
	if len(password) > auth.MaxPasswordBytes {
		return model.NewInvalidError("invalidPassword",
			"The password can have at most %d characters, and fewer if it has accents.", auth.MaxPasswordBytes)
	}
	return nil
}

func (p Profile) applyTo(user *model.User) {
	user.DisplayName = cmp.Or(strings.TrimSpace(p.DisplayName), user.Username)
	user.Email = strings.TrimSpace(p.Email)
	user.Role = p.Role
	user.Memberships = p.Memberships
}

func validateUser(user model.User) error {
	switch {
	case !usernamePattern.MatchString(user.Username):
		return model.NewInvalidError("invalidUsername",
			"A username has up to 64 unaccented letters, digits, dots, hyphens or underscores, and starts with a letter or digit.")
	case !isValidName(user.DisplayName):
		return errInvalidName
	case user.Email != "" && !isValidEmail(user.Email):
		return model.NewInvalidError("invalidEmail", "Enter one email address, such as ana@example.com.")
	case !user.Role.IsValid():
		return model.NewInvalidError("invalidRole", "The role must be operator, supervisor or admin.")
	case user.Role == model.RoleAdmin && user.HasLocationLimit():
		return model.NewInvalidError("limitedAdministrator", "An administrator has all locations of a project.")
	case hasDuplicateProject(user.Memberships):
		return model.NewInvalidError("duplicateProject", "A project is listed twice.")
	}
	return nil
}

var errInvalidName = model.NewInvalidError("invalidName", "The name must be one line of 1 to %d characters.", maxNameLength)

func isValidName(name string) bool {
	return name != "" && utf8.ValidString(name) && utf8.RuneCountInString(name) <= maxNameLength &&
		!strings.ContainsFunc(name, unicode.IsControl)
}

func isValidEmail(email string) bool {
	address, err := mail.ParseAddress(email)
	return err == nil && address.Address == email && len(email) <= maxEmailLength
}

func hasDuplicateProject(memberships []model.Membership) bool {
	projectIDs := map[model.ID]bool{}
	for _, membership := range memberships {
		projectIDs[membership.ProjectID] = true
	}
	return len(projectIDs) < len(memberships)
}
