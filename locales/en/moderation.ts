export const moderation = {
  report: {
    label: 'Report',
    message: 'A curator will review this. The other person won’t know who reported it.',
    reason: 'What’s wrong?',
    reasonRequired: 'Choose a reason.',
    details: 'Details (optional)',
    submit: 'Send report',
    done: 'Thanks. We’ve received your report.',
  },
  reasons: {
    spam: 'Spam or ads',
    harassment: 'Abuse or hate',
    inappropriate: 'Sexual or violent',
    misleading: 'Misleading',
    privacy: 'Private details',
    other: 'Other',
  },
  block: {
    label: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      'You won’t see each other’s profiles, posts or messages, and any follows between you end. They aren’t told.',
    confirm: 'Block',
    done: 'You blocked {{name}}',
  },
  blocked: {
    title: 'Blocked users',
    unblock: 'Unblock',
    unblockName: 'Unblock {{name}}',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'You can block someone from their profile or from the menu on anything they share.',
  },
};
