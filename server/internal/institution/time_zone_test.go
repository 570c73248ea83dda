package institution_test

import (
	"testing"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

// newServerWithoutTimeZone shadows timezone() with one that fails for name, as the built-in does
// when PostgreSQL's time zone database is older than Go's.
func newServerWithoutTimeZone(t *testing.T, name string) *testsupport.Server {
	server := testsupport.NewServer(t)
	server.Exec(`CREATE FUNCTION timezone(zone text, instant timestamptz) RETURNS timestamp LANGUAGE sql
		RETURN pg_catalog.timezone(replace(zone, '` + name + `', 'Unknown/Zone'), instant)`)
	server.Exec("ALTER DATABASE " + server.DB.Migrator().CurrentDatabase() + " SET search_path = public, pg_catalog")
	// Only new connections have that search_path.
	return server.StartReplica()
}

func TestCreateRefusesTimeZoneThatPostgreSQLLacks(t *testing.T) {
	t.Parallel()
	manager := newServerWithoutTimeZone(t, "Europe/Kyiv").CreateUser(api.RoleManager)

	response := manager.Post("/institutions", api.CreateInstitutionRequest{
		Name: "Les Cèdres", Kind: api.InstitutionKindClinic, Sector: api.SectorPrivate, Address: "Kyiv", Lat: 50.45, Lon: 30.52, TimeZone: "Europe/Kyiv",
	})

	response.RequireFieldError("timeZone", api.FieldErrorCodeInvalidTimeZone)
}

func TestUpdateRefusesTimeZoneThatPostgreSQLLacks(t *testing.T) {
	t.Parallel()
	manager := newServerWithoutTimeZone(t, "Europe/Kyiv").CreateManager()

	response := manager.Patch("/institutions/"+manager.InstitutionID.String(), api.UpdateInstitutionRequest{TimeZone: new("Europe/Kyiv")})

	response.RequireFieldError("timeZone", api.FieldErrorCodeInvalidTimeZone)
}
