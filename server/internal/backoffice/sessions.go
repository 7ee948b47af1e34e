package backoffice

import (
	"errors"
	"net/http"
	"net/url"
	"path"
	"strings"

	"lodeline/internal/auth"
	"lodeline/internal/model"
)

const (
	homePath   = "/admin/"
	signInPath = "/admin/sign-in"
)

var errOperator = model.NewError(model.ErrForbidden, "forbidden",
	"The back office is for supervisors and administrators. Sign in to the Lodeline app on your phone instead.")

func (s *Server) listSessionRoutes() []route {
	return []route{
		{"GET " + signInPath, forGuests, s.showSignIn},
		{"POST " + signInPath, forGuests, s.signIn},
		{"POST /admin/sign-out", forSupervisors, s.signOut},
	}
}

func (s *Server) showSignIn(w http.ResponseWriter, r *request) error {
	return s.render(w, r, page{Template: "sign_in", Form: newForm(r.Form)})
}

func (s *Server) signIn(w http.ResponseWriter, r *request) error {
	f := newForm(r.PostForm)
	user, err := s.checkCredentials(r, f)
	if err == nil && !user.Role.CanSupervise() {
		err = errOperator
	}
	if err != nil {
		return s.renderFormError(w, r, page{Template: "sign_in", Form: f}, err)
	}
	token, err := s.Auth.OpenBrowserSession(r.Context(), user)
	if err != nil {
		return err
	}
	setCookie(w, sessionCookieName, token, auth.BrowserSessionLifetime)
	return redirect(w, r, getReturnPath(f.getText("next")), "")
}

// checkCredentials verifies the inputs "username" and "password" under the API's rate limit.
func (s *Server) checkCredentials(r *request, f *form) (model.User, error) {
	return s.Auth.CheckCredentials(r.Context(), f.getText("username"), f.Values.Get("password"), auth.GetClientAddress(r.Context()))
}

func (s *Server) signOut(w http.ResponseWriter, r *request) error {
	if err := s.Auth.RevokeBrowserToken(r.Context(), getSessionToken(r)); err != nil {
		return err
	}
	deleteCookie(w, sessionCookieName)
	return redirect(w, r, signInPath, "You are signed out.")
}

// getSessionUser reads the user from the database on every request, so a changed role applies at once.
func (s *Server) getSessionUser(r *request) (model.User, error) {
	user, err := s.Auth.VerifyBrowserSession(r.Context(), getSessionToken(r))
	if err == nil && !user.Role.CanSupervise() {
		return model.User{}, auth.ErrInvalidToken
	}
	return user, err
}

func getSessionToken(r *request) string {
	cookie, err := r.Cookie(sessionCookieName)
	if errors.Is(err, http.ErrNoCookie) {
		return ""
	}
	return cookie.Value
}

func redirectToSignIn(w http.ResponseWriter, r *request) {
	target := signInPath
	if r.Method == http.MethodGet && r.URL.Path != homePath {
		target += "?next=" + url.QueryEscape(r.URL.RequestURI())
	}
	http.Redirect(w, r.Request, target, http.StatusSeeOther)
}

// getReturnPath returns next if it is a page of the back office, so that it cannot lead to another site.
func getReturnPath(next string) string {
	nextPath, _, _ := strings.Cut(next, "?")
	if !strings.HasPrefix(nextPath, homePath) || path.Clean(nextPath) != nextPath {
		return homePath
	}
	return next
}
