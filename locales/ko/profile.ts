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
    places_other: '장소 <strong>{{number}}</strong>',
    regions_other: '지역 <strong>{{number}}</strong>',
    countries_other: '나라 <strong>{{number}}</strong>',
    followers_other: '팔로워 <strong>{{number}}</strong>',
    following_other: '팔로잉 <strong>{{number}}</strong>',
  },
  tastes: '취향: {{tastes}}',
};
