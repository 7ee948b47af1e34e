package backoffice

import (
	"net/http"
	"net/url"
	"time"
)

const (
	sessionCookieName = "lodeline_session"
	flashCookieName   = "lodeline_flash"
	flashLifetime     = time.Minute
)

func setCookie(w http.ResponseWriter, name, value string, lifetime time.Duration) {
	http.SetCookie(w, &http.Cookie{
		Name: name, Value: value, Path: "/admin/", MaxAge: int(lifetime.Seconds()),
		HttpOnly: true, Secure: true, SameSite: http.SameSiteLaxMode,
	})
}

func deleteCookie(w http.ResponseWriter, name string) {
	setCookie(w, name, "", -time.Second)
}

// redirect ends a form submission. The page at path shows message once, unless it is empty.
func redirect(w http.ResponseWriter, r *request, path, message string) error {
	if message != "" {
		setCookie(w, flashCookieName, url.QueryEscape(message), flashLifetime)
	}
	http.Redirect(w, r.Request, path, http.StatusSeeOther)
	return nil
}

// takeFlash returns and deletes the message that redirect left.
func takeFlash(w http.ResponseWriter, r *request) string {
	cookie, err := r.Cookie(flashCookieName)
	if err != nil {
		return ""
	}
	deleteCookie(w, flashCookieName)
	// A malformed value gives the empty message.
	message, _ := url.QueryUnescape(cookie.Value)
	return message
}
