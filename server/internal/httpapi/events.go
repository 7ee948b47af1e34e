package httpapi

import (
	"context"
	"errors"
	"net/http"
	"reflect"
	"time"

	"github.com/gorilla/websocket"

	"lodeline/internal/events"
	"lodeline/internal/model"
)

const (
	socketSubprotocol  = "lodeline"
	pingInterval       = 30 * time.Second
	pongTimeout        = 2 * pingInterval
	socketWriteTimeout = 10 * time.Second
	socketBufferBytes  = 512
)

func (s *server) SubscribeToEvents(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithCancel(r.Context())
	defer cancel()
	subscription, err := s.Events.Subscribe(ctx, getPrincipal(r).User.TenantID)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	upgrader := websocket.Upgrader{
		Subprotocols:    []string{socketSubprotocol},
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		// The credential is a bearer token, which a browser never attaches by
		// itself, so a foreign origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
			s.writeError(w, r, newBadRequestError("%s", reason.Error()))
		},
	}
	connection, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return
	}
	defer connection.Close()
	go func() {
		defer cancel()
		discardIncomingMessages(connection)
	}()

	socket := eventSocket{server: s, connection: connection, token: getBearerToken(r), user: getPrincipal(r).User}
	socket.close(socket.forwardChanges(ctx, subscription))
}

// eventSocket sends one user's notifications.
type eventSocket struct {
	server     *server
	connection *websocket.Conn
	token      string
	user       model.User
}

// forwardChanges returns nil when the client leaves or the server stops.
func (e *eventSocket) forwardChanges(ctx context.Context, subscription *events.Subscription) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	// The account can change between the access check and the subscription.
	err := e.refreshUser(ctx)
	for err == nil {
		select {
		case <-ctx.Done():
			return nil
		case <-e.server.Events.Stopped():
			return nil
		case <-subscription.Ready():
			err = e.sendChanges(ctx, subscription.TakeChanges())
		case <-pingTicker.C:
			// Expiry of the token is not a change, so it is checked here.
			err = errors.Join(e.refreshUser(ctx),
				e.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)))
		}
	}
	return err
}

func (e *eventSocket) sendChanges(ctx context.Context, changes events.Changes) error {
	if changes.HasAccountChange() {
		if err := e.refreshUser(ctx); err != nil {
			return err
		}
	}
	for _, event := range changes.ListEvents(e.user.Scope()) {
		if err := e.sendEvent(event); err != nil {
			return err
		}
	}
	return nil
}

// refreshUser authenticates the token again, and notifies the user if their account changed.
func (e *eventSocket) refreshUser(ctx context.Context) error {
	principal, err := e.server.Auth.AuthenticateSession(ctx, e.token)
	if err != nil || reflect.DeepEqual(principal.User, e.user) {
		return err
	}
	e.user = principal.User
	return e.sendEvent(events.Event{Type: model.ChangeAccount})
}

func (e *eventSocket) sendEvent(event events.Event) error {
	if err := e.connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return e.connection.WriteJSON(event)
}

// close tells the client why the socket ends. Write errors are ignored, since the client may be gone.
func (e *eventSocket) close(cause error) {
	code := websocket.CloseGoingAway
	if errors.Is(cause, model.ErrUnauthenticated) || errors.Is(cause, model.ErrForbidden) {
		code = websocket.ClosePolicyViolation
		_ = e.sendEvent(events.Event{Type: model.ChangeAccount})
	}
	_ = e.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(socketWriteTimeout))
}

// discardIncomingMessages processes control frames until the client closes or stops answering pings.
func discardIncomingMessages(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(socketBufferBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.ReadMessage()
	}
}
