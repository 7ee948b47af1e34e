package backoffice

import (
	"cmp"
	"fmt"
	"net/http"
	"strings"

	"github.com/boombuler/barcode/qr"

	"lodeline/internal/auth"
	"lodeline/internal/model"
	"lodeline/internal/qrcode"
)

const passwordMailBody = `Hello %s,

Open this link to choose your Lodeline password. It works once, within %.0f hours.

%s

Your username is %s.
`

// signInDetails is what a user types into the app.
type signInDetails struct {
	User                model.User
	Username, ServerURL string
}

func (s *Server) getSignInDetails(r *request, user model.User) (signInDetails, error) {
	tenant, err := s.Store.GetTenant(r.Context(), user.TenantID)
	// A browser names the origin of its form, which a proxy leaves intact.
	serverURL := cmp.Or(s.PublicURL, r.Header.Get("Origin"))
	return signInDetails{User: user, Username: user.Username + "@" + tenant.Slug, ServerURL: serverURL}, err
}

func (s *Server) resetPassword(w http.ResponseWriter, r *request) error {
	user, err := s.getManagedUser(r)
	if err != nil {
		return err
	}
	if err := s.recordUserAudit(r, user, "Created a password link for "+describeUser(user)); err != nil {
		return err
	}
	return s.issuePasswordLink(w, r, user)
}

// issuePasswordLink shows a new link for user, and mails it to them if it can.
func (s *Server) issuePasswordLink(w http.ResponseWriter, r *request, user model.User) error {
	details, err := s.getSignInDetails(r, user)
	if err != nil {
		return err
	}
	token, err := s.Auth.IssuePasswordLink(r.Context(), user)
	if err != nil {
		return err
	}
	link, lifetimeHours := details.ServerURL+setPasswordPath+"?token="+token, auth.PasswordLinkLifetime.Hours()
	isMailed := s.IsMailEnabled && user.Email != ""
	if isMailed {
		err := s.Store.EnqueueMail(r.Context(), model.Mail{
			TenantID: user.TenantID, Recipient: user.Email, Subject: "Choose your Lodeline password",
			Body: fmt.Sprintf(passwordMailBody, user.DisplayName, lifetimeHours, link, details.Username),
		}, s.Now())
		if err != nil {
			return err
		}
	}
	code, err := drawQRCode(link)
	if err != nil {
		return err
	}
	return s.render(w, r, page{Template: "password_link", Data: map[string]any{
		"Details": details, "Link": link, "LifetimeHours": lifetimeHours, "IsMailed": isMailed, "Code": code,
	}})
}

// qrCode is a QR code as an SVG path in a square of Size modules.
type qrCode struct {
	Size int
	Path string
}

func drawQRCode(text string) (qrCode, error) {
	code, err := qrcode.Encode(text, qr.M)
	var path strings.Builder
	for _, module := range code.DarkModules {
		fmt.Fprintf(&path, "M%d %dh1v1h-1z", module.X, module.Y)
	}
	return qrCode{code.Size, path.String()}, err
}
