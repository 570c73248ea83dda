package faults_test

import (
	"cmp"
	"errors"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"os"
	"slices"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/app"
	"wardline/server/internal/institution"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

const (
	clientCount = 32
	// A request is for one of this many newest targets, so that clients contend for the same rows.
	targetCount = 16
)

// mix sends every write to two replicas from clientCount clients, while the clock moves and the jobs
// and operator commands run. The seed fixes each client's sequence, but not how the clients interleave.
type mix struct {
	*testsupport.Server
	replicas []*testsupport.Server
	routes   map[string]route
	random   *rand.Rand

	invitationCode atomic.Pointer[string]
	// No real upload lasts for hours, so the clock does not move during one.
	clockMutex     sync.RWMutex
	exemptOfferIDs []uuid.UUID

	resultMutex   sync.Mutex
	successCounts map[string]int
	failures      []string
}

// step is one request, clock move, job run or operator command.
type step func(replica *testsupport.Server, random *rand.Rand) error

func newMix(t *testing.T, options ...func(*app.Dependencies)) *mix {
	seed, err := strconv.ParseUint(cmp.Or(os.Getenv("MIX_SEED"), "1"), 10, 64)
	require.NoError(t, err, "MIX_SEED")
	server := testsupport.NewServer(t, options...)
	m := &mix{
		Server:        server,
		replicas:      []*testsupport.Server{server, server.StartReplica(options...)},
		routes:        listRoutes(t),
		random:        rand.New(rand.NewPCG(seed, 0)),
		successCounts: map[string]int{},
	}
	m.invitationCode.Store(new("AAAAAAAAAA"))
	m.addInstitution()
	return m
}

// runRound returns the failures so far and the invariants that are violated at its end.
func (m *mix) runRound() []string {
	m.addInstitution()
	m.makePurgesDue()
	steps := m.listSteps()
	m.random.Shuffle(len(steps), func(a, b int) { steps[a], steps[b] = steps[b], steps[a] })

	var clients sync.WaitGroup
	for clientIndex := range clientCount {
		replica, random := m.replicas[clientIndex%len(m.replicas)], rand.New(rand.NewPCG(m.random.Uint64(), 0))
		clients.Go(func() {
			for stepIndex := clientIndex; stepIndex < len(steps); stepIndex += clientCount {
				if err := steps[stepIndex](replica, random); err != nil {
					m.resultMutex.Lock()
					m.failures = append(m.failures, err.Error())
					m.resultMutex.Unlock()
				}
			}
		})
	}
	clients.Wait()
	return slices.Concat(m.failures, listViolations(m.Server, m.exemptOfferIDs...))
}

func (m *mix) listUnsuccessfulWrites() []string {
	return slices.DeleteFunc(slices.Sorted(maps.Keys(writes)), func(operationID string) bool { return m.successCounts[operationID] > 0 })
}

// addInstitution replaces what deletions remove. Half of its members also belong to an earlier one.
func (m *mix) addInstitution() {
	const newMemberCount = 4
	manager := m.CreateManager()
	m.CreateCoManager(manager)
	m.CreateUser(api.RoleManager)
	var earlierIDs []uuid.UUID
	require.NoError(m.T, m.DB.Table("users").Where("id IN (SELECT user_id FROM profiles) AND deletion_requested_at IS NULL").
		Order("id DESC").Limit(newMemberCount).Pluck("id", &earlierIDs).Error)
	for _, userID := range earlierIDs {
		m.CreateMembership(&testsupport.Account{ID: userID}, manager, api.MembershipStatusAccepted)
	}
	yesterday := m.Clock.Now().AddDate(0, 0, -1).Format(time.DateOnly)
	offers := []model.Offer{m.InsertOpenOffer(manager), m.InsertOpenOffer(manager)}
	m.Exec("UPDATE offers SET seats = 3 WHERE institution_id = ?", manager.InstitutionID)
	for index := range newMemberCount {
		member := m.CreateMember(manager)
		m.CreateDocument(member)
		m.InsertConfirmedShift(manager, member, yesterday+"T07:00:00Z", yesterday+"T15:00:00Z")
		m.InsertApplication(member, offers[index%len(offers)], api.ApplicationStatusApplied)
	}
}

// makePurgesDue ages the deletions of earlier rounds by 30 days, so that this round's jobs purge them.
func (m *mix) makePurgesDue() {
	var offerIDs []uuid.UUID
	require.NoError(m.T, m.DB.Raw(`
		WITH due AS (
			UPDATE users SET deletion_requested_at = deletion_requested_at - interval '30 days'
			WHERE deletion_requested_at IS NOT NULL
				AND id NOT IN (SELECT user_id FROM applications WHERE status = 'selected' AND NOT has_timesheet)
			RETURNING id)
		SELECT offer_id FROM applications JOIN due ON due.id = user_id WHERE status = 'selected'`).Scan(&offerIDs).Error)
	m.exemptOfferIDs = append(m.exemptOfferIDs, offerIDs...)
}

func (m *mix) listSteps() []step {
	steps := append(slices.Repeat([]step{m.advanceClock, m.runJobs}, 4), m.moderateInstitution)
	for _, operationID := range slices.Sorted(maps.Keys(writes)) {
		sendWrite := func(replica *testsupport.Server, random *rand.Rand) error {
			return m.sendWrite(replica, random, operationID)
		}
		steps = append(steps, slices.Repeat([]step{sendWrite}, writes[operationID].weight)...)
	}
	return steps
}

func (m *mix) advanceClock(_ *testsupport.Server, random *rand.Rand) error {
	m.clockMutex.Lock()
	defer m.clockMutex.Unlock()
	m.Clock.Advance(pick(random, 3*time.Minute, 5*time.Hour, 11*time.Hour))
	return nil
}

func (m *mix) runJobs(replica *testsupport.Server, _ *rand.Rand) error {
	return replica.App.RunJobsOnce(m.T.Context())
}

func (m *mix) moderateInstitution(replica *testsupport.Server, random *rand.Rand) error {
	chosen, isFound, err := pickTarget(replica, random, managers)
	if !isFound {
		return err
	}
	ctx, institutions := m.T.Context(), replica.App.Services.Institutions
	_, verifyErr := institutions.Verify(ctx, chosen.ID)
	_, suspendErr := institutions.Suspend(ctx, chosen.ID)
	_, liftErr := institutions.LiftSuspension(ctx, chosen.ID)
	return errors.Join(slices.DeleteFunc([]error{verifyErr, suspendErr, liftErr}, func(err error) bool {
		return errors.Is(err, institution.ErrNotOpen)
	})...)
}

func (m *mix) sendWrite(replica *testsupport.Server, random *rand.Rand, operationID string) error {
	chosen, isFound, err := pickTarget(replica, random, writes[operationID].targets)
	if !isFound {
		return err
	}
	// A session per request keeps sign-outs and password resets from locking accounts out of the mix.
	token, err := replica.App.Services.Accounts.CreateSession(replica.DB, chosen.ActorID, m.Clock.Now())
	if err != nil {
		return err
	}
	response := m.sendRequest(replica.Anonymous.WithToken(token), operationID, draw{chosen, m, random})
	if response.Status >= http.StatusInternalServerError {
		return fmt.Errorf("%s", response)
	}
	if response.Status/100 == 2 {
		m.recordSuccess(operationID, response)
	}
	return nil
}

func (m *mix) sendRequest(client *testsupport.Client, operationID string, drawn draw) *testsupport.Response {
	if operationID == "uploadDocument" {
		m.clockMutex.RLock()
		defer m.clockMutex.RUnlock()
		return sendUpload(client, model.NewID(), testsupport.DocumentContent)
	}
	var body any
	if buildBody := writes[operationID].buildBody; buildBody != nil {
		body = buildBody(drawn)
	}
	path := strings.NewReplacer("{id}", drawn.ID.String(), "{userId}", drawn.OtherID.String()).Replace(m.routes[operationID].path)
	return client.SendJSON(m.routes[operationID].method, path, body)
}

func (m *mix) recordSuccess(operationID string, response *testsupport.Response) {
	if operationID == "createInvitation" {
		m.invitationCode.Store(new(testsupport.Decode[api.Invitation](response).Code))
	}
	m.resultMutex.Lock()
	defer m.resultMutex.Unlock()
	m.successCounts[operationID]++
}

// pickTarget leaves out deleted callers: a purge 30 days later cannot overtake their request.
func pickTarget(replica *testsupport.Server, random *rand.Rand, query string) (chosen target, isFound bool, err error) {
	var targets []target
	err = replica.DB.Raw(`SELECT * FROM (`+query+`) AS targets
		WHERE actor_id IN (SELECT id FROM users WHERE deletion_requested_at IS NULL)
		ORDER BY id DESC, actor_id LIMIT ?`, targetCount).Scan(&targets).Error
	if err != nil || len(targets) == 0 {
		return target{}, false, err
	}
	return pick(random, targets...), true, nil
}
