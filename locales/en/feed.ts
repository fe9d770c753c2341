export const feed = {
  title: 'Feed',
  following: 'Following',
  discover: 'Discover',
  create: {
    label: 'Share something',
    post: 'Post',
    postDescription: 'Pin a meal to your map',
    snap: 'Snap',
    snapDescription: 'One photo and a caption',
    story: 'Story',
    storyDescription: 'A longer read with photos and places',
  },
  newSnap: 'New snap',
  empty: {
    following: {
      title: 'Your feed starts with people',
      message: 'Follow a few, and their meals appear here.',
      action: 'See what’s popular',
    },
    discover: {
      title: 'Nothing to discover yet',
      message: 'Be the first to share a meal with everyone.',
      action: 'Write a post',
    },
  },
};
