export const people = {
  tasteMatch: '{{percent}}% taste match',
  followsYou: 'Follows you',
  follow: {
    none: 'Follow',
    pending: 'Requested',
    accepted: 'Following',
  },
  unfollow: {
    title: 'Unfollow {{name}}?',
    message: 'You’ll stop seeing what they share with followers.',
    confirm: 'Unfollow',
  },
  remove: {
    label: 'Remove follower',
    title: 'Remove {{name}}?',
    message: 'They’ll stop seeing what you share with followers. They aren’t told.',
    confirm: 'Remove',
  },
  lists: {
    followers: {
      title: 'Followers',
      empty: 'No followers yet',
    },
    following: {
      title: 'Following',
      empty: 'Not following anyone yet',
    },
  },
  requests: {
    title: 'Follow requests',
    approve: 'Approve',
    decline: 'Decline',
    emptyTitle: 'No requests waiting',
    emptyMessage: 'When you approve followers yourself, their requests appear here.',
  },
  search: {
    title: 'Find people',
    placeholder: 'Search by name',
    suggestions: 'Suggested for you',
    emptyTitle: 'No one found',
    emptyMessage: 'Try a friend’s display name, or part of it.',
  },
  tabs: {
    posts: 'Posts',
    map: 'Map',
    snaps: 'Snaps',
    stories: 'Stories',
    routes: 'Routes',
  },
  empty: {
    posts: 'No posts to show',
    map: 'No pins to show',
    snaps: 'No snaps yet',
    stories: 'No stories yet',
  },
  edit: {
    title: 'Edit profile',
    view: 'Snaps and stories',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    bio: 'Bio',
    bioPlaceholder: 'What are you always hungry for?',
    tastes: 'Tastes',
    tooFewTastes: 'Pick at least {{minCount}} tastes.',
    homeRegion: 'Home region',
    done: 'Profile saved',
  },
  privacy: {
    title: 'Privacy',
    approval: 'Approve new followers',
    approvalDescription: 'People ask before they can follow you.',
  },
  friends: {
    ateHere_one: '{{count}} person you follow ate here',
    ateHere_other: '{{count}} people you follow ate here',
    layer: {
      title: 'Where friends ate',
      subtitle: 'From people you follow',
      emptyTitle: 'No friends’ places here',
      emptyMessage: 'Move the map, or follow more people with your taste.',
    },
  },
};
