import type { documents as en } from '../en/documents';

export const documents: typeof en = {
  title: 'Documents',
  photo: 'Photo',
  expiresOn: 'Expire le {{date}}',
  expiredOn: 'Expiré le {{date}}',
  add: 'Ajouter un document',
  privacy: 'Seuls les établissements que vous demandez à rejoindre le voient.',
  privacyAll: 'Seuls les établissements que vous demandez à rejoindre voient vos documents.',
  findInstitution: 'Rejoindre un établissement',
  emptyTitle: 'Aucun document pour l’instant',
  emptyMessage:
    'Les établissements vérifient votre diplôme, votre autorisation d’exercice ou votre pièce d’identité avant de vous accepter. Ajoutez-en au moins un pour faire une demande.',
  expiredNotice: '{{type}} : ce document a expiré. Ajoutez-en un à jour.',
  expiringNotice: '{{type}} : ce document expire le {{date}}.',
  replace: 'Remplacer',
  replaceTitle: 'Remplacer ce document',
  replaceMessage: 'L’ancien est supprimé dès que le nouveau est envoyé.',
  source: {
    camera: 'Prendre une photo',
    library: 'Choisir une photo',
    pdf: 'Choisir un PDF',
    pdfLimit: '10 Mo au maximum',
    preparing: 'Préparation du fichier…',
  },
  pickErrors: {
    camera_denied:
      'Wardline n’a pas accès à l’appareil photo. Autorisez-le dans les réglages, ou choisissez une photo.',
    too_large: 'Ce fichier dépasse 10 Mo. Choisissez-en un plus léger, ou prenez une photo.',
    unreadable: 'Ce fichier est illisible. Essayez-en un autre.',
  },
  details: {
    type: 'Type',
    expiry: 'Date d’expiration (facultatif)',
    noExpiry: 'Sans date d’expiration',
    alreadyExpired: 'Cette date est passée : le document apparaîtra comme expiré.',
    upload: 'Envoyer',
  },
  upload: {
    progress: 'Envoi en cours : {{type}}',
    failed: 'Échec de l’envoi',
    succeeded: 'Document envoyé',
    remove: 'Retirer l’envoi échoué : {{type}}',
  },
  deletion: {
    action: 'Supprimer : {{type}}',
    title: 'Supprimer ce document ?',
    message:
      'Le document « {{type}} » sera supprimé définitivement et les établissements ne le verront plus.',
    succeeded: 'Document supprimé',
  },
  preview: {
    title: 'Document',
    label: 'Aperçu : {{title}}',
    unreadableTitle: 'Impossible d’afficher ce fichier',
    unreadableMessage:
      'Il est peut-être endommagé ou protégé par un mot de passe. Il faut en envoyer une nouvelle copie.',
  },
  accesses: {
    title: 'Qui a vu mes documents',
    explanation: 'Chaque consultation de vos documents par un responsable apparaît ici.',
    emptyTitle: 'Personne n’a ouvert vos documents',
  },
};
