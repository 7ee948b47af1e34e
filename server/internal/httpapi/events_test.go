package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/gorilla/websocket"

	"lodeline/internal/apitest"
	"lodeline/internal/events"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
	"lodeline/internal/users"
)

func newEventTest(t *testing.T) uploadTest {
	u := newUploadTest(t)
	go u.Events.Run(t.Context())
	t.Cleanup(func() { <-u.Events.Stopped() })
	return u
}

func (u uploadTest) newEvent(changeType model.ChangeType) events.Event {
	return events.Event{Type: changeType, ProjectID: u.project.ID}
}

func (u uploadTest) postGeofenceBreach() {
	u.uploader.Post("/transactions", u.newLoadOut("TL-1", fixture.WithDistantFix())).ExpectStatus(http.StatusOK)
}

// collectEvents returns the events of the changes made so far. It uses two
// publications of project as a barrier, because the events of one poll have no order.
func (u uploadTest) collectEvents(socket apitest.Socket, project *fixture.Project) []events.Event {
	barrier := events.Event{Type: model.ChangeConfiguration, ProjectID: project.ID}
	var received []events.Event
	for range 2 {
		u.publishConfiguration(project.Configuration)
		received = append(received, socket.WaitForEvent(barrier)...)
	}
	return received
}

func TestTransactionNotifiesTheProjectsMembersOnce(t *testing.T) {
	u := newEventTest(t)
	socket := u.signInAs(model.RoleOperator, newMembership(u.project.ID, u.project.Landfill.ID)).OpenSocket()

	u.uploader.Post("/transactions", u.newLoadOut("TL-1")).ExpectStatus(http.StatusOK)

	expected := []events.Event{u.newEvent(model.ChangeTransactions)}
	if received := u.collectEvents(socket, u.project); !slices.Equal(received, expected) {
		t.Errorf("events = %v, expected %v", received, expected)
	}
}

func TestAnomalyNotifiesOnlySupervisorsOfItsLocation(t *testing.T) {
	for name, test := range map[string]struct {
		role                     model.Role
		isAtLocation, isNotified bool
	}{
		"supervisor of the location":     {model.RoleSupervisor, true, true},
		"supervisor of another location": {model.RoleSupervisor, false, false},
		"operator of the location":       {model.RoleOperator, true, false},
	} {
		t.Run(name, func(t *testing.T) {
			u := newEventTest(t)
			location := u.project.SecondPit
			if test.isAtLocation {
				location = u.project.Pit
			}
			socket := u.signInAs(test.role, newMembership(u.project.ID, location.ID)).OpenSocket()

			u.postGeofenceBreach()

			isNotified := slices.Contains(u.collectEvents(socket, u.project), u.newEvent(model.ChangeAnomalies))
			if isNotified != test.isNotified {
				t.Errorf("notified = %t, expected %t", isNotified, test.isNotified)
			}
		})
	}
}

func TestChangesOfAnotherProjectSendNoEvent(t *testing.T) {
	u := newEventTest(t)
	ownProject := u.publishSampleProject()
	socket := u.signInAs(model.RoleAdmin, newMembership(ownProject.ID)).OpenSocket()

	u.postGeofenceBreach()
	u.publishConfiguration(u.project.Configuration)
	u.deactivateUser(u.operator.user)

	if received := u.collectEvents(socket, ownProject); len(received) > 0 {
		t.Errorf("events = %v, expected none", received)
	}
}

func TestOpenSocketFollowsANewAssignment(t *testing.T) {
	u := newEventTest(t)
	subscriber := u.signInAs(model.RoleOperator)
	socket := subscriber.OpenSocket()

	u.updateProfile(subscriber.user, users.Profile{Role: model.RoleSupervisor, Memberships: []model.Membership{newMembership(u.project.ID)}})
	socket.WaitForEvent(events.Event{Type: model.ChangeAccount})
	u.postGeofenceBreach()

	socket.WaitForEvent(u.newEvent(model.ChangeAnomalies))
}

func TestSocketClosesWhenTheDeviceIsRevoked(t *testing.T) {
	u := newEventTest(t)
	socket := u.operator.OpenSocket()

	u.operator.Post("/auth/logout", nil).ExpectStatus(http.StatusNoContent)

	socket.WaitForEvent(events.Event{Type: model.ChangeAccount})
	socket.WaitForClose(websocket.ClosePolicyViolation)
}

func TestSocketClosesWhenTheUserIsDeactivated(t *testing.T) {
	u := newEventTest(t)
	socket := u.operator.OpenSocket()

	u.deactivateUser(u.operator.user)

	socket.WaitForClose(websocket.ClosePolicyViolation)
}

func TestSocketTakesItsTokenFromASubprotocolWithoutEchoingIt(t *testing.T) {
	u := newEventTest(t)

	socket := u.client.WithHeader("Origin", "https://preview.example").OpenSocket("bearer."+u.operator.login.Token, "lodeline")

	if socket.Subprotocol() != "lodeline" {
		t.Errorf("subprotocol = %q, expected lodeline", socket.Subprotocol())
	}
}

func TestSocketTakesNoTokenFromTheURL(t *testing.T) {
	u := newEventTest(t)

	u.client.Get("/events?token=" + u.operator.login.Token).ExpectStatus(http.StatusUnauthorized)
}
