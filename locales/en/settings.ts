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
    message: 'Your map stays in your account.',
    drafts: 'Drafts and unsent messages on this phone are deleted.',
  },
};
