export const settings = {
  title: 'Settings',
  sections: { preferences: 'Preferences', account: 'Account', data: 'Your data' },
  language: 'Language',
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  notifications: {
    title: 'Notifications',
    on: 'Offers, requests and shifts',
    off: 'No alerts. Your inbox still fills.',
    blocked: 'Your phone blocks Wardline’s notifications, so no alert or reminder can appear.',
  },
  email: 'E-mail',
  displayName: {
    title: 'Your name',
    label: 'Full name',
    hint: 'Your co-managers see it in each offer’s history.',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    forgotHint: 'If you forgot it, sign out and choose “Forgot password?”.',
    caption: 'Your other devices will be signed out.',
  },
  export: { title: 'Download my data', subtitle: 'Your whole account in one ZIP file' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'This phone will stop showing alerts and reminders, and its offline copy will be erased.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    professional:
      'You leave every network at once. Your applications are withdrawn and your upcoming shifts cancelled. Your profile and documents are erased within 30 days. This can’t be undone.',
    manager:
      'You are signed out at once and your personal data is erased within 30 days. This can’t be undone.',
    lastManager:
      'You are the last manager of {{institution}}. It will be closed, its upcoming offers cancelled and their applicants notified.',
    coManagersRemain: 'The offers of {{institution}} stay with its other managers.',
    confirm: 'Delete my account',
  },
  version: 'Wardline {{version}}',
};
