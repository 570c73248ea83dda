import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  title: 'Réglages',
  sections: { preferences: 'Préférences', account: 'Compte', data: 'Vos données' },
  language: 'Langue',
  appearance: { title: 'Apparence', system: 'Système', light: 'Clair', dark: 'Sombre' },
  notifications: {
    title: 'Notifications',
    on: 'Alertes sur les offres, demandes et vacations',
    off: 'Aucune alerte. Tout reste consultable sous la cloche.',
    blocked:
      'Votre téléphone bloque les notifications de Wardline. Aucune alerte ni aucun rappel ne peut s’afficher.',
  },
  email: 'E-mail',
  displayName: {
    title: 'Votre nom',
    label: 'Prénom et nom',
    hint: 'Les autres responsables le voient dans l’historique des offres.',
  },
  password: {
    title: 'Changer le mot de passe',
    current: 'Mot de passe actuel',
    forgotHint: 'En cas d’oubli, déconnectez-vous et choisissez « Mot de passe oublié ? ».',
    caption: 'Vos autres appareils seront déconnectés.',
  },
  export: { title: 'Télécharger mes données', subtitle: 'Tout votre compte dans un fichier ZIP' },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Ce téléphone n’affichera plus d’alertes ni de rappels, et sa copie hors ligne sera effacée.',
  },
  deletion: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    professional:
      'Vous quittez aussitôt tous vos réseaux. Vos candidatures sont retirées et vos vacations à venir annulées. Votre profil et vos documents sont effacés sous 30 jours. Cette action est définitive.',
    manager:
      'Votre session est aussitôt fermée et vos données personnelles sont effacées sous 30 jours. Cette action est définitive.',
    lastManager:
      'L’établissement « {{institution}} » n’a pas d’autre responsable. Il sera fermé, ses offres à venir annulées et leurs candidats prévenus.',
    coManagersRemain:
      'Les offres de l’établissement « {{institution}} » restent gérées par ses autres responsables.',
    confirm: 'Supprimer mon compte',
  },
  version: 'Wardline {{version}}',
};
