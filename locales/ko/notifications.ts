export const notifications = {
  title: '알림',
  titleWithUnread: '알림, 읽지 않음 {{unreadCount}}개',
  unread: '읽지 않음',
  empty: {
    title: '아직 알림이 없어요',
    message: '좋아요와 댓글, 모임과 크루 소식이 여기에 모여요.',
    action: '피드 둘러보기',
  },
  settings: {
    title: '알림 설정',
    activity: '내 활동',
    plans: '함께하는 식사',
    note: '취소 소식과 내 콘텐츠의 검토 결과는 항상 알려 드려요. 알림은 Platepin을 켜 둔 동안 표시되고, 모임 신청 결과와 취소 소식은 이메일로도 보내 드려요.',
  },
  category: {
    likes: {
      label: '좋아요',
      description: '내 기록, 스냅, 스토리에 달린 좋아요',
    },
    comments: {
      label: '댓글',
      description: '내 기록, 스냅, 스토리에 달린 댓글',
    },
    follows: {
      label: '팔로우',
      description: '새 팔로워, 팔로우 요청과 수락',
    },
    meetups: {
      label: '모임',
      description: '참여 신청과 결과, 나간 멤버, 시작 전 알림',
    },
    crews: {
      label: '크루',
      description: '가입 신청과 결과',
    },
    outings: {
      label: '나들이',
      description: '크루의 새 나들이와 변경 소식',
    },
  },
};
