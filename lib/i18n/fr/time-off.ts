import type { timeOff as en } from '../en/time-off';

export const timeOff: typeof en = {
  eyebrow: 'Préservez vos repos',
  title: 'Alertes et rappels',
  promise:
    'Les heures calmes et la sourdine ne concernent que les nouvelles offres. Un changement sur vos vacations vous parvient toujours.',
  notificationsOff: 'Les notifications sont désactivées : ce téléphone n’affiche aucune alerte.',
  newOffers: 'Nouvelles offres',
  quietHours: {
    title: 'Heures calmes',
    subtitle: 'Aucune alerte d’offre pendant votre sommeil',
    everyDay: 'Tous les jours',
    message: 'Elles peuvent passer minuit, ou couvrir la journée si vous travaillez de nuit.',
    start: 'De',
    end: 'À',
    sameTimes: 'Choisissez une fin différente du début.',
  },
  urgentMail: {
    title: 'Offres urgentes par e-mail',
    subtitle: 'Vacations dans moins de 24 heures',
  },
  institutions: {
    section: 'Par établissement',
    active: 'Alertes activées',
    muted: 'En sourdine · les offres restent visibles',
  },
  reminder: {
    section: 'Mes vacations',
    title: 'Rappel de vacation',
    message: 'Ce téléphone vous rappelle chaque vacation confirmée, même hors ligne.',
    off: 'Aucun rappel',
    before: '{{duration}} avant le début',
  },
  unavailability: {
    notice: 'Vous êtes indisponible : aucune alerte pour les offres de ce jour.',
    tooLong: 'Choisissez au plus un an à la fois.',
    mark: {
      title: 'Me déclarer indisponible',
      message:
        'Vous ne recevrez aucune alerte pour les offres de ces jours. Elles restent visibles, et vos candidatures et vacations confirmées sont conservées.',
      confirm_one: 'Bloquer {{count}} jour',
      confirm_other: 'Bloquer {{count}} jours',
      done_one: '{{count}} jour bloqué',
      done_other: '{{count}} jours bloqués',
    },
    clear: {
      title: 'Me déclarer disponible',
      message: 'Vous recevrez de nouveau les alertes pour les offres de ces jours.',
      confirm_one: 'Libérer {{count}} jour',
      confirm_other: 'Libérer {{count}} jours',
      done_one: '{{count}} jour libéré',
      done_other: '{{count}} jours libérés',
    },
  },
};
