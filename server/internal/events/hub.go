// Package events tells subscribers what changed in their tenant. It polls the
// database, so it sees the writes of every instance and costs ingest nothing.
package events

import (
	"context"
	"log/slog"
	"maps"
	"sync"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/store"
)

// commitWindow is the longest time between a write and its commit for which the change is still noticed.
const commitWindow = 10 * time.Second

// Hub polls each tenant that has a subscriber on this instance.
type Hub struct {
	store        *store.Store
	logger       *slog.Logger
	pollInterval time.Duration
	stopped      chan struct{}

	mutex   sync.Mutex
	tenants map[model.ID]*watchedTenant
}

type watchedTenant struct {
	subscriptions map[*Subscription]bool
	// markers is the result of the previous poll.
	markers map[model.ChangeMarker]bool
}

// NewHub returns a Hub that delivers changes while Run runs.
func NewHub(st *store.Store, logger *slog.Logger, pollInterval time.Duration) *Hub {
	return &Hub{
		store:        st,
		logger:       logger,
		pollInterval: pollInterval,
		stopped:      make(chan struct{}),
		tenants:      map[model.ID]*watchedTenant{},
	}
}

// Run polls until ctx ends.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	ticker := time.NewTicker(h.pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		for tenantID, tenant := range h.copyTenants() {
			if err := h.pollTenant(ctx, tenantID, tenant); err != nil && ctx.Err() == nil {
				h.logger.ErrorContext(ctx, "poll for changes failed", "tenantId", tenantID, "error", err)
			}
		}
	}
}

// Stopped is closed when Run has returned. Subscribers then close their
// connections, which http.Server.Shutdown leaves open.
func (h *Hub) Stopped() <-chan struct{} {
	return h.stopped
}

// Subscribe collects the tenant's changes from now until ctx ends.
func (h *Hub) Subscribe(ctx context.Context, tenantID model.ID) (*Subscription, error) {
	markers, err := h.readMarkers(ctx, tenantID)
	if err != nil {
		return nil, err
	}
	subscription := newSubscription()
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.tenants[tenantID] == nil {
		h.tenants[tenantID] = &watchedTenant{subscriptions: map[*Subscription]bool{}, markers: markers}
	}
	h.tenants[tenantID].subscriptions[subscription] = true
	context.AfterFunc(ctx, func() { h.unsubscribe(tenantID, subscription) })
	return subscription, nil
}

func (h *Hub) unsubscribe(tenantID model.ID, subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	tenant := h.tenants[tenantID]
	delete(tenant.subscriptions, subscription)
	if len(tenant.subscriptions) == 0 {
		delete(h.tenants, tenantID)
	}
}

func (h *Hub) copyTenants() map[model.ID]*watchedTenant {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return maps.Clone(h.tenants)
}

func (h *Hub) pollTenant(ctx context.Context, tenantID model.ID, tenant *watchedTenant) error {
	markers, err := h.readMarkers(ctx, tenantID)
	if err != nil {
		return err
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	changes := Changes{}
	for marker := range markers {
		if !tenant.markers[marker] {
			changes[marker.Change] = true
		}
	}
	tenant.markers = markers
	if len(changes) > 0 {
		for subscription := range tenant.subscriptions {
			subscription.addChanges(changes)
		}
	}
	return nil
}

func (h *Hub) readMarkers(ctx context.Context, tenantID model.ID) (map[model.ChangeMarker]bool, error) {
	markers, err := h.store.ListChangeMarkers(ctx, tenantID, commitWindow)
	markerSet := make(map[model.ChangeMarker]bool, len(markers))
	for _, marker := range markers {
		markerSet[marker] = true
	}
	return markerSet, err
}
