package notification

// PauseSending delays statements as one in progress does, until the returned function is called.
func (n *PostgresNotifier) PauseSending() (resumeSending func()) {
	n.sendMutex.Lock()
	return n.sendMutex.Unlock
}

// CountQueuedEvents returns the number of events that wait for the next statement.
func (n *PostgresNotifier) CountQueuedEvents() int {
	n.groupMutex.Lock()
	defer n.groupMutex.Unlock()
	if n.openGroup == nil {
		return 0
	}
	return len(n.openGroup.events)
}
