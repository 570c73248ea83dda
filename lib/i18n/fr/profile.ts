import type { profile as en } from '../en/profile';

export const profile: typeof en = {
  title: 'Profil',
  eyebrow: 'Vous et vos documents',
  licence: 'N° professionnel {{number}}',
  edit: 'Modifier le profil',
  sections: { documents: 'Mes documents', shifts: 'Mes vacations', account: 'Compte' },
  links: {
    noDocuments: 'Ajoutez-en un pour rejoindre un réseau',
    documentCount_one: '{{count}} document',
    documentCount_other: '{{count}} documents',
    alerts: 'Alertes et rappels',
    alertsSubtitle: 'Heures calmes, sourdine, rappels',
    calendar: 'Agenda',
    calendarSubtitle: 'Vos vacations dans votre agenda',
    hours: 'Mes heures',
    hoursSubtitle: 'Vacations effectuées et validation',
    approvedHours: 'Heures validées ce mois-ci : {{duration}}',
    settingsSubtitle: 'Langue, mot de passe, vos données',
  },
  setup: {
    eyebrow: 'Étape 1 sur 3',
    title: 'Votre profil',
    explanation:
      'Un établissement ne voit ces informations que si vous demandez à rejoindre son réseau.',
    incomplete: 'Remplissez tous les champs pour continuer.',
    next: 'Étape suivante : ajouter un document.',
  },
  fields: {
    firstName: 'Prénom',
    lastName: 'Nom',
    profession: 'Profession',
    professionHint: 'Vous ne recevez que les offres de cette profession.',
    professionOther: 'Votre profession',
    professionOtherPlaceholder: 'Kinésithérapeute, sage-femme…',
    phone: 'Téléphone',
    phoneHint: 'Pour un numéro étranger, commencez par l’indicatif du pays (+32…).',
    licenceNumber: 'Numéro professionnel',
    licenceHint: 'Votre numéro d’enregistrement, par exemple RPPS.',
  },
};
