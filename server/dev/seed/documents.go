package seed

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"wardline/server/internal/api"
	"wardline/server/internal/filestore"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

const expiryReminderDays = 30

var pdfTitles = map[api.DocumentType]string{
	api.DocumentTypeDiploma:     "Diplôme d'État",
	api.DocumentTypeLicence:     "Attestation d'inscription",
	api.DocumentTypeVaccination: "Certificat de vaccination",
	api.DocumentTypeOther:       "Attestation de formation",
}

func (d *dataset) addDocuments() error {
	idCardImage, err := renderIDCard()
	if err != nil {
		return err
	}
	for index, fixture := range professionalFixtures {
		if fixture.key == "noemie" {
			continue
		}
		diploma := d.addPDF(fixture.key, api.DocumentTypeDiploma)
		idCard := d.addDocument(fixture.key, api.DocumentTypeIDCard, api.DocumentStatusUploaded)
		d.attachFile(idCard, "image/png", idCardImage)
		d.setExpiry(idCard, 1500-index*40)
		if fixture.key == "lea" {
			d.addAccess(diploma, "tilleuls", 12*day)
			d.addAccess(idCard, "belvedere", 5*day)
			d.addAccess(diploma, "saules", 26*time.Hour)
			d.addAccess(idCard, "saules", 25*time.Hour)
		}
	}

	d.setExpiry(d.addPDF("lea", api.DocumentTypeLicence), 320)
	d.setExpiry(d.addPDF("lea", api.DocumentTypeVaccination), 24)
	d.setExpiry(d.addPDF("karim", api.DocumentTypeVaccination), -8)
	d.setExpiry(d.addPDF("thomas", api.DocumentTypeLicence), -15)
	d.setExpiry(d.addPDF("ines", api.DocumentTypeLicence), 9)
	d.setExpiry(d.addPDF("mathis", api.DocumentTypeVaccination), -40)
	d.addPDF("amina", api.DocumentTypeOther)
	d.addDocument("lea", api.DocumentTypeOther, api.DocumentStatusFailed).CreatedAt = d.now.Add(-time.Hour)
	d.addDocument("zoe", api.DocumentTypeLicence, api.DocumentStatusUploading).CreatedAt = d.now
	return nil
}

func (d *dataset) addDocument(professionalKey string, documentType api.DocumentType, status api.DocumentStatus) *model.Document {
	document := &model.Document{
		ID: model.NewID(), UserID: d.profilesByKey[professionalKey].UserID, Type: documentType,
		StorageKey: model.NewID(), Status: status, CreatedAt: d.now.Add(-310 * day),
	}
	d.documents = append(d.documents, document)
	return document
}

func (d *dataset) addPDF(professionalKey string, documentType api.DocumentType) *model.Document {
	profile := d.profilesByKey[professionalKey]
	document := d.addDocument(professionalKey, documentType, api.DocumentStatusUploaded)
	d.attachFile(document, "application/pdf", renderCertificate(pdfTitles[documentType], profile.FirstName+" "+profile.LastName))
	return document
}

func (d *dataset) attachFile(document *model.Document, mime string, content []byte) {
	document.Mime = mime
	document.SizeBytes = len(content)
	d.filesByKey[document.StorageKey] = content
}

// setExpiry makes document expire dayOffset days from today, with the reminder that its owner would have received.
func (d *dataset) setExpiry(document *model.Document, dayOffset int) {
	document.ExpiresOn = new(d.today.AddDate(0, 0, dayOffset))
	switch {
	case dayOffset < 0:
		sentAt := d.now.AddDate(0, 0, dayOffset+1)
		d.notifyUser(document.UserID, sentAt, notification.NewDocumentContent(api.NotificationTypeDocumentExpired, *document))
	case dayOffset <= expiryReminderDays:
		sentAt := d.now.AddDate(0, 0, dayOffset-expiryReminderDays)
		d.notifyUser(document.UserID, sentAt, notification.NewDocumentContent(api.NotificationTypeDocumentExpiring, *document))
	}
}

func (d *dataset) addAccess(document *model.Document, institutionKey string, age time.Duration) {
	d.documentAccesses = append(d.documentAccesses, &model.DocumentAccess{
		ID: model.NewID(), OwnerID: document.UserID, InstitutionID: d.institutionsByKey[institutionKey].ID,
		DocumentID: &document.ID, DocumentType: document.Type, CreatedAt: d.now.Add(-age),
	})
}

func (d *dataset) storeFiles(ctx context.Context, files filestore.FileStore) error {
	for key, content := range d.filesByKey {
		if err := files.Put(ctx, key, bytes.NewReader(content)); err != nil {
			return fmt.Errorf("store file %s: %w", key, err)
		}
	}
	return nil
}
