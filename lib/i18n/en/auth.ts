export const auth = {
  email: 'E-mail',
  emailPlaceholder: 'you@example.org',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{length}} characters.',
  welcome: {
    headline: 'Pick your shifts.\nKeep your days off.',
    tagline: 'Offers from the institutions you work with.',
    signIn: 'Sign in',
    signUp: 'Sign up',
    forgotPassword: 'Forgot password?',
  },
  signUp: {
    title: 'Create your account',
    roleLabel: 'Your role',
    roleRequired: 'Choose your role.',
    roleHint: 'An account has one role, which can’t be changed later.',
    roles: {
      professional: {
        title: 'Healthcare professional',
        description: 'I take shifts that suit me.',
      },
      manager: {
        title: 'Institution manager',
        description: 'I publish shifts and fill them.',
      },
    },
    submit: 'Create account',
    privacy: 'Your data is never shared with third parties.',
  },
  forgot: {
    title: 'Forgot password',
    explanation:
      'Enter your account’s e-mail address and we will send you a code to set a new password.',
    submit: 'Send code',
    haveCode: 'I already have a code',
  },
  reset: {
    title: 'Set a new password',
    explanation:
      'If an account uses this address, we sent it an 8-digit code, valid for 15 minutes.',
    code: 'Code',
    invalidCode: 'Enter the 8 digits from the e-mail.',
    resend: 'Send a new code',
    resent: 'New code sent. The previous one no longer works.',
    submit: 'Change password',
    succeeded: 'Password changed',
  },
  deletion: {
    title: 'Deletion requested',
    message:
      'You are signed out on every device. Your account and personal data will be erased within 30 days.',
    action: 'Back to sign in',
  },
};
