package timesheet

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"regexp"
	"strconv"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

const (
	// Excel reads a file without a byte order mark in the system's legacy encoding.
	byteOrderMark = "\ufeff"
	csvTimeLayout = "2006-01-02 15:04"
)

// csvFormat is what depends on the manager's language. Excel splits on the language's list separator.
type csvFormat struct {
	separator  rune
	header     []string
	typeLabels map[api.OfferType]string
}

var csvFormats = map[api.Locale]csvFormat{
	api.LocaleEn: {
		separator: ',',
		header: []string{
			"Last name", "First name", "Licence number", "Department", "Type", "Start", "End",
			"Break minutes", "Worked minutes", "Night minutes", "Sunday minutes",
		},
		typeLabels: map[api.OfferType]string{
			api.OfferTypeReplacement: "Replacement", api.OfferTypeOneOff: "One-off", api.OfferTypeOvertime: "Overtime",
		},
	},
	api.LocaleFr: {
		separator: ';',
		header: []string{
			"Nom", "Prénom", "Numéro professionnel", "Service", "Type", "Début", "Fin",
			"Minutes de pause", "Minutes travaillées", "Minutes de nuit", "Minutes du dimanche",
		},
		typeLabels: map[api.OfferType]string{
			api.OfferTypeReplacement: "Remplacement", api.OfferTypeOneOff: "Ponctuelle", api.OfferTypeOvertime: "Heures supplémentaires",
		},
	},
}

// formulaStart matches a formula prefix at the start of a value, or after any character on which a
// spreadsheet set to another language would split it.
var formulaStart = regexp.MustCompile(`(^|[,;\t\r\n])([\s"]*[-=+@＝＋－＠])`)

// Export returns the month's approved timesheets as CSV, earliest first, in the actor's language.
func (s *Service) Export(ctx context.Context, actor model.Actor, month string) (*bytes.Buffer, error) {
	firstDate, err := parseMonth(month)
	if err != nil {
		return nil, err
	}
	query, err := queryMonth(s.DB.WithContext(ctx), actor, firstDate)
	if err != nil {
		return nil, err
	}
	rows, err := database.ScanRows[detailedRow](selectDetails(query).Where("timesheets.status = 'approved'").Order(chronologicalOrder))
	if err != nil {
		return nil, fmt.Errorf("export timesheets of %s: %w", month, err)
	}

	format := csvFormats[actor.Locale]
	records := [][]string{format.header}
	for _, row := range rows {
		timesheet, err := row.toAPI()
		if err != nil {
			return nil, err
		}
		records = append(records, []string{
			escapeCell(row.LastName), escapeCell(row.FirstName), escapeCell(row.LicenceNumber), escapeCell(&row.Department),
			format.typeLabels[timesheet.Type], timesheet.Start.Format(csvTimeLayout), timesheet.End.Format(csvTimeLayout),
			strconv.Itoa(timesheet.BreakMinutes), strconv.Itoa(timesheet.WorkedMinutes),
			strconv.Itoa(timesheet.NightMinutes), strconv.Itoa(timesheet.SundayMinutes),
		})
	}
	file := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(file)
	writer.Comma, writer.UseCRLF = format.separator, true
	return file, writer.WriteAll(records)
}

// escapeCell puts an apostrophe before whatever a spreadsheet could run as a formula. A nil text,
// from a purged account, is an empty cell.
func escapeCell(text *string) string {
	if text == nil {
		return ""
	}
	return formulaStart.ReplaceAllString(*text, "$1'$2")
}
