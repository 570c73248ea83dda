package timesheet_test

import (
	"encoding/csv"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

func (f fixture) exportJanuary() string {
	return string(f.manager.Get("/timesheets/export?month=2027-01").RequireStatus(http.StatusOK).Body)
}

// exportRows returns the records after the header.
func (f fixture) exportRows() [][]string {
	records, err := csv.NewReader(strings.NewReader(f.exportJanuary())).ReadAll()
	require.NoError(f.T, err)
	return records[1:]
}

func TestEnglishExportHasByteOrderMarkAndCommas(t *testing.T) {
	f := newFixture(t)
	f.approveTimesheet(f.createEveningTimesheet())

	assert.Equal(t, "\ufeffLast name,First name,Licence number,Department,Type,Start,End,Break minutes,Worked minutes,Night minutes,Sunday minutes\r\n"+
		"Martin,Zoé,10101234567,Emergency,Replacement,2027-01-05 14:00,2027-01-05 22:00,0,480,60,0\r\n", f.exportJanuary())
}

func TestFrenchExportHasSemicolons(t *testing.T) {
	f := newFixture(t)
	f.approveTimesheet(f.createEveningTimesheet())
	f.manager.Patch("/me", api.UpdateMeRequest{Locale: new(api.LocaleFr)}).RequireStatus(http.StatusOK)

	assert.Contains(t, f.exportJanuary(), "\r\nMartin;Zoé;10101234567;Emergency;Remplacement;2027-01-05 14:00;2027-01-05 22:00;0;480;60;0\r\n")
}

func TestExportOmitsPendingAndNoShowTimesheets(t *testing.T) {
	f := newFixture(t)
	f.createTimesheet("2027-01-07T07:00:00+01:00", "2027-01-07T14:00:00+01:00")
	f.manager.Post(f.createEveningTimesheet()+"/no-show", nil).RequireStatus(http.StatusOK)

	assert.Empty(t, f.exportRows())
}

func TestExportHasEveryRowBeyondOnePage(t *testing.T) {
	f := newFixture(t)
	const rowCount = 120
	for index := range rowCount {
		start := parseTime(t, "2027-01-01T00:00:00+01:00").Add(time.Duration(index) * time.Hour)
		f.InsertConfirmedShift(f.manager, f.nurse, start.Format(time.RFC3339), start.Add(time.Hour).Format(time.RFC3339))
	}
	f.RunJobs()
	f.manager.Post("/timesheets/approve", api.ApproveAllRequest{Month: "2027-01"}).RequireStatus(http.StatusOK)

	assert.Len(t, f.exportRows(), rowCount)
}

func TestExportedTextNeverRunsAsFormula(t *testing.T) {
	f := newFixture(t)
	f.approveTimesheet(f.createEveningTimesheet(func(offer *model.Offer) { offer.Department = `Ward "B";=1+1` }))
	f.Exec("UPDATE profiles SET last_name = '=SUM(A1)', first_name = ?, licence_number = '-2+3'", "@Anne-Lise")

	assert.Equal(t, []string{"'=SUM(A1)", "'@Anne-Lise", "'-2+3", `Ward "B";'=1+1`}, f.exportRows()[0][:4])
}

func TestPurgedProfessionalLeavesApprovedHoursWithoutName(t *testing.T) {
	f := newFixture(t)
	f.approveTimesheet(f.createEveningTimesheet())
	f.nurse.Delete("/me").RequireStatus(http.StatusOK)
	f.Clock.Advance(30 * 24 * time.Hour)

	f.RunJobs()

	assert.Equal(t, [][]string{{"", "", "", "Emergency", "Replacement", "2027-01-05 14:00", "2027-01-05 22:00", "0", "480", "60", "0"}}, f.exportRows())
}
