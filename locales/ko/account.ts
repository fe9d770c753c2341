export const account = {
  legal: {
    updatedOn: '최종 수정일 {{date}}',
    terms: '이용약관',
    privacy: '개인정보 처리방침',
    credits: '데이터 출처 및 라이선스',
  },
  about: {
    title: '앱 정보',
    support: '문의하기',
  },
  data: '내 데이터',
  download: {
    label: '내 데이터 내려받기',
    description: '작성한 모든 글과 사진을 ZIP 파일로 받아요',
    pending: '파일을 준비하고 있어요. 앱을 열어 두세요…',
  },
  signOutAll: {
    label: '모든 기기에서 로그아웃',
    title: '모든 기기에서 로그아웃할까요?',
    message: '이 휴대폰에서도 로그아웃돼요. 지도는 계정에 그대로 남아요.',
  },
  deletion: {
    label: '계정 삭제',
    title: '계정을 삭제할까요?',
    message: '{{email}} 계정이 바로 삭제되며 복구할 수 없어요.',
    content: {
      title: '지도와 콘텐츠가 삭제돼요',
      message:
        '기록, 사진, 저장한 장소, 코스, 컬렉션, 스냅, 스토리, 좋아요, 팔로우, 메시지가 삭제되고 공유 링크도 열리지 않아요.',
    },
    groups: {
      title: '모임과 크루에서 나가게 돼요',
      message: '내가 연 모임은 취소되고 참여자에게 알려요. 내 크루는 가장 오래된 멤버가 이어받아요.',
    },
    retained: {
      title: '일부는 이름 없이 남아요',
      message: '작성한 댓글과 신고, 크루 나들이, 다른 회원이 쓰고 있는 직접 추가한 장소는 남아요.',
    },
    acknowledgement: '되돌릴 수 없다는 점을 확인했어요',
    submit: '내 계정 삭제하기',
    done: '계정을 삭제했어요',
  },
};
