package events

import (
	"maps"
	"slices"
	"sync"

	"lodeline/internal/model"
)

// Subscription merges the changes that its reader has not taken yet, so a slow
// reader neither blocks the hub nor misses one.
type Subscription struct {
	ready chan struct{}

	mutex   sync.Mutex
	pending Changes
}

// Changes is a set of changes of one tenant.
type Changes map[model.Change]bool

// Event is a notification that one subscriber may see.
type Event struct {
	Type      model.ChangeType `json:"type"`
	ProjectID model.ID         `json:"projectId,omitzero"`
}

func newSubscription() *Subscription {
	return &Subscription{ready: make(chan struct{}, 1), pending: Changes{}}
}

// Ready receives a value when there are changes to take.
func (s *Subscription) Ready() <-chan struct{} {
	return s.ready
}

// TakeChanges returns the pending changes and forgets them.
func (s *Subscription) TakeChanges() Changes {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	changes := s.pending
	s.pending = Changes{}
	return changes
}

func (s *Subscription) addChanges(changes Changes) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	maps.Copy(s.pending, changes)
	select {
	case s.ready <- struct{}{}:
	default:
	}
}

// HasAccountChange reports whether any account or device of the tenant changed.
func (c Changes) HasAccountChange() bool {
	return c[model.Change{Type: model.ChangeAccount}]
}

// ListEvents returns one event per type and project, for the changes that scope could read.
func (c Changes) ListEvents(scope model.Scope) []Event {
	var events []Event
	for change := range c {
		event := Event{Type: change.Type, ProjectID: change.ProjectID}
		if isVisible(change, scope) && !slices.Contains(events, event) {
			events = append(events, event)
		}
	}
	return events
}

func isVisible(change model.Change, scope model.Scope) bool {
	membership, isMember := scope.FindMembership(change.ProjectID)
	if !isMember || change.Type != model.ChangeAnomalies {
		return isMember
	}
	locationIDs := []model.ID{change.LocationID, change.OriginLocationID, change.DestinationLocationID}
	return scope.Role.CanSupervise() && slices.ContainsFunc(locationIDs, membership.HasLocation)
}
