export const chat = {
  title: 'Group chat',
  titleWithUnread: 'Group chat, {{unreadCount}} unread',
  newMessages: 'New messages',
  tabWithUnread: '{{title}}, new messages',
  today: 'Today',
  yesterday: 'Yesterday',
  you: 'You',
  placeholder: 'Message',
  send: 'Send',
  copy: 'Copy text',
  optionsHint: 'Opens the message’s options',
  sending: 'Sending…',
  waiting: 'Sends when you’re back online',
  failed: 'Not sent. Tap to retry.',
  connecting: 'Connecting to the chat…',
  offline: 'You’re offline. Check your connection and try again.',
  empty: {
    title: 'Say hello',
    message: 'Only members can read this chat.',
  },
  unavailable: {
    title: 'You’re not in this chat',
    message: 'Only current members of the meetup or crew can open it.',
  },
  summary: {
    meetup: 'Meetup chat · {{memberCount}} going',
    crew: 'Crew chat · {{memberCount}} in the crew',
  },
  open: {
    meetup: 'View the meetup',
    crew: 'View the crew',
  },
};
