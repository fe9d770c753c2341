export const ownMap = {
  search: {
    places: 'Search your places',
    posts: 'Search your meals',
  },
  status: {
    visited: 'Visited',
    wantToGo: 'Want to go',
  },
  placeCount_one: '{{count}} place',
  placeCount_other: '{{count}} places',
  filter: {
    rating: 'Rating',
    minRating: '{{rating}} stars and up',
    topRating: '5 stars',
    tag: 'Tag',
    region: 'Region',
    any: 'Any',
    clear: 'Clear filters',
  },
  noMatch: {
    title: 'Nothing matches',
    message: 'Try other words or fewer filters.',
  },
  empty: {
    title: 'Your map starts here',
    message: 'Places you post or want to try appear here.',
  },
  findPlaces: 'Find a place',
  pick: {
    title: 'Pick for me',
    message_one: 'The only place on your list within {{radius}}.',
    message_other: 'One of {{count}} places on your list within {{radius}}.',
    again: 'Pick again',
    open: 'View place',
    empty: {
      title: 'Nothing on your list nearby',
      message: 'Save places within {{radius}} as Want to go, and we’ll choose one.',
    },
  },
};
