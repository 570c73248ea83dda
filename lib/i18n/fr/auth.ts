import type { auth as en } from '../en/auth';

export const auth: typeof en = {
  email: 'E-mail',
  emailPlaceholder: 'vous@exemple.fr',
  password: 'Mot de passe',
  newPassword: 'Nouveau mot de passe',
  passwordHint: 'Au moins {{length}} caractères.',
  welcome: {
    headline: 'Choisissez vos jours.\nGardez vos repos.',
    tagline: 'Les offres des établissements avec lesquels vous travaillez.',
    signIn: 'Se connecter',
    signUp: 'Créer un compte',
    forgotPassword: 'Mot de passe oublié ?',
  },
  signUp: {
    title: 'Créez votre compte',
    roleLabel: 'Votre rôle',
    roleRequired: 'Choisissez votre rôle.',
    roleHint: 'Ce choix est définitif pour ce compte.',
    roles: {
      professional: {
        title: 'Professionnel de santé',
        description: 'Je prends des vacations dans mes établissements.',
      },
      manager: {
        title: 'Responsable d’établissement',
        description: 'Je publie des vacations et choisis qui les assure.',
      },
    },
    submit: 'Créer mon compte',
    privacy: 'Aucune donnée n’est transmise à des tiers.',
  },
  forgot: {
    title: 'Mot de passe oublié',
    explanation:
      'Saisissez l’adresse e-mail de votre compte : nous vous enverrons un code pour choisir un nouveau mot de passe.',
    submit: 'Envoyer le code',
    haveCode: 'J’ai déjà un code',
  },
  reset: {
    title: 'Nouveau mot de passe',
    explanation:
      'Si un compte utilise cette adresse, nous y avons envoyé un code à 8 chiffres, valable 15 minutes.',
    code: 'Code',
    invalidCode: 'Saisissez les 8 chiffres reçus par e-mail.',
    resend: 'Envoyer un nouveau code',
    resent: 'Nouveau code envoyé. Le précédent n’est plus valable.',
    submit: 'Changer le mot de passe',
    succeeded: 'Mot de passe modifié',
  },
  deletion: {
    title: 'Suppression demandée',
    message:
      'Votre session est fermée sur tous vos appareils. Votre compte et vos données personnelles seront effacés sous 30 jours.',
    action: 'Retour à la connexion',
  },
};
