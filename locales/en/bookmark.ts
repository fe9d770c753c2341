export const bookmark = {
  addLabel: 'Add {{name}} to Want to go',
  removeLabel: 'Remove {{name}} from Want to go',
  remove: {
    title: 'Remove from Want to go?',
    message: 'Your note about this place will be deleted too.',
    confirm: 'Remove',
  },
  signOut: 'Your latest changes to Want to go haven’t been sent yet, and will be lost.',
  note: {
    add: 'Add a note',
    edit: 'Edit note: {{note}}',
    label: 'Note',
    placeholder: 'What to order, who recommended it…',
    hint: 'Only you can see this.',
  },
};
