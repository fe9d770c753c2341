export const profile = {
  settings: '設定',
  edit: '編集',
  tabs: {
    diary: '日記',
    map: 'マップ',
    routes: 'コース',
    collections: 'コレクション',
  },
  statistics: {
    places_other: '<strong>{{number}}</strong>店舗',
    regions_other: '<strong>{{number}}</strong>地域',
    countries_other: '<strong>{{number}}</strong>か国',
    followers_other: 'フォロワー <strong>{{number}}</strong>',
    following_other: 'フォロー中 <strong>{{number}}</strong>',
  },
  tastes: '好み: {{tastes}}',
};
