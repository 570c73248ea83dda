package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/clock"
	"wardline/server/internal/institution"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

type moderationCommand struct {
	run     func(*institution.Service, context.Context, uuid.UUID) (model.Institution, error)
	outcome string
}

var moderationCommands = map[string]moderationCommand{
	"verify":    {(*institution.Service).Verify, "is verified"},
	"suspend":   {(*institution.Service).Suspend, "is suspended"},
	"unsuspend": {(*institution.Service).LiftSuspension, "is not suspended"},
}

func runInstitutionCommand(ctx context.Context, arguments, environment []string, output io.Writer) error {
	if slices.Equal(arguments, []string{"list"}) {
		return runWithDatabase(ctx, environment, func(db *gorm.DB) error { return printInstitutions(ctx, newInstitutionService(db), output) })
	}
	if len(arguments) != 2 {
		return errors.New(usage)
	}
	command, isKnown := moderationCommands[arguments[0]]
	if !isKnown {
		return errors.New(usage)
	}
	institutionID, err := uuid.Parse(arguments[1])
	if err != nil {
		return fmt.Errorf("ID %q is not a UUID: see \"wardline institutions list\"", arguments[1])
	}
	return runWithDatabase(ctx, environment, func(db *gorm.DB) error {
		moderated, err := command.run(newInstitutionService(db), ctx, institutionID)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(output, "%s (%s) %s\n", moderated.Name, moderated.Address, command.outcome)
		return err
	})
}

// newInstitutionService announces through PostgreSQL, so running replicas deliver a command's notifications.
func newInstitutionService(db *gorm.DB) *institution.Service {
	return &institution.Service{DB: db, Clock: clock.System{}, Notifier: &notification.PostgresNotifier{DB: db}}
}

func printInstitutions(ctx context.Context, institutions *institution.Service, output io.Writer) error {
	summaries, err := institutions.ListSummaries(ctx)
	if err != nil {
		return err
	}
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "ID\tSTATUS\tCREATED\tMEMBERS\tNAME\tADDRESS\tPHONE\tMANAGERS")
	for _, row := range summaries {
		fmt.Fprintf(table, "%s\t%s\t%s\t%d\t%s\t%s\t%s\t%s\n", row.ID, describeStatus(row.Institution), row.CreatedAt.Format(time.DateOnly),
			row.MemberCount, row.Name, row.Address, *cmp.Or(row.Phone, new("-")), row.ManagerEmails)
	}
	return table.Flush()
}

func describeStatus(stored model.Institution) string {
	switch {
	case stored.SuspendedAt != nil:
		return "suspended"
	case stored.VerifiedAt != nil:
		return "verified"
	default:
		return "unverified"
	}
}
