package testsupport

import (
	"fmt"
	"strings"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/pierrre/geohash"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// Password is the password of every account that a fixture creates.
const Password = "correct horse battery"

var fixtureCounter atomic.Int64

// Account is a signed-in user.
type Account struct {
	*Client
	ID    uuid.UUID
	Email string
	// InstitutionID is the institution that a manager manages.
	InstitutionID uuid.UUID
}

// CreateUser inserts an English-speaking account in Paris, without a profile or an institution.
func (s *Server) CreateUser(role api.Role, changes ...func(*model.User)) *Account {
	s.T.Helper()
	accounts := s.App.Services.Accounts
	passwordHash, err := accounts.HashPassword(Password)
	require.NoError(s.T, err)
	user := insertWithChanges(s, changes, model.User{
		ID:           model.NewID(),
		Role:         role,
		Email:        fmt.Sprintf("%s%d@example.org", role, fixtureCounter.Add(1)),
		PasswordHash: passwordHash,
		Locale:       api.LocaleEn,
		TimeZone:     "Europe/Paris",
		PushEnabled:  true,
		CreatedAt:    s.Clock.Now(),
	})
	token, err := accounts.CreateSession(s.DB, user.ID, s.Clock.Now())
	require.NoError(s.T, err)
	return &Account{Client: s.Anonymous.WithToken(token), ID: user.ID, Email: user.Email}
}

// CreateProfessional inserts the nurse Zoé Martin, with a profile and no document.
func (s *Server) CreateProfessional(changes ...func(*model.Profile)) *Account {
	s.T.Helper()
	professional := s.CreateUser(api.RoleProfessional)
	insertWithChanges(s, changes, model.Profile{
		UserID:        professional.ID,
		FirstName:     "Zoé",
		LastName:      "Martin",
		Profession:    api.ProfessionNurse,
		Phone:         "+33639980001",
		LicenceNumber: "10101234567",
	})
	return professional
}

// CreateManager inserts a clinic in Lyon and its manager, Claire Dubois.
func (s *Server) CreateManager(changes ...func(*model.Institution)) *Account {
	s.T.Helper()
	const lat, lon = 45.764, 4.8357
	institution := insertWithChanges(s, changes, model.Institution{
		ID:        model.NewID(),
		Name:      "Clinique des Tilleuls",
		Kind:      api.InstitutionKindClinic,
		Sector:    api.SectorPrivate,
		Address:   "12 rue des Tilleuls, Lyon",
		Lat:       lat,
		Lon:       lon,
		Geohash:   geohash.Encode(lat, lon, 9),
		TimeZone:  "Europe/Paris",
		Phone:     new("+33465710001"),
		Currency:  "EUR",
		JoinCode:  generateJoinCode(),
		CreatedAt: s.Clock.Now(),
	})
	return s.createManagerOf(institution.ID, "Claire Dubois")
}

// CreateCoManager inserts Marc Lefèvre as another manager of manager's institution.
func (s *Server) CreateCoManager(manager *Account) *Account {
	s.T.Helper()
	return s.createManagerOf(manager.InstitutionID, "Marc Lefèvre")
}

// CreateMember inserts a professional whom manager's institution has accepted.
func (s *Server) CreateMember(manager *Account, changes ...func(*model.Profile)) *Account {
	s.T.Helper()
	professional := s.CreateProfessional(changes...)
	s.CreateMembership(professional, manager, api.MembershipStatusAccepted)
	return professional
}

// CreateMembership inserts a membership of professional in manager's institution.
func (s *Server) CreateMembership(professional, manager *Account, status api.MembershipStatus) model.Membership {
	s.T.Helper()
	membership := model.Membership{
		ID:            model.NewID(),
		InstitutionID: manager.InstitutionID,
		UserID:        professional.ID,
		Status:        status,
		Via:           api.MembershipViaCode,
		CreatedAt:     s.Clock.Now(),
	}
	if status != api.MembershipStatusPending {
		membership.DecidedAt = new(s.Clock.Now())
	}
	s.Insert(&membership)
	return membership
}

// DocumentContent is the file of every document that CreateDocument stores.
const DocumentContent = "%PDF-1.4\n%%EOF\n"

// CreateDocument inserts an uploaded diploma without an expiry date, and stores its file.
func (s *Server) CreateDocument(owner *Account, changes ...func(*model.Document)) model.Document {
	s.T.Helper()
	document := insertWithChanges(s, changes, model.Document{
		ID:         model.NewID(),
		UserID:     owner.ID,
		Type:       api.DocumentTypeDiploma,
		StorageKey: uuid.New(),
		Mime:       "application/pdf",
		SizeBytes:  len(DocumentContent),
		Status:     api.DocumentStatusUploaded,
		CreatedAt:  s.Clock.Now(),
	})
	require.NoError(s.T, s.Files.Put(s.T.Context(), document.StorageKey, strings.NewReader(DocumentContent)))
	return document
}

// Insert inserts the model, or slice of models, that row points to.
func (s *Server) Insert(row any) {
	s.T.Helper()
	require.NoError(s.T, s.DB.Create(row).Error)
}

// Exec runs one SQL statement.
func (s *Server) Exec(statement string, arguments ...any) {
	s.T.Helper()
	require.NoError(s.T, s.DB.Exec(statement, arguments...).Error)
}

// CountRows counts the rows of table that match condition.
func (s *Server) CountRows(table, condition string, arguments ...any) int {
	s.T.Helper()
	var rowCount int64
	require.NoError(s.T, s.DB.Table(table).Where(condition, arguments...).Count(&rowCount).Error)
	return int(rowCount)
}

func (s *Server) createManagerOf(institutionID uuid.UUID, displayName string) *Account {
	s.T.Helper()
	manager := s.CreateUser(api.RoleManager, func(user *model.User) {
		user.InstitutionID, user.DisplayName = &institutionID, &displayName
	})
	manager.InstitutionID = institutionID
	return manager
}

func insertWithChanges[Row any](server *Server, changes []func(*Row), row Row) Row {
	server.T.Helper()
	for _, change := range changes {
		change(&row)
	}
	server.Insert(&row)
	return row
}

// generateJoinCode returns a different code of the join-code alphabet on each call.
func generateJoinCode() string {
	return strings.NewReplacer("0", "A", "1", "B").Replace(fmt.Sprintf("T%05d", fixtureCounter.Add(1)))
}
