import type { schedule as en } from '../en/schedule';

export const schedule: typeof en = {
  title: 'Mon planning',
  monthHours: '{{month}} · {{duration}}',
  monthHoursShort: '{{month}} · {{duration}}',
  showMonth: 'Afficher le mois',
  showList: 'Afficher la liste',
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  backToToday: 'Revenir à aujourd’hui',
  period: 'Période',
  seeOffers: 'Voir les offres',
  overlaps: 'Chevauche une vacation confirmée',
  upcoming: {
    label: 'À venir',
    emptyTitle: 'Rien de prévu',
    emptyMessage: 'Vos candidatures et vos vacations confirmées s’affichent ici.',
  },
  past: {
    label: 'Passées',
    emptyTitle: 'Aucune vacation passée',
    emptyMessage: 'Une vacation s’affiche ici une fois terminée.',
  },
  next: {
    upcoming: 'Prochaine vacation',
    running: 'Vacation en cours',
    startsIn: 'Dans {{duration}}',
    endsIn: 'Fin dans {{duration}}',
  },
  links: {
    hours: 'Vérifier et corriger les heures effectuées',
    calendar: 'Afficher dans mon agenda',
    alerts: 'Alertes et rappels',
  },
  marks: { confirmed: 'Confirmé', applied: 'Postulé', unavailable: 'Indisponible' },
  day: {
    noShift: 'Aucune vacation ce jour-là.',
    offers: 'Offres de ce jour',
    noOffers: 'Aucune offre ce jour-là',
    offerCount_one: '{{count}} offre ce jour-là',
    offerCount_other: '{{count}} offres ce jour-là',
  },
  calendar: {
    title: 'Agenda',
    introTitle: 'Vos vacations dans votre agenda',
    introMessage: 'Abonnez-vous une fois, dans Calendrier d’Apple, Google Agenda ou Outlook.',
    activeTitle: 'Votre lien est actif',
    createdAt: 'Création : {{time}}',
    updates: {
      title: 'Toujours à jour',
      message: 'À chaque actualisation, votre agenda suit les confirmations et les annulations.',
    },
    privacy: {
      title: 'Privé',
      message: 'Seule une personne qui a votre lien peut voir vos vacations.',
    },
    revocation: {
      title: 'Révocable à tout moment',
      message: 'Un lien révoqué cesse aussitôt de fonctionner.',
    },
    create: 'Créer mon lien',
    created: 'Lien créé',
    link: 'Votre lien privé',
    pasteHint:
      'Dans Google Agenda ou Outlook, ajoutez un agenda « à partir de l’URL » et collez ce lien.',
    shownOnce: 'Ce lien ne s’affiche qu’une fois. Quiconque le possède peut voir vos vacations.',
    subscribe: 'Ajouter à mon agenda',
    noCalendarApp: 'Aucun agenda n’a ouvert le lien. Copiez-le et collez-le dans votre agenda.',
    replace: {
      action: 'Créer un nouveau lien',
      title: 'Remplacer votre lien ?',
      message: 'Les agendas qui utilisent le lien actuel ne seront plus mis à jour.',
    },
    revoke: {
      action: 'Révoquer le lien',
      title: 'Révoquer votre lien ?',
      message: 'Il cesse aussitôt de fonctionner. Retirez aussi l’abonnement de votre agenda.',
      done: 'Lien révoqué',
    },
  },
};
