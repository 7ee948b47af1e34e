package auth

import (
	"context"
	"net/netip"
)

type clientAddressKey struct{}

// WithClientAddress returns a context that carries the network address of the request's client.
func WithClientAddress(ctx context.Context, address netip.Addr) context.Context {
	return context.WithValue(ctx, clientAddressKey{}, address)
}

// GetClientAddress returns the address that WithClientAddress stored, or the zero address.
func GetClientAddress(ctx context.Context) netip.Addr {
	address, _ := ctx.Value(clientAddressKey{}).(netip.Addr)
	return address
}
