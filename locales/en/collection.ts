export const collection = {
  title: 'Collection',
  new: 'New collection',
  edit: 'Edit collection',
  postCount_one: '{{count}} post',
  postCount_other: '{{count}} posts',
  view: {
    list: 'List',
    map: 'Map',
  },
  addPosts: 'Add posts',
  removePost: 'Remove {{name}} from the collection',
  addTo: 'Add to a collection',
  added: 'Added to “{{title}}”',
  removed: 'Removed from “{{title}}”',
  missingPosts_one: '{{count}} more post shows when you’re back online.',
  missingPosts_other: '{{count}} more posts show when you’re back online.',
  empty: {
    title: 'No collections yet',
    message: 'Group posts by trip, dish or mood. Only you can see them.',
  },
  noPosts: {
    title: 'Nothing in here yet',
    message: 'Add your own posts, or anyone’s from the menu on a post.',
  },
  form: {
    title: 'Title',
    titlePlaceholder: 'Noodles worth a detour',
    hint: 'Only you can see your collections.',
    create: 'Create collection',
  },
  picker: {
    title: 'Choose posts',
    done: 'Done ({{count}})',
    emptyMessage: 'Post a meal first, or add anyone’s post from its menu.',
    limit: 'A collection holds up to {{maxCount}} posts.',
  },
  delete: {
    label: 'Delete collection',
    title: 'Delete this collection?',
    message: 'The posts in it stay where they are.',
  },
};
