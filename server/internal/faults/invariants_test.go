package faults_test

import (
	"fmt"
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/app"
	"wardline/server/internal/testsupport"
)

// invariants holds, for each rule, the query of the ids of the rows that violate it.
var invariants = map[string]string{
	"filled equals the selected count": `
		SELECT id FROM offers o
		WHERE id NOT IN @exemptOfferIDs AND filled <> (SELECT count(*) FROM applications WHERE offer_id = o.id AND status = 'selected')`,
	"an offer's status follows its seats": `
		SELECT id FROM offers
		WHERE status = 'open' AND filled = seats OR status = 'filled' AND filled < seats OR status IN ('draft', 'cancelled') AND filled > 0`,
	"confirmed shifts do not overlap": `
		WITH shifts AS (
			SELECT a.id, a.user_id, tstzrange(o.starts_at, o.ends_at) AS period
			FROM applications a JOIN offers o ON o.id = a.offer_id WHERE a.status = 'selected')
		SELECT a.id FROM shifts a JOIN shifts b ON a.id < b.id AND a.user_id = b.user_id AND a.period && b.period`,
	"only members of the offer's profession apply": `
		SELECT a.id FROM applications a JOIN offers o ON o.id = a.offer_id
		WHERE a.status IN ('applied', 'selected') AND o.starts_at > @now AND NOT EXISTS (
			SELECT FROM memberships m JOIN profiles p USING (user_id)
			WHERE user_id = a.user_id AND m.institution_id = o.institution_id AND m.status = 'accepted' AND p.profession = o.profession)`,
	"only open offers have pending applications": `
		SELECT a.id FROM applications a JOIN offers o ON o.id = a.offer_id WHERE a.status = 'applied' AND o.status <> 'open'`,
	"only listed institutions have future offers": `
		SELECT o.id FROM offers o JOIN institutions i ON i.id = o.institution_id
		WHERE o.status IN ('open', 'filled') AND o.starts_at > @now AND (i.closed_at IS NOT NULL OR i.suspended_at IS NOT NULL)`,
	"an institution is closed exactly when it has no manager": `
		SELECT id FROM institutions i WHERE (closed_at IS NOT NULL) = EXISTS (SELECT FROM users WHERE institution_id = i.id)`,
	"deleted accounts and closed institutions have no active membership": `
		SELECT m.id FROM memberships m JOIN users u ON u.id = m.user_id JOIN institutions i ON i.id = m.institution_id
		WHERE m.status IN ('pending', 'accepted') AND (u.deletion_requested_at IS NOT NULL OR i.closed_at IS NOT NULL)`,
}

// listViolations needs a server without a request in progress. exemptOfferIDs are past offers,
// which keep their filled count when a selected professional is purged.
func listViolations(server *testsupport.Server, exemptOfferIDs ...uuid.UUID) []string {
	server.T.Helper()
	// NOT IN is never true for the NULL that GORM writes for an empty list.
	arguments := object{"now": server.Clock.Now(), "exemptOfferIDs": append([]uuid.UUID{uuid.Nil}, exemptOfferIDs...)}
	var violations []string
	for rule, query := range invariants {
		var rowIDs []uuid.UUID
		require.NoError(server.T, server.DB.Raw("?", clause.NamedExpr{SQL: query, Vars: []any{arguments}}).Scan(&rowIDs).Error, rule)
		if len(rowIDs) > 0 {
			violations = append(violations, fmt.Sprintf("%s: violated by %v", rule, rowIDs))
		}
	}
	return violations
}

var lockingClausePattern = regexp.MustCompile(`\bFOR (NO KEY UPDATE|UPDATE|KEY SHARE|SHARE)( OF \w+(, \w+)*)?( SKIP LOCKED)?`)

// removeRowLocks is a server option that strips the locking clause from every statement.
func removeRowLocks(t *testing.T) func(*app.Dependencies) {
	stripLockingClause := func(db *gorm.DB) {
		delete(db.Statement.Clauses, "FOR")
		statement := lockingClausePattern.ReplaceAllString(db.Statement.SQL.String(), "")
		db.Statement.SQL.Reset()
		db.Statement.SQL.WriteString(statement)
	}
	return func(dependencies *app.Dependencies) {
		callbacks := dependencies.DB.Callback()
		require.NoError(t, callbacks.Query().Before("gorm:query").Register("remove_row_locks", stripLockingClause))
		require.NoError(t, callbacks.Row().Before("gorm:row").Register("remove_row_locks", stripLockingClause))
		require.NoError(t, callbacks.Raw().Before("gorm:raw").Register("remove_row_locks", stripLockingClause))
	}
}

// raceSelections makes two selections on one offer start before either writes.
func raceSelections(server *testsupport.Server) {
	manager := server.CreateManager()
	applications := insertApplicants(server, manager, 2)
	barrier := holdLock(server, "LOCK TABLE offers IN SHARE MODE")
	first := runInBackground(func() int { return trySelect(manager.Client, applications[0]) })
	second := runInBackground(func() int { return trySelect(manager.Client, applications[1]) })
	waitForBlockedStatements(server, 2)
	barrier.Rollback()
	require.Equal(server.T, []int{http.StatusOK, http.StatusOK}, []int{<-first, <-second})
}

// raceApplicationAndRemoval removes a member whose application has passed its checks.
func raceApplicationAndRemoval(server *testsupport.Server) {
	manager, nurse := server.CreateManager(), server.CreateProfessional()
	membership, offer := server.CreateMembership(nurse, manager, api.MembershipStatusAccepted), server.InsertOpenOffer(manager)
	barrier := holdLock(server, "LOCK TABLE notifications IN SHARE MODE")
	applied := runInBackground(func() *testsupport.Response { return nurse.Post("/offers/"+offer.ID.String()+"/apply", nil) })
	waitForBlockedStatements(server, 1)
	removed := runInBackground(func() *testsupport.Response {
		return manager.Patch("/memberships/"+membership.ID.String(), object{"status": "left"})
	})
	waitForBlockedStatements(server, 2)
	barrier.Rollback()
	(<-applied).RequireStatus(http.StatusOK)
	(<-removed).RequireStatus(http.StatusOK)
}

func TestInvariantsDependOnRowLocks(t *testing.T) {
	t.Parallel()
	for rule, runRace := range map[string]func(*testsupport.Server){
		"filled equals the selected count":             raceSelections,
		"only members of the offer's profession apply": raceApplicationAndRemoval,
	} {
		t.Run(rule+" with locks", func(t *testing.T) {
			server := testsupport.NewServer(t)

			runRace(server)

			assert.Empty(t, listViolations(server))
		})
		t.Run(rule+" without locks", func(t *testing.T) {
			server := testsupport.NewServer(t, removeRowLocks(t))

			runRace(server)

			assert.Contains(t, fmt.Sprint(listViolations(server)), rule)
		})
	}
}
