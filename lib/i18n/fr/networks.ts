import type { networks as en } from '../en/networks';

export const networks: typeof en = {
  title: 'Réseaux',
  eyebrow: 'Vos établissements',
  sections: {
    accepted: 'Vos réseaux',
    pending: 'En attente de réponse',
    refused: 'Demandes refusées',
    left: 'Anciens réseaux',
  },
  enterCode: 'Saisir un code',
  findNearby: 'À proximité',
  empty: {
    title: 'Aucun réseau pour l’instant',
    message:
      'Rejoignez un établissement avec son code, ou trouvez-en un près de vous, pour recevoir ses offres.',
  },
  prerequisite: {
    title: 'Avant de rejoindre un réseau',
    profile: 'Complétez votre profil.',
    profileAction: 'Compléter mon profil',
    document: 'Ajoutez au moins un document, par exemple votre diplôme.',
    documentAction: 'Ajouter un document',
  },
  category: {
    public: {
      hospital: 'Hôpital public',
      clinic: 'Clinique publique',
      nursing_home: 'EHPAD public',
      other: 'Établissement public',
    },
    private: {
      hospital: 'Hôpital privé',
      clinic: 'Clinique privée',
      nursing_home: 'EHPAD privé',
      other: 'Établissement privé',
    },
  },
  verification: {
    verified: 'Vérifié',
    verifiedMessage: 'L’opérateur de Wardline a vérifié cet établissement.',
    unverified: 'Non vérifié',
    unverifiedMessage:
      'L’opérateur de Wardline n’a pas vérifié cet établissement. Ne partagez vos documents que si vous le connaissez.',
  },
  suspended: 'Suspendu',
  suspendedMessage:
    'Cet établissement est suspendu. Il ne peut ni publier d’offres ni ouvrir vos documents.',
  callFailed: 'L’appel n’a pas été passé. Le numéro est le {{phone}}.',
  muted: 'Alertes en sourdine',
  refusalReason: 'Motif : {{reason}}',
  canRequestAgain: 'Nouvelle demande possible le {{date}}.',
  join: {
    title: 'Saisir un code',
    explanation:
      'Demandez le code de l’établissement à votre responsable. Vous verrez de quel établissement il s’agit avant tout envoi.',
    label: 'Code de l’établissement',
    hint: '6 lettres et chiffres',
    wrongLength: 'Le code comporte 6 lettres et chiffres.',
    submit: 'Trouver l’établissement',
    noCode: 'Pas de code ? Chercher à proximité',
  },
  request: {
    title: 'Rejoindre ce réseau ?',
    blockedTitle: 'Rejoindre ce réseau',
    sharedTitle: 'Ses responsables verront',
    sharedProfile: 'Votre profil',
    sharedProfileDetail: 'Nom, profession, téléphone et numéro professionnel',
    sharedDocuments: 'Tous vos documents',
    sharedDocumentsDetail: 'Jusqu’à un refus, ou jusqu’à votre départ',
    confirm: 'Envoyer ma demande',
    sent: 'Demande envoyée à {{name}}',
    alreadyPending: 'Votre demande est déjà envoyée. Un responsable va y répondre.',
    alreadyAccepted: 'Vous faites déjà partie de ce réseau.',
  },
  nearby: {
    title: 'À proximité',
    radius: 'Rayon de recherche',
    distance: '{{distance}} km',
    map: 'Carte des établissements à proximité',
    pin: '{{name}} sur la carte',
    count_one: '{{count}} établissement',
    count_other: '{{count}} établissements',
    countWithMore: 'Plus de {{count}} établissements',
    order: 'Par distance',
    request: 'Rejoindre',
    requestLabel: 'Demander à rejoindre {{name}}',
    locating: 'Recherche de votre position…',
    privacy: 'Votre position ne sert qu’à cette recherche et n’est jamais conservée.',
    empty: 'Aucun établissement à moins de {{radius}} km ; élargissez le rayon.',
    emptyAtMaximum: 'C’est le rayon le plus large. Demandez plutôt son code à votre établissement.',
    widen: 'Élargir à {{radius}} km',
  },
  location: {
    denied: {
      title: 'Accès à la position désactivé',
      message: 'Autorisez Wardline à utiliser votre position dans les réglages.',
    },
    servicesOff: {
      title: 'Localisation désactivée',
      message: 'Activez la localisation dans les réglages de votre téléphone.',
    },
    timeout: {
      title: 'La localisation prend trop de temps',
      message: 'Approchez-vous d’une fenêtre ou activez le Wi-Fi, puis réessayez.',
    },
    unavailable: {
      title: 'Position indisponible',
      message: 'Votre téléphone n’a pas pu se situer. Réessayez dans un instant.',
    },
    allow: 'Autoriser la localisation',
    codeAlternative: 'Vous pouvez aussi saisir le code de votre établissement.',
    settingsFailed: 'Impossible d’ouvrir les réglages. Ouvrez-les depuis l’écran d’accueil.',
  },
  map: {
    cluster: '{{count}} établissements ici, zoomer',
    zoomIn: 'Zoomer',
    zoomOut: 'Dézoomer',
    credit: 'GeoNames (CC BY) · Natural Earth',
  },
  detail: {
    title: 'Établissement',
    map: 'Carte : {{name}}',
    pending:
      'Demande envoyée le {{date}}. Vous recevrez une notification dès qu’un responsable aura répondu.',
    accepted: 'Membre depuis le {{date}}',
    refused: 'Votre demande a été refusée.',
    left: 'Vous ne faites plus partie de ce réseau, et ses responsables ne peuvent plus ouvrir vos documents.',
    call: 'Appeler l’établissement',
    mute: 'Mettre en sourdine',
    muteDetail: 'Coupe seulement les alertes de nouvelles offres.',
    requestAgain: 'Refaire une demande',
  },
  end: {
    pending: {
      action: 'Retirer ma demande',
      title: 'Retirer votre demande ?',
      message:
        '{{name}} ne verra plus votre profil ni vos documents. Vous pourrez refaire une demande.',
      confirm: 'Retirer',
      done: 'Demande retirée',
    },
    accepted: {
      action: 'Quitter ce réseau',
      title: 'Quitter ce réseau ?',
      message:
        '{{name}} ne vous enverra plus d’offres et ne verra plus vos documents. Vos candidatures en attente y seront retirées.',
      confirm: 'Quitter',
      done: 'Vous avez quitté le réseau',
    },
  },
};
