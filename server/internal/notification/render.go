package notification

import (
	"embed"
	"fmt"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"wardline/server/internal/api"
	"wardline/server/internal/walltime"
)

//go:embed messages/*.json
var messageFiles embed.FS

var localizers = loadLocalizers(api.LocaleEn, api.LocaleFr)

func loadLocalizers(locales ...api.Locale) map[api.Locale]*i18n.Localizer {
	bundle := i18n.NewBundle(language.English)
	byLocale := map[api.Locale]*i18n.Localizer{}
	for _, locale := range locales {
		if _, err := bundle.LoadMessageFileFS(messageFiles, "messages/"+string(locale)+".json"); err != nil {
			panic(fmt.Sprintf("load embedded %s messages: %v", locale, err))
		}
		byLocale[locale] = i18n.NewLocalizer(bundle, string(locale))
	}
	return byLocale
}

// templateData holds the values that the messages may name.
type templateData struct {
	Name, Institution, Department string
	Date, LastDate, Times, Shift  string
	Document, ExpiryDate, Month   string
	OfferCount, OpenSeatCount     int
}

// render returns the notification in locale.
func (r inboxRow) render(locale api.Locale) (api.Notification, error) {
	data, err := r.buildTemplateData(locale)
	if err != nil {
		return api.Notification{}, err
	}
	messageID := r.getMessageID()
	titleConfig := &i18n.LocalizeConfig{MessageID: messageID + ".title", TemplateData: data}
	if r.Type == api.NotificationTypeOfferUnfilled {
		titleConfig.PluralCount = data.OpenSeatCount
	}
	title, err := localizers[locale].Localize(titleConfig)
	if err != nil {
		return api.Notification{}, fmt.Errorf("render notification %s: %w", r.EventID, err)
	}
	body, err := translateMessage(locale, messageID+".body", data)
	if err != nil {
		return api.Notification{}, fmt.Errorf("render notification %s: %w", r.EventID, err)
	}
	return api.Notification{
		ID: r.EventID, Type: r.Type, Title: title, Body: body, Silent: r.Silent, CreatedAt: r.CreatedAt, ReadAt: r.ReadAt,
		InstitutionID: r.Parameters.InstitutionID, OfferID: r.Parameters.OfferID, MembershipID: r.Parameters.MembershipID,
		DocumentID: r.Parameters.DocumentID, TimesheetID: r.Parameters.TimesheetID,
	}, nil
}

func (r inboxRow) getMessageID() string {
	switch {
	case r.Type == api.NotificationTypeMembershipDecided:
		return string(r.Type) + "." + string(r.Parameters.MembershipStatus)
	case r.Type == api.NotificationTypeTimesheetDecided && r.Parameters.TimesheetID == nil:
		return string(r.Type) + ".month"
	case r.Type == api.NotificationTypeTimesheetDecided:
		return string(r.Type) + "." + string(r.Parameters.TimesheetStatus)
	default:
		return string(r.Type)
	}
}

func (r inboxRow) buildTemplateData(locale api.Locale) (data templateData, err error) {
	values := r.Parameters
	data = templateData{
		Name: r.SubjectName, Institution: values.InstitutionName, Department: values.Department,
		OfferCount: values.OfferCount, OpenSeatCount: values.OpenSeatCount, Month: formatMonth(values.Month, locale),
	}
	if data.Name == "" {
		if data.Name, err = translateMessage(locale, "unnamed_professional", nil); err != nil {
			return data, err
		}
	}
	if values.ExpiresOn != nil {
		data.ExpiryDate = formatLongDate(*values.ExpiresOn, locale)
		if data.Document, err = translateMessage(locale, "document_type."+string(values.DocumentType), nil); err != nil {
			return data, err
		}
	}
	if !values.StartsAt.IsZero() {
		var location *time.Location
		if location, err = walltime.LoadLocation(values.TimeZone); err != nil {
			return data, err
		}
		data.Date = formatShortDate(values.StartsAt.In(location), locale)
		data.LastDate = formatShortDate(values.LastStartsAt.In(location), locale)
		data.Times = fmt.Sprintf("%s–%s", walltime.GetTimeOfDay(values.StartsAt, location), walltime.GetTimeOfDay(values.EndsAt, location))
		data.Shift = fmt.Sprintf("%s, %s, %s", data.Department, data.Date, data.Times)
	}
	return data, nil
}

func translateMessage(locale api.Locale, messageID string, data any) (string, error) {
	return localizers[locale].Localize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: data})
}
