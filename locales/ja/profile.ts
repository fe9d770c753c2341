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
    places_other: '店舗',
    regions_other: '地域',
    countries_other: 'か国',
  },
  topTastes: 'よく食べるもの: {{tastes}}',
};
