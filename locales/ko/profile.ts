export const profile = {
  settings: '설정',
  edit: '프로필 수정',
  tabs: {
    diary: '다이어리',
    map: '지도',
    routes: '코스',
    collections: '컬렉션',
  },
  statistics: {
    places_other: '장소',
    regions_other: '지역',
    countries_other: '나라',
  },
  topTastes: '자주 찾는 맛: {{tastes}}',
};
