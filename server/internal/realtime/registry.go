package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const maxSocketsPerUser = 16

// registry indexes the authenticated sockets by user. The zero value is empty.
type registry struct {
	mutex  sync.RWMutex
	byUser map[uuid.UUID][]*socket
}

// add closes the user's oldest sockets beyond the limit. Refusing the new one instead would let
// connections that a phone has lost keep it offline.
func (r *registry) add(added *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.byUser == nil {
		r.byUser = map[uuid.UUID][]*socket{}
	}
	sockets := append(r.byUser[added.userID], added)
	r.byUser[added.userID] = sockets
	for _, excess := range sockets[:max(0, len(sockets)-maxSocketsPerUser)] {
		excess.requestClose(websocket.CloseTryAgainLater)
	}
}

func (r *registry) remove(removed *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.byUser[removed.userID] = slices.DeleteFunc(r.byUser[removed.userID], func(other *socket) bool { return other == removed })
	if len(r.byUser[removed.userID]) == 0 {
		delete(r.byUser, removed.userID)
	}
}

func (r *registry) isEmpty() bool {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return len(r.byUser) == 0
}

func (r *registry) hasUser(userID uuid.UUID) bool {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return len(r.byUser[userID]) > 0
}

func (r *registry) listByUsers(userIDs ...uuid.UUID) []*socket {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var sockets []*socket
	for _, userID := range userIDs {
		sockets = append(sockets, r.byUser[userID]...)
	}
	return sockets
}

func (r *registry) listAll() []*socket {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var sockets []*socket
	for _, userSockets := range r.byUser {
		sockets = append(sockets, userSockets...)
	}
	return sockets
}
