package seed

import (
	"fmt"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

const (
	nurse     = api.ProfessionNurse
	assistant = api.ProfessionNursingAssistant
	other     = api.ProfessionOther
)

var professionalFixtures = []struct {
	key, login, firstName, lastName string
	profession                      api.Profession
}{
	{"lea", "nurse", "Léa", "Martin", nurse},
	{"karim", "assistant", "Karim", "Bensaïd", assistant},
	{"noemie", "newcomer", "Noémie", "Garnier", nurse},
	{"amina", "amina.benali", "Amina", "Benali", nurse},
	{"thomas", "thomas.nguyen", "Thomas", "Nguyen", nurse},
	{"sofia", "sofia.duarte", "Sofia", "Duarte", nurse},
	{"camille", "camille.rousseau", "Camille", "Rousseau", nurse},
	{"hugo", "hugo.lefevre", "Hugo", "Lefèvre", nurse},
	{"ines", "ines.kaci", "Inès", "Kaci", nurse},
	{"julien", "julien.moreau", "Julien", "Moreau", nurse},
	{"zoe", "zoe.lambert", "Zoé", "Lambert", nurse},
	{"chloe", "chloe.girard", "Chloé", "Girard", assistant},
	{"yanis", "yanis.mercier", "Yanis", "Mercier", assistant},
	{"fatou", "fatou.diallo", "Fatou", "Diallo", assistant},
	{"elodie", "elodie.faure", "Élodie", "Faure", other},
	{"mathis", "mathis.bonnet", "Mathis", "Bonnet", nurse},
	{"marie", "marie-charlotte.delacroix", "Marie-Charlotte", "Delacroix-Saint-Aubin", assistant},
	{"nadia", "nadia.cherif", "Nadia", "Chérif", nurse},
	{"lucas", "lucas.petit", "Lucas", "Petit", nurse},
	{"manon", "manon.leroy", "Manon", "Leroy", assistant},
	{"pauline", "pauline.vidal", "Pauline", "Vidal", nurse},
}

func (d *dataset) addProfessionals() {
	usersByKey := map[string]*model.User{}
	for index, fixture := range professionalFixtures {
		user := d.addUser(api.RoleProfessional, fixture.login)
		profile := &model.Profile{
			UserID: user.ID, FirstName: fixture.firstName, LastName: fixture.lastName, Profession: fixture.profession,
			LicenceNumber: fmt.Sprintf("1010%07d", 4821730+index*7919),
			// 06 39 98 is a range that the French regulator reserves for fiction.
			Phone: fmt.Sprintf("+3363998%04d", 1204+index*317),
		}
		usersByKey[fixture.key] = user
		d.profiles = append(d.profiles, profile)
		d.profilesByKey[fixture.key] = profile
	}

	d.profilesByKey["elodie"].ProfessionOther = new("Physiotherapist")
	usersByKey["amina"].Locale = api.LocaleFr
	usersByKey["amina"].MailUrgentOffers = true
	usersByKey["karim"].QuietStartMinute = new(22 * 60)
	usersByKey["karim"].QuietEndMinute = new(7 * 60)
	usersByKey["pauline"].DeletionRequestedAt = new(d.now.Add(-3 * day))
	for _, dayOffset := range []int{8, 9, 22, 23, 24} {
		d.unavailableDays = append(d.unavailableDays, unavailableDay{usersByKey["lea"].ID, d.today.AddDate(0, 0, dayOffset)})
	}
}
