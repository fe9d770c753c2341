export const account = {
  legal: {
    updatedOn: 'Last updated {{date}}',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    credits: 'Data credits and licences',
  },
  about: {
    title: 'About',
    support: 'Contact support',
  },
  data: 'Your data',
  download: {
    label: 'Download my data',
    description: 'All your writing and photos, as a ZIP file',
    pending: 'Preparing your file. Keep the app open…',
  },
  signOutAll: {
    label: 'Sign out of all devices',
    title: 'Sign out of all devices?',
    message: 'This phone is signed out too. Your map stays in your account.',
  },
  deletion: {
    label: 'Delete account',
    title: 'Delete your account?',
    message: 'The account of {{email}} is deleted at once, and cannot be restored.',
    content: {
      title: 'Your map and content are deleted',
      message:
        'Posts, photos, saved places, routes, collections, snaps, stories, likes, follows and messages. Share links stop working.',
    },
    groups: {
      title: 'You leave meetups and crews',
      message:
        'Meetups you host are cancelled, and their guests are told. A crew you own passes to its longest-standing member.',
    },
    retained: {
      title: 'Some things stay, without your name',
      message:
        'Your comments, reports you made, crew outings you planned, and places you added that others use.',
    },
    acknowledgement: 'I understand that this cannot be undone',
    submit: 'Delete my account',
    done: 'Your account has been deleted',
  },
};
