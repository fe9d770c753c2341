export const offline = {
  banner: {
    cached: 'You’re offline. Map, diary and routes still work.',
    pending_one: 'You’re offline. {{count}} post will upload later.',
    pending_other: 'You’re offline. {{count}} posts will upload later.',
  },
  badge: {
    pending: 'Pending',
    refused: 'Not saved',
    photosFailed: 'Photo failed',
  },
  notice: {
    pending: 'Pending. It’s saved on this phone, and uploads once you’re online.',
    photosFailed_one: 'The post is saved, but {{count}} photo didn’t upload.',
    photosFailed_other: 'The post is saved, but {{count}} photos didn’t upload.',
    edit: 'Edit',
  },
  discard: {
    label: 'Discard',
    post: {
      title: 'Discard this post?',
      message: 'It hasn’t been uploaded, so its text and photos will be lost.',
    },
    changes: {
      title: 'Discard your changes?',
      message: 'The post goes back to how it was last saved.',
    },
    photos: {
      title: 'Discard the failed photos?',
      message: 'The post stays, without them.',
    },
  },
  signOut_one:
    '{{count}} post hasn’t finished uploading. If you sign out now, what is only on this phone will be lost.',
  signOut_other:
    '{{count}} posts haven’t finished uploading. If you sign out now, what is only on this phone will be lost.',
  refused: 'Your post wasn’t saved. {{message}}',
  photosFailed_one: '{{count}} photo didn’t upload. Open the post to retry.',
  photosFailed_other: '{{count}} photos didn’t upload. Open the post to retry.',
};
