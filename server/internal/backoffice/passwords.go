package backoffice

import (
	"errors"
	"net/http"

	"lodeline/internal/auth"
	"lodeline/internal/model"
	"lodeline/internal/users"
)

const (
	setPasswordPath    = "/admin/set-password"
	changePasswordPath = "/admin/change-password"
)

var errInvalidLink = model.NewInvalidError("invalidLink",
	"This password link has expired or was already used. Ask an administrator for a new one.")

// listPasswordRoutes returns pages for guests, since an operator has no back-office session.
func (s *Server) listPasswordRoutes() []route {
	return []route{
		{"GET " + setPasswordPath, forGuests, s.setPassword},
		{"POST " + setPasswordPath, forGuests, s.setPassword},
		{"GET " + changePasswordPath, forGuests, s.showChangePassword},
		{"POST " + changePasswordPath, forGuests, s.changePassword},
	}
}

// setPassword serves a password link. Opening it does not use it up, because mail scanners open links.
func (s *Server) setPassword(w http.ResponseWriter, r *request) error {
	token := r.Form.Get("token")
	user, err := s.Auth.VerifyPasswordLink(r.Context(), token)
	if err != nil {
		return convertTokenError(err)
	}
	details, err := s.getSignInDetails(r, user)
	if err != nil {
		return err
	}
	f := newForm(r.Form)
	formPage := page{Template: "set_password", Form: f, Data: details}
	if r.Method != http.MethodPost {
		return s.render(w, r, formPage)
	}
	password := readNewPassword(f)
	if !f.isValid() {
		return s.render(w, r, formPage)
	}
	if err := s.Auth.RevokeBrowserToken(r.Context(), token); err != nil {
		return convertTokenError(err)
	}
	return s.savePassword(w, r, user, password, "Chose a password with a link")
}

func convertTokenError(err error) error {
	if errors.Is(err, auth.ErrInvalidToken) {
		return errInvalidLink
	}
	return err
}

func (s *Server) showChangePassword(w http.ResponseWriter, r *request) error {
	f := newForm(nil)
	if user, err := s.getSessionUser(r); err == nil {
		details, err := s.getSignInDetails(r, user)
		if err != nil {
			return err
		}
		f.setValue("username", details.Username)
	}
	return s.render(w, r, page{Template: "change_password", Form: f})
}

func (s *Server) changePassword(w http.ResponseWriter, r *request) error {
	f := newForm(r.PostForm)
	formPage := page{Template: "change_password", Form: f}
	password := readNewPassword(f)
	if !f.isValid() {
		return s.render(w, r, formPage)
	}
	user, err := s.checkCredentials(r, f)
	if err != nil {
		return s.renderFormError(w, r, formPage, err)
	}
	return s.savePassword(w, r, user, password, "Changed their password")
}

func readNewPassword(f *form) string {
	password := f.Values.Get("newPassword")
	if err := users.ValidatePassword(password); err != nil {
		f.addError("newPassword", "%s", err)
	} else if password != f.Values.Get("repeatedPassword") {
		f.addError("repeatedPassword", "The two passwords differ.")
	}
	return password
}

// savePassword also ends the user's sessions and links, which are bound to the previous password.
func (s *Server) savePassword(w http.ResponseWriter, r *request, user model.User, password, auditSummary string) error {
	if err := s.Users.SetPassword(r.Context(), user.TenantID, user.ID, password); err != nil {
		return err
	}
	if err := s.recordUserAudit(r, user, auditSummary); err != nil {
		return err
	}
	details, err := s.getSignInDetails(r, user)
	if err != nil {
		return err
	}
	return s.render(w, r, page{Template: "password_saved", Data: details})
}
