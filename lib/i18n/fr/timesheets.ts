import type { timesheets as en } from '../en/timesheets';

export const timesheets: typeof en = {
  title: 'Heures',
  myHours: 'Mes heures',
  allInstitutions: 'Tous établissements',
  timesheet: 'Relevé d’heures',
  status: 'Statut',
  count_one: '{{count}} relevé',
  count_other: '{{count}} relevés',
  awaitingApproval: 'En attente',
  deletedAccount: 'Compte supprimé',
  asPlanned: 'Comme prévu',
  timesChanged: 'Horaires modifiés',
  overPlan: '{{duration}} en plus',
  underPlan: '{{duration}} en moins',
  summary: {
    approved: 'validées',
    atNight: 'de nuit',
    toReview: 'à valider',
    awaiting: 'en attente',
    failed: 'Les totaux du mois n’ont pas pu être chargés.',
    earlierPending: 'Des heures restent à valider en {{month}}.',
    openMonth: 'Ouvrir ce mois',
  },
  chart: {
    week: 'Du {{from}} au {{to}} : {{worked}} validées, dont {{night}} de nuit',
    sunday: 'Dimanches : {{duration}}',
  },
  lists: {
    pending: {
      label: 'À valider',
      emptyTitle: 'Rien à valider',
      emptyMessage: 'Un relevé s’affiche ici à la fin de chaque vacation confirmée.',
    },
    approved: {
      label: 'Validés',
      emptyTitle: 'Aucune heure validée',
      emptyMessage: 'Les relevés que vous validez pour ce mois figurent dans l’export de paie.',
    },
    no_show: {
      label: 'Absences',
      emptyTitle: 'Aucune absence',
      emptyMessage: 'Si une personne n’est pas venue, ouvrez son relevé pour le signaler.',
    },
  },
  ownEmpty: {
    title: 'Aucune heure ce mois-ci',
    message: 'À la fin d’une vacation confirmée, ses heures s’affichent ici pour vérification.',
  },
  notices: {
    professional: {
      pending: 'En attente de validation. Si vos horaires ont changé, corrigez-les maintenant.',
      approved: 'Ces heures sont validées. Seul un responsable peut les rouvrir.',
      no_show: 'Une absence a été notée. En cas d’erreur, contactez un responsable.',
    },
    manager: {
      pending: 'À valider. Ces heures figureront ensuite dans l’export de paie.',
      approved: 'Validé et inclus dans l’export de paie.',
      no_show: 'Absence. Cette vacation ne compte aucune heure et n’est pas exportée.',
    },
  },
  facts: {
    worked: 'effectuées',
    night: 'de nuit',
    sunday: 'le dimanche',
    noBreak: 'Sans pause',
    planned: 'Prévu {{times}}',
    correctedBy: {
      self: 'Corrigé par vous',
      professional: 'Corrigé par le professionnel',
      manager: 'Corrigé par un responsable',
    },
    decidedBy: { approved: 'Validé par {{name}}', no_show: 'Absence notée par {{name}}' },
    unnamedManager: 'un responsable',
  },
  correction: {
    action: 'Corriger',
    ownAction: 'Corriger mes heures',
    title: 'Heures effectuées',
    start: 'Début',
    end: 'Fin',
    break: 'Pause en minutes',
    wholeMinutes: 'Saisissez un nombre de minutes, par exemple 30.',
    done: 'Heures corrigées',
  },
  approve: { action: 'Valider', label: 'Valider {{name}}, {{date}}', done: 'Heures validées' },
  approveAll: {
    action: 'Tout valider',
    title_one: 'Valider {{count}} relevé ?',
    title_other: 'Valider {{count}} relevés ?',
    message:
      'Tous les relevés en attente pour {{month}} seront validés, corrections comprises. Vous pourrez en rouvrir un ensuite.',
    done_one: '{{count}} relevé validé',
    done_other: '{{count}} relevés validés',
    changed_one: '{{count}} relevé vient de changer et reste à valider.',
    changed_other: '{{count}} relevés viennent de changer et restent à valider.',
  },
  noShow: {
    action: 'Noter une absence',
    title: 'Noter une absence ?',
    message:
      'Cette vacation ne comptera aucune heure et ne sera pas exportée. Le professionnel le verra.',
    done: 'Absence notée',
  },
  reopen: {
    action: 'Rouvrir',
    title: 'Rouvrir ce relevé ?',
    message:
      'Il redevient à valider et peut être corrigé. Il ne figurera dans l’export de paie qu’une fois validé.',
    done: 'Relevé rouvert',
  },
  export: {
    action: 'Exporter pour la paie',
    fileName: 'heures-{{month}}.csv',
    nothingApproved: 'Validez un relevé pour exporter ce mois.',
    included_one: 'Un fichier CSV avec {{count}} relevé validé.',
    included_other: 'Un fichier CSV avec {{count}} relevés validés.',
    excluded_one: '{{count}} relevé à valider n’y figure pas.',
    excluded_other: '{{count}} relevés à valider n’y figurent pas.',
  },
};
