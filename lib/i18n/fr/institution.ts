import type { institution as en } from '../en/institution';

export const institution: typeof en = {
  title: 'Établissement',
  settings: 'Réglages',
  settingsDetail: 'Langue, notifications et compte',
  form: {
    name: 'Nom de l’établissement',
    kind: 'Type',
    sector: 'Secteur',
    phone: 'Téléphone',
    phoneHint: 'Les soignants appellent ce numéro en cas d’empêchement.',
    location: 'Emplacement',
    address: 'Adresse',
    addressPlaceholder: 'Rue, code postal et ville',
    regional: 'Horaires et paie',
    timeZone: 'Fuseau horaire',
    currency: 'Devise',
    displayName: 'Votre nom',
    displayNameHint: 'Les autres responsables le voient à côté de vos actions.',
  },
  pin: {
    map: 'Carte de l’établissement',
    label: 'Repère de l’établissement',
    missing:
      'Saisissez l’adresse, touchez la carte ou utilisez votre position pour placer le repère.',
    unknownTown:
      'Cette ville nous est inconnue. Touchez la carte ou utilisez votre position pour placer le repère.',
    adjust: 'Faites glisser le repère ou touchez la carte pour l’ajuster.',
    atTown:
      'Le repère est au centre de la commune ({{town}}). Faites-le glisser ou touchez la carte pour l’ajuster.',
    otherTown: 'Ce n’est pas la bonne ville ?',
    chooseTown: 'Choisir la ville',
    townDetail: '{{countryCode}} · {{population}} habitants',
    useLocation: 'Utiliser ma position',
    confirm: 'Confirmer le repère',
    confirmed: 'Repère confirmé',
    unconfirmed: 'Confirmez le repère pour que les soignants à proximité vous trouvent.',
  },
  setup: {
    eyebrow: 'Bienvenue',
    title: 'Votre établissement',
    invited: 'Vous avez une invitation ?',
    invitedDetail: 'Saisissez plutôt son code',
    submit: 'Enregistrer',
    readyEyebrow: 'Tout est prêt',
    readyTitle: 'Invitez vos soignants',
    nextSteps: 'Et ensuite',
    shareStep: 'Partagez le code',
    shareStepDetail: 'Les soignants le saisissent dans Wardline pour vous rejoindre.',
    reviewStep: 'Étudiez leurs demandes',
    reviewStepDetail: 'Vous voyez chaque profil et ses documents avant d’accepter.',
    publishStep: 'Publiez une vacation',
    publishStepDetail: 'Les membres de la profession recherchée sont prévenus.',
  },
  edit: {
    title: 'Modifier l’établissement',
    rowDetail: 'Nom, adresse, téléphone et fuseau horaire',
    clearsVerification: 'L’enregistrement annulera la vérification.',
    verificationNotice:
      'Changer le nom ou l’adresse annule la vérification, jusqu’à un nouveau contrôle par l’opérateur de Wardline.',
  },
  joinCode: {
    title: 'Code de l’établissement',
    explanation: 'Les soignants saisissent ce code pour demander à rejoindre votre réseau.',
    shareMessage:
      'Rejoignez {{name}} sur Wardline pour recevoir nos offres de vacations. Ouvrez Réseaux et saisissez le code {{code}}.',
    regenerate: 'Remplacer le code',
    regenerateDetail: 'S’il a trop circulé',
    regenerateTitle: 'Remplacer le code ?',
    regenerateMessage:
      'Le code actuel cessera aussitôt de fonctionner. Vos membres et les demandes en attente ne changent pas.',
    regenerateConfirm: 'Remplacer le code',
    regenerated: 'Le code a été remplacé',
  },
  code: {
    copy: 'Copier le code',
    share: 'Partager le code',
    copied: 'Code copié',
    shareFailed: 'Le partage est indisponible. Copiez plutôt le code.',
  },
  verification: {
    verifiedDetail: 'Les soignants le voient avant de partager leurs documents.',
    unverifiedDetail:
      'Les soignants en sont avertis avant de partager leurs documents. Demandez la vérification à l’opérateur de Wardline.',
  },
  operator: {
    contact: 'Contacter l’opérateur',
    mailFailed: 'Aucune messagerie ne s’est ouverte. Écrivez à {{email}}.',
  },
  suspendedMessage:
    'Votre établissement est masqué, ses offres à venir sont annulées, et vous ne pouvez plus ouvrir de profils ni de documents. Contactez l’opérateur de Wardline.',
  managers: {
    title: 'Coresponsables',
    count_one: '{{count}} responsable',
    count_other: '{{count}} responsables',
    you: 'Vous',
    explanation:
      'Chaque responsable peut publier des offres, étudier les demandes et valider les heures. Un établissement en garde toujours au moins un.',
    showMore: 'Afficher la suite',
    invite: 'Inviter un responsable',
    invitationCode: 'Code d’invitation',
    invitationMessage:
      'Votre collègue crée un compte responsable et saisit ce code. Il donne tous les accès : ne l’envoyez qu’à cette personne.',
    invitationExpiry: 'Valable une fois, jusqu’au {{date}}.',
    invitationShareMessage:
      'Gérez {{name}} avec moi sur Wardline. Créez un compte responsable et saisissez le code d’invitation {{code}} avant le {{date}}.',
    remove: {
      action: 'Retirer {{name}}',
      title: 'Retirer {{name}} ?',
      message:
        'Cette personne perd aussitôt l’accès à l’établissement. Les offres qu’elle a publiées restent.',
      confirm: 'Retirer',
      done: '{{name}} n’est plus responsable',
    },
    leave: {
      action: 'Ne plus gérer cet établissement',
      title: 'Ne plus gérer cet établissement ?',
      message:
        'Vous perdez aussitôt l’accès, et il vous faudra une nouvelle invitation pour revenir. Les offres que vous avez publiées restent.',
      confirm: 'Ne plus le gérer',
      done: 'Vous ne gérez plus cet établissement',
    },
  },
  invitation: {
    title: 'Code d’invitation',
    explanation:
      'Un responsable de votre établissement crée ce code dans Établissement, Coresponsables. Il est valable une fois, pendant 7 jours.',
    submit: 'Devenir coresponsable',
    accepted: 'Vous gérez maintenant {{name}}',
  },
};
