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
    places_one: 'place',
    places_other: 'places',
    regions_one: 'region',
    regions_other: 'regions',
    countries_one: 'country',
    countries_other: 'countries',
  },
  topTastes: 'Top tastes: {{tastes}}',
};
