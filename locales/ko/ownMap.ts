export const ownMap = {
  search: {
    places: '내 장소 검색',
    posts: '내 기록 검색',
  },
  status: {
    visited: '가 본 곳',
    wantToGo: '가고 싶은 곳',
  },
  placeCount_other: '{{count}}곳',
  filter: {
    rating: '별점',
    minRating: '{{rating}}점 이상',
    topRating: '5점',
    tag: '태그',
    region: '지역',
    any: '전체',
    clear: '필터 초기화',
  },
  noMatch: {
    title: '조건에 맞는 곳이 없어요',
    message: '검색어를 바꾸거나 필터를 줄여 보세요.',
  },
  empty: {
    title: '나만의 지도를 시작해 보세요',
    message: '기록한 곳과 가고 싶은 곳이 여기에 모여요.',
  },
  findPlaces: '맛집 찾기',
  pick: {
    title: '랜덤 추천',
    message_other: '{{radius}} 안의 가고 싶은 곳 {{count}}곳 중에서 골랐어요.',
    again: '다시 고르기',
    open: '장소 보기',
    empty: {
      title: '근처에 가고 싶은 곳이 없어요',
      message: '{{radius}} 안의 가게를 가고 싶은 곳으로 저장하면 하나 골라 드릴게요.',
    },
  },
};
