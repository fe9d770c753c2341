export const notifications = {
  title: 'Notifications',
  titleWithUnread: 'Notifications, {{unreadCount}} unread',
  unread: 'Unread',
  empty: {
    title: 'No notifications yet',
    message: 'Likes, comments and news from your meetups and crews will appear here.',
    action: 'Go to the feed',
  },
  settings: {
    title: 'Notification settings',
    activity: 'Your activity',
    plans: 'Eating together',
    note: 'You’ll always hear about cancellations and decisions on your content. Notifications appear while Platepin is open; meetup decisions and cancellations also come by email.',
  },
  category: {
    likes: {
      label: 'Likes',
      description: 'On your posts, snaps and stories',
    },
    comments: {
      label: 'Comments',
      description: 'On your posts, snaps and stories',
    },
    follows: {
      label: 'Followers',
      description: 'New followers, requests and approvals',
    },
    meetups: {
      label: 'Meetups',
      description: 'Requests, decisions, who left and reminders',
    },
    crews: {
      label: 'Crews',
      description: 'Requests and changes to your membership',
    },
    outings: {
      label: 'Outings',
      description: 'New and changed plans in your crews',
    },
  },
};
