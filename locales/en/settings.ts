export const settings = {
  title: 'Settings',
  preferences: 'Preferences',
  language: 'Language',
  theme: {
    label: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  account: 'Account',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Your map stays in your account. Sign in with your email to see it again.',
  },
};
