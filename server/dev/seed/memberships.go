package seed

import (
	"time"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

func (d *dataset) addMemberships() {
	d.addMembers("tilleuls", "lea", "karim", "amina", "thomas", "sofia", "camille", "hugo", "ines", "julien", "zoe", "chloe", "yanis", "fatou", "elodie")
	d.addMembers("belvedere", "lea", "thomas", "hugo", "zoe", "chloe")
	d.addMembers("glycines", "lea", "sofia", "fatou")
	d.addMembership("glycines", "karim", api.MembershipStatusAccepted, 20*day).Muted = true
	d.addMembership("bellerive", "karim", api.MembershipStatusAccepted, 100*day)

	d.addMembership("tilleuls", "mathis", api.MembershipStatusPending, 2*day)
	d.addMembership("tilleuls", "marie", api.MembershipStatusPending, day)
	d.addMembership("tilleuls", "nadia", api.MembershipStatusPending, 3*time.Hour).Via = api.MembershipViaNearby
	d.addMembership("saules", "lea", api.MembershipStatusPending, 2*day).Via = api.MembershipViaNearby

	d.addMembership("tilleuls", "lucas", api.MembershipStatusRefused, 12*day).RefusalReason = new("The diploma is unreadable.")
	d.addMembership("coteaux", "lea", api.MembershipStatusRefused, 9*day).RefusalReason = new("Our pool of nurses is full for now.")

	d.addMembership("tilleuls", "manon", api.MembershipStatusLeft, 25*day)
	d.addMembership("tilleuls", "pauline", api.MembershipStatusLeft, 3*day)
	d.addMembership("rives", "lea", api.MembershipStatusLeft, 80*day)
}

func (d *dataset) addMembers(institutionKey string, professionalKeys ...string) {
	for index, professionalKey := range professionalKeys {
		d.addMembership(institutionKey, professionalKey, api.MembershipStatusAccepted, time.Duration(300-index*15)*day)
	}
}

// addMembership adds a membership that has had status for age.
func (d *dataset) addMembership(institutionKey, professionalKey string, status api.MembershipStatus, age time.Duration) *model.Membership {
	institution := d.institutionsByKey[institutionKey]
	changedAt := d.now.Add(-age)
	membership := &model.Membership{
		ID: model.NewID(), InstitutionID: institution.ID, UserID: d.profilesByKey[professionalKey].UserID,
		Status: status, Via: api.MembershipViaCode, CreatedAt: changedAt.Add(-day), DecidedAt: &changedAt,
	}
	d.memberships = append(d.memberships, membership)

	switch status {
	case api.MembershipStatusPending:
		membership.CreatedAt, membership.DecidedAt = changedAt, nil
		d.notifyManagers(institution.ID, changedAt, notification.NewMembershipContent(api.NotificationTypeMembershipRequested, *membership, *institution))
	case api.MembershipStatusAccepted, api.MembershipStatusRefused:
		d.notifyUser(membership.UserID, changedAt, notification.NewMembershipContent(api.NotificationTypeMembershipDecided, *membership, *institution))
	case api.MembershipStatusLeft:
		membership.CreatedAt = d.now.Add(-200 * day)
	}
	return membership
}
