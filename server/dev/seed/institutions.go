package seed

import (
	"fmt"

	"github.com/pierrre/geohash"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

const geohashPrecision = 9

type institutionFixture struct {
	key, name, address, joinCode string
	kind                         api.InstitutionKind
	sector                       api.Sector
	lat, lon                     float64
	managerName, managerLogin    string
	verified, suspended          bool
}

var institutionFixtures = []institutionFixture{
	{
		key: "tilleuls", name: "Hôpital des Tilleuls", address: "12 rue des Lilas, 69005 Lyon", joinCode: "TLLS42",
		kind: api.InstitutionKindHospital, sector: api.SectorPublic, lat: 45.7530, lon: 4.7960,
		managerName: "Claire Fontaine", managerLogin: "manager", verified: true,
	},
	{
		key: "belvedere", name: "Clinique du Belvédère", address: "4 montée des Cerisiers, 69600 Oullins", joinCode: "BELV73",
		kind: api.InstitutionKindClinic, sector: api.SectorPrivate, lat: 45.7140, lon: 4.8075,
		managerName: "Olivier Marchand", managerLogin: "olivier.marchand", verified: true,
	},
	{
		key: "glycines", name: "Résidence Les Glycines", address: "27 chemin des Vergers, 69530 Brignais", joinCode: "GLYC58",
		kind: api.InstitutionKindNursingHome, sector: api.SectorPrivate, lat: 45.6738, lon: 4.7541,
		managerName: "Nathalie Perrin", managerLogin: "nathalie.perrin", verified: true,
	},
	{
		key: "saules", name: "Centre de rééducation des Saules", address: "58 avenue des Tisserands, 69100 Villeurbanne", joinCode: "SAUL26",
		kind: api.InstitutionKindOther, sector: api.SectorPrivate, lat: 45.7719, lon: 4.8902,
		managerName: "Samir Haddad", managerLogin: "samir.haddad",
	},
	{
		key: "cedres", name: "Résidence des Trois Cèdres", address: "9 allée des Mésanges, 69300 Caluire-et-Cuire", joinCode: "CEDR39",
		kind: api.InstitutionKindNursingHome, sector: api.SectorPublic, lat: 45.7953, lon: 4.8472,
		managerName: "Hélène Roux", managerLogin: "helene.roux", verified: true,
	},
	{
		key: "etangs", name: "Clinique des Étangs", address: "3 rue des Hérons, 69330 Meyzieu", joinCode: "ETNG64",
		kind: api.InstitutionKindClinic, sector: api.SectorPrivate, lat: 45.7667, lon: 5.0036,
		managerName: "Paul Renaud", managerLogin: "paul.renaud",
	},
	{
		key: "coteaux", name: "Hôpital des Coteaux", address: "140 route des Vignes, 69400 Villefranche-sur-Saône", joinCode: "CTAX85",
		kind: api.InstitutionKindHospital, sector: api.SectorPublic, lat: 45.9899, lon: 4.7190,
		managerName: "Isabelle Chevalier", managerLogin: "isabelle.chevalier", verified: true,
	},
	{
		key: "rives", name: "Clinique des Deux Rives", address: "16 quai des Mariniers, 38200 Vienne", joinCode: "RVES97",
		kind: api.InstitutionKindClinic, sector: api.SectorPrivate, lat: 45.5256, lon: 4.8743,
		managerName: "Étienne Blanc", managerLogin: "etienne.blanc", verified: true,
	},
	{
		key: "bellerive", name: "Maison Bellerive", address: "2 impasse des Peupliers, 69700 Givors", joinCode: "BLRV23",
		kind: api.InstitutionKindNursingHome, sector: api.SectorPrivate, lat: 45.5906, lon: 4.7688,
		managerName: "Denis Morel", managerLogin: "suspended", suspended: true,
	},
}

func (d *dataset) addInstitutions() {
	for index, fixture := range institutionFixtures {
		institution := &model.Institution{
			ID: model.NewID(), Name: fixture.name, Kind: fixture.kind, Sector: fixture.sector, Address: fixture.address,
			Lat: fixture.lat, Lon: fixture.lon, Geohash: geohash.Encode(fixture.lat, fixture.lon, geohashPrecision),
			TimeZone: timeZone, Currency: "EUR", JoinCode: fixture.joinCode, CreatedAt: d.now.Add(-400 * day),
			// 04 65 71 is a range that the French regulator reserves for fiction.
			Phone: new(fmt.Sprintf("+3346571%04d", 2010+index*110)),
		}
		if fixture.verified {
			institution.VerifiedAt = new(d.now.Add(-390 * day))
		}
		if fixture.suspended {
			institution.SuspendedAt = new(d.now.Add(-6 * day))
		}
		d.institutions = append(d.institutions, institution)
		d.institutionsByKey[fixture.key] = institution
		d.managersByKey[fixture.key] = d.addManager(institution, fixture.managerName, fixture.managerLogin)
	}
	d.managersByKey[coManagerKey] = d.addManager(d.institutionsByKey["tilleuls"], "Marc Delorme", "marc.delorme")
}

// coManagerKey names the second manager of Hôpital des Tilleuls. The other managers have their institution's key.
const coManagerKey = "tilleuls-co-manager"

func (d *dataset) addManager(institution *model.Institution, name, login string) *model.User {
	manager := d.addUser(api.RoleManager, login)
	manager.DisplayName = &name
	manager.InstitutionID = &institution.ID
	return manager
}

func (d *dataset) addUser(role api.Role, login string) *model.User {
	user := &model.User{
		ID: model.NewID(), Role: role, Email: login + "@example.org", PasswordHash: d.passwordHash,
		Locale: api.LocaleEn, TimeZone: timeZone, PushEnabled: true, CreatedAt: d.now.Add(-400 * day),
	}
	d.users = append(d.users, user)
	return user
}
