export const profile = {
  settings: 'Settings',
  edit: 'Edit profile',
  tabs: {
    diary: 'Diary',
    map: 'Map',
    routes: 'Routes',
    collections: 'Collections',
  },
  statistics: {
    places_one: '<strong>{{number}}</strong> place',
    places_other: '<strong>{{number}}</strong> places',
    regions_one: '<strong>{{number}}</strong> region',
    regions_other: '<strong>{{number}}</strong> regions',
    countries_one: '<strong>{{number}}</strong> country',
    countries_other: '<strong>{{number}}</strong> countries',
    followers_one: '<strong>{{number}}</strong> follower',
    followers_other: '<strong>{{number}}</strong> followers',
    following_one: '<strong>{{number}}</strong> following',
    following_other: '<strong>{{number}}</strong> following',
  },
  tastes: 'Tastes: {{tastes}}',
};
