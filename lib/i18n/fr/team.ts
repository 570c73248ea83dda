import type { team as en } from '../en/team';

export const team: typeof en = {
  title: 'Équipe',
  search: 'Rechercher un nom',
  clearSearch: 'Effacer la recherche',
  profession: 'Profession',
  expiringFilter: 'Documents à renouveler',
  requests: 'Demandes',
  requestsHint: 'En attente de réponse',
  requestsFailed: 'Les demandes n’ont pas pu être chargées.',
  moreRequests: 'Voir plus de demandes',
  members: 'Membres',
  memberCount_one: '{{count}} personne',
  memberCount_other: '{{count}} personnes',
  noDocuments: 'Aucun document',
  noDocumentsHint: 'Demandez-lui d’en ajouter un dans son profil.',
  expiredDocuments_one: '{{count}} document expiré',
  expiredDocuments_other: '{{count}} documents expirés',
  expiringDocuments_one: '{{count}} expire bientôt',
  expiringDocuments_other: '{{count}} expirent bientôt',
  empty: {
    title: 'Pas encore de membre',
    message:
      'Partagez votre code. Les demandes des professionnels qui le saisissent s’affichent ici.',
    action: 'Afficher le code',
  },
  noMatches: {
    title: 'Aucun membre trouvé',
    message: 'Essayez un autre nom, ou moins de filtres.',
    action: 'Effacer les filtres',
  },
  requestTitle: 'Demande d’adhésion',
  memberTitle: 'Membre',
  since: {
    code: 'Demande par code le {{date}}',
    nearby: 'Demande depuis la carte le {{date}}',
    accepted: 'Membre depuis le {{date}}',
    refused: 'Réponse le {{date}}',
    left: 'Ne fait plus partie du réseau',
  },
  call: 'Touchez pour appeler',
  callName: 'Appeler {{name}}',
  licenceNumber: 'Numéro professionnel',
  documents: 'Documents',
  accessLogged: 'Chaque consultation d’un document est visible par {{name}}.',
  accessEnded: 'Son profil et ses documents ne sont plus partagés avec vous.',
  accept: {
    action: 'Accepter',
    done: '{{name}} a rejoint votre réseau',
  },
  refuse: {
    action: 'Refuser',
    title: 'Refuser cette demande ?',
    message:
      '{{name}} recevra une notification et pourra refaire une demande dans 30 jours. Vous perdez l’accès à son profil et à ses documents.',
    reason: 'Motif',
    reasonHint: 'Ce motif lui sera transmis.',
    givenReason: 'Motif indiqué',
    confirm: 'Refuser la demande',
    done: 'Demande refusée',
  },
  remove: {
    action: 'Retirer du réseau',
    title: 'Retirer {{name}} ?',
    message:
      'Cette personne est prévenue et ne reçoit plus vos offres. Ses candidatures en attente sont retirées et vous perdez l’accès à ses documents.',
    hasUpcomingShifts:
      '{{name}} a encore une vacation confirmée ici. Libérez d’abord sa place, ou attendez la fin de la vacation.',
    done: '{{name}} ne fait plus partie du réseau',
  },
};
