export const place = {
  postCount_other: '(기록 {{count}}개)',
  closed: '폐업',
  saveAsPost: '기록하기',
  directions: {
    title: '길찾기',
    approximateTitle: '이름으로 찾기',
    naver: '네이버 지도',
    kakao: '카카오맵',
    google: 'Google 지도',
    apple: 'Apple 지도',
  },
  linkFailed: '링크를 열 수 없어요.',
  attribution: {
    openstreetmap: '© OpenStreetMap contributors',
    semas: '출처: 소상공인시장진흥공단',
  },
  picker: {
    title: '장소 선택',
    nearby: '내 주변',
    offline: '오프라인이에요. 이 휴대폰에 저장된 장소만 보여요.',
    map: '목록에 없나요? 지도에서 선택',
    startTitle: '어디를 찾고 있나요?',
  },
  search: {
    placeholder: '음식이나 장소 검색',
    hint: '이름, 음식, 지역을 한국어, 영어, 일본어로 검색해 보세요.',
    emptyTitle: '검색 결과가 없어요',
    emptyMessage: '검색어를 줄이거나 음식 이름, 다른 언어로 검색해 보세요.',
  },
  visitCount_other: '{{count}}번 방문',
  visits: '내 방문 기록',
  wantToGo: '가고 싶은 곳',
};
