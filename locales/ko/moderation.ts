export const moderation = {
  report: {
    label: '신고하기',
    message: '큐레이터가 내용을 확인해요. 누가 신고했는지는 상대방에게 알리지 않아요.',
    reason: '어떤 문제가 있나요?',
    reasonRequired: '신고 사유를 선택해 주세요.',
    details: '자세한 내용 (선택)',
    submit: '신고 접수하기',
    done: '신고가 접수됐어요',
  },
  reasons: {
    spam: '스팸·광고',
    harassment: '괴롭힘·혐오',
    inappropriate: '선정적·폭력적',
    misleading: '허위 정보',
    privacy: '개인정보 노출',
    other: '기타',
  },
  block: {
    label: '{{name}}님 차단하기',
    title: '{{name}}님을 차단할까요?',
    message: '서로의 프로필, 기록, 메시지가 보이지 않고 팔로우도 해제돼요. 상대방에게는 알리지 않아요.',
    confirm: '차단',
    done: '{{name}}님을 차단했어요',
  },
  blocked: {
    title: '차단한 사용자',
    unblock: '차단 해제',
    unblockName: '{{name}}님 차단 해제',
    emptyTitle: '차단한 사용자가 없어요',
    emptyMessage: '프로필이나 게시물의 더보기 메뉴에서 차단할 수 있어요.',
  },
};
