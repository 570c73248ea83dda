package faults_test

import (
	"cmp"
	"net/http"
	"os"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server"
	"wardline/server/internal/testsupport"
)

// maxExtraRounds bounds the rounds that wait for an outcome which depends on the interleaving.
const maxExtraRounds = 40

type route struct{ method, path string }

// listRoutes returns the routes of openapi.yaml by operation id.
func listRoutes(t *testing.T) map[string]route {
	contract, err := server.LoadContract()
	require.NoError(t, err)
	routes := map[string]route{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			routes[operation.OperationID] = route{method, path}
		}
	}
	return routes
}

func TestMixHasEveryWrite(t *testing.T) {
	t.Parallel()
	for operationID, route := range listRoutes(t) {
		_, hasEntry := writes[operationID]
		assert.True(t, hasEntry || route.method == http.MethodGet, "writes has no entry for %s", operationID)
	}
}

// For a longer run: MIX_SEED=2 MIX_ROUNDS=200 go test -run TestMixKeepsInvariants ./internal/faults
func TestMixKeepsInvariants(t *testing.T) {
	t.Parallel()
	roundCount, err := strconv.Atoi(cmp.Or(os.Getenv("MIX_ROUNDS"), "6"))
	require.NoError(t, err, "MIX_ROUNDS")
	m := newMix(t)

	for round := 0; round < roundCount || len(m.listUnsuccessfulWrites()) > 0; round++ {
		require.Less(t, round, roundCount+maxExtraRounds, "writes that never succeeded: %v", m.listUnsuccessfulWrites())
		require.Empty(t, m.runRound(), "round %d", round)
	}

	t.Logf("successful requests: %v", m.successCounts)
	assertNoOrphanFile(m.Server)
}

func TestMixViolatesInvariantsWithoutRowLocks(t *testing.T) {
	t.Parallel()
	m := newMix(t, removeRowLocks(t))

	var violations []string
	for round := 0; round < maxExtraRounds && len(violations) == 0; round++ {
		m.runRound()
		violations = listViolations(m.Server, m.exemptOfferIDs...)
	}

	assert.NotEmpty(t, violations)
	t.Logf("violations: %v", violations)
}

func assertNoOrphanFile(server *testsupport.Server) {
	server.RunJobs()
	assert.Equal(server.T, server.CountRows("documents", "status = 'uploaded'"), server.Files.CountFiles())
}
