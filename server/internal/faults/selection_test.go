package faults_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

// fault stops a process from completing requests, and ends without an operator's repair.
type fault struct {
	process *process
	inject  func()
	// resume returns the process that serves after the fault.
	resume func() *process
	// expectedStatus is what an interrupted request gets; 0 is no response.
	expectedStatus int
}

func prepareKill(d *deployment) fault {
	victim := d.startProcess()
	return fault{process: victim, inject: victim.kill, resume: func() *process { return d.startProcess() }}
}

func prepareDatabaseCut(d *deployment) fault {
	proxy := testsupport.StartDatabaseProxy(d.T, d.DatabaseURL)
	survivor := d.startProcess("DATABASE_URL=" + proxy.URL)
	resume := func() *process {
		proxy.Restore()
		return survivor
	}
	return fault{process: survivor, inject: proxy.Cut, resume: resume, expectedStatus: http.StatusServiceUnavailable}
}

func runForEachFault(t *testing.T, test func(*testing.T, *deployment, fault)) {
	t.Parallel()
	for name, prepare := range map[string]func(*deployment) fault{"SIGKILL": prepareKill, "database cut": prepareDatabaseCut} {
		t.Run(name, func(t *testing.T) {
			d := newDeployment(t)
			test(t, d, prepare(d))
		})
	}
}

// retryUntilAvailable repeats a request that gets 503: each broken connection in the pool may fail one.
func retryUntilAvailable(t *testing.T, send func() int) (status int) {
	waitUntil(t, "the status is not 503", func() bool {
		status = send()
		return status != http.StatusServiceUnavailable
	})
	return status
}

// countEffects counts the three rows that one selection writes together.
func countEffects(d *deployment, application model.Application) [3]int {
	return [3]int{
		d.CountRows("applications", "id = ? AND status = 'selected'", application.ID),
		d.CountRows("offer_history_entries", "professional_id = ?", application.UserID),
		d.CountRows("notifications", "user_id = ? AND type = 'application_selected'", application.UserID),
	}
}

func TestAcknowledgedSelectionsSurviveFault(t *testing.T) {
	runForEachFault(t, func(t *testing.T, d *deployment, f fault) {
		const acknowledgementsBeforeFault = 5
		manager := d.CreateManager()
		applications := insertApplicants(d.Server, manager, 20)
		statuses := make([]int, len(applications))
		var acknowledgedCount atomic.Int32
		var requests sync.WaitGroup

		for index, application := range applications {
			requests.Go(func() {
				statuses[index] = trySelect(f.process.getClient(manager), application)
				if statuses[index] == http.StatusOK && acknowledgedCount.Add(1) == acknowledgementsBeforeFault {
					f.inject()
				}
			})
		}
		requests.Wait()

		require.GreaterOrEqual(t, int(acknowledgedCount.Load()), acknowledgementsBeforeFault)
		assert.Subset(t, []int{http.StatusOK, f.expectedStatus}, statuses)
		for index, application := range applications {
			if statuses[index] == http.StatusOK {
				assert.Equal(t, [3]int{1, 1, 1}, countEffects(d, application))
			}
		}
		assert.Empty(t, listViolations(d.Server))
	})
}

func TestInterruptedSelectionTakesEffectOnceWhenRetried(t *testing.T) {
	runForEachFault(t, func(t *testing.T, d *deployment, f fault) {
		manager := d.CreateManager()
		application := insertApplicants(d.Server, manager, 1)[0]
		// A selection writes its notification last, so it waits here with its other rows written.
		barrier := holdLock(d.Server, "LOCK TABLE notifications IN SHARE MODE")
		interrupted := runInBackground(func() int { return trySelect(f.process.getClient(manager), application) })
		waitUntil(t, "the selection is blocked", func() bool {
			return d.CountRows("pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock' AND backend_xid IS NOT NULL") > 0
		})

		f.inject()
		require.Equal(t, f.expectedStatus, <-interrupted)
		barrier.Rollback()
		client := f.resume().getClient(manager)

		assert.Equal(t, [3]int{}, countEffects(d, application))
		assert.Equal(t, http.StatusOK, retryUntilAvailable(t, func() int { return trySelect(client, application) }))
		assert.Equal(t, [3]int{1, 1, 1}, countEffects(d, application))
		assert.Empty(t, listViolations(d.Server))
	})
}
