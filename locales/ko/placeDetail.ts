export const placeDetail = {
  branch: '지점',
  address: '주소',
  cuisine: '음식 종류',
  website: '웹사이트',
  diets: '식단',
  dietSource: {
    data: '{{diet}} · 지도 데이터 기준',
    members: '{{diet}} · 회원 태그 기준',
  },
  hours: {
    title: '영업시간',
    everyDay: '매일',
    allDay: '24시간 영업',
    closed: '휴무',
    days: {
      Mo: '월',
      Tu: '화',
      We: '수',
      Th: '목',
      Fr: '금',
      Sa: '토',
      Su: '일',
      PH: '공휴일',
      SH: '방학',
    },
  },
  notice: {
    closed: '폐업한 것으로 보이는 곳이에요. 기록은 그대로 남아 있어요.',
    approximate: '핀 위치가 정확하지 않아서 길찾기는 이름으로 검색해요.',
    modelCompiled: 'AI 모델이 정리한 정보예요. 방문 전에 확인해 주세요.',
    member: '회원이 지도에 직접 표시한 장소예요.',
  },
  taxi: {
    open: '기사님께 보여주기',
    copy: '이름과 주소 복사',
  },
  showOnMap: '지도에서 보기',
  posts: {
    title: '기록',
    emptyTitle: '아직 공개된 기록이 없어요',
    emptyMessage: '다녀오셨나요? 첫 기록을 남겨 보세요.',
  },
};
