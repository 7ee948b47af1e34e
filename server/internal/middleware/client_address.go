package middleware

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"

	"lodeline/internal/auth"
)

// ResolveClientAddress stores the client's address in the request context. It
// follows X-Forwarded-For only through hops that are in trustedProxies, because
// a client can write anything at the start of that header.
func ResolveClientAddress(trustedProxies []netip.Prefix, next http.Handler) http.Handler {
	isTrusted := func(address netip.Addr) bool {
		return slices.ContainsFunc(trustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
	}
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		address := parseAddress(r.RemoteAddr)
		hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
		for _, hop := range slices.Backward(hops) {
			hopAddress := parseAddress(strings.TrimSpace(hop))
			if !isTrusted(address) || !hopAddress.IsValid() {
				break
			}
			address = hopAddress
		}
		next.ServeHTTP(w, r.WithContext(auth.WithClientAddress(r.Context(), address)))
	})
}

// parseAddress reads an IP address with or without a port. It returns the zero address for other text.
func parseAddress(text string) netip.Addr {
	if addressPort, err := netip.ParseAddrPort(text); err == nil {
		return addressPort.Addr().Unmap()
	}
	address, _ := netip.ParseAddr(text)
	return address.Unmap()
}
