export const offline = {
  banner: {
    cached: '오프라인이에요. 내 지도, 다이어리, 코스는 볼 수 있어요.',
    pending_other: '오프라인이에요. 기록 {{count}}개는 나중에 올라가요.',
  },
  badge: {
    pending: '대기 중',
    refused: '저장 안 됨',
    photosFailed: '사진 오류',
  },
  notice: {
    pending: '대기 중이에요. 휴대폰에 저장해 두었다가 연결되면 올릴게요.',
    photosFailed_other: '기록은 저장했지만 사진 {{count}}장을 올리지 못했어요.',
    edit: '수정',
  },
  discard: {
    label: '삭제',
    post: {
      title: '이 기록을 삭제할까요?',
      message: '아직 올라가지 않아서 글과 사진이 모두 사라져요.',
    },
    changes: {
      title: '수정한 내용을 삭제할까요?',
      message: '마지막으로 저장한 내용으로 돌아가요.',
    },
    photos: {
      title: '올리지 못한 사진을 삭제할까요?',
      message: '기록은 그 사진 없이 그대로 남아요.',
    },
  },
  signOut_other:
    '아직 올리지 못한 기록이 {{count}}개 있어요. 지금 로그아웃하면 휴대폰에만 있는 내용은 사라져요.',
  refused: '기록을 저장하지 못했어요. {{message}}',
  photosFailed_other: '사진 {{count}}장을 올리지 못했어요. 기록을 열어 다시 시도해 주세요.',
};
