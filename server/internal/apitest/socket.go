package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"lodeline/internal/events"
)

const eventTimeout = time.Minute

// Socket is a connection to GET /events.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// OpenSocket connects with the client's headers and the given subprotocols, until the test ends.
func (c Client) OpenSocket(subprotocols ...string) Socket {
	c.t.Helper()
	dialer := websocket.Dialer{Subprotocols: subprotocols}
	connection, response, err := dialer.Dial(strings.Replace(c.baseURL, "http", "ws", 1)+"/events", c.header)
	if err != nil {
		c.t.Fatalf("open socket: %v", err)
	}
	_ = response.Body.Close()
	c.t.Cleanup(func() { _ = connection.Close() })
	return Socket{t: c.t, connection: connection}
}

// Subprotocol returns the subprotocol that the server selected.
func (s Socket) Subprotocol() string {
	return s.connection.Subprotocol()
}

// WaitForEvent reads until expected arrives, and returns the events before it.
func (s Socket) WaitForEvent(expected events.Event) []events.Event {
	s.t.Helper()
	var earlierEvents []events.Event
	for {
		event, err := s.readEvent()
		if err != nil {
			s.t.Fatalf("received %v and then %v, expected %v", earlierEvents, err, expected)
		}
		if event == expected {
			return earlierEvents
		}
		earlierEvents = append(earlierEvents, event)
	}
}

// WaitForClose reads until the server closes the socket, and fails the test unless it used code.
func (s Socket) WaitForClose(code int) {
	s.t.Helper()
	var err error
	for err == nil {
		_, err = s.readEvent()
	}
	if !websocket.IsCloseError(err, code) {
		s.t.Fatalf("socket ended with %v, expected close code %d", err, code)
	}
}

func (s Socket) readEvent() (event events.Event, err error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(eventTimeout)); err != nil {
		return event, err
	}
	err = s.connection.ReadJSON(&event)
	return event, err
}
