export const chat = {
  title: '그룹 채팅',
  titleWithUnread: '그룹 채팅, 읽지 않음 {{unreadCount}}개',
  newMessages: '새 메시지가 있어요',
  tabWithUnread: '{{title}}, 새 메시지',
  today: '오늘',
  yesterday: '어제',
  you: '나',
  placeholder: '메시지 입력',
  send: '보내기',
  copy: '텍스트 복사',
  optionsHint: '메시지 옵션을 열어요',
  sending: '보내는 중…',
  waiting: '다시 연결되면 보내요',
  failed: '보내지 못했어요. 눌러서 다시 시도하세요.',
  connecting: '채팅에 연결하는 중이에요…',
  offline: '오프라인 상태예요. 연결을 확인하고 다시 시도해 주세요.',
  empty: {
    title: '먼저 인사해 보세요',
    message: '이 채팅은 멤버만 볼 수 있어요.',
  },
  unavailable: {
    title: '참여 중인 채팅이 아니에요',
    message: '모임이나 크루의 현재 멤버만 볼 수 있어요.',
  },
  summary: {
    meetup: '모임 채팅 · {{memberCount}}명',
    crew: '크루 채팅 · {{memberCount}}명',
  },
  open: {
    meetup: '모임 보기',
    crew: '크루 보기',
  },
};
