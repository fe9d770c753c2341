export const homeMap = {
  layers: {
    new: {
      chip: 'New',
      title: 'New places',
      subtitle: 'Added in the last 30 days',
      emptyTitle: 'Nothing new here',
      emptyMessage: 'No place was added in this area in the last 30 days.',
    },
    popular: {
      chip: 'Popular',
      title: 'Popular this week',
      subtitle: 'Most posted in the last 7 days',
      emptyTitle: 'Nothing popular here yet',
      emptyMessage: 'Nobody posted publicly in this area in the last 7 days.',
    },
    nearby: {
      chip: 'Nearby',
      title: 'Nearby',
      subtitle: 'Within 3 km, nearest first',
      emptyTitle: 'No places within 3 km',
      emptyMessage: 'Move the map, or search for a dish or an area.',
    },
    crew: { chip: 'Crew spots' },
    friends: { chip: 'Friends' },
    own: {
      chip: 'My map',
    },
  },
  showNearby: 'Show nearby places',
  searchArea: 'Search this area',
  locate: 'Show my location',
  locationDenied: 'Location is off. Showing your home region.',
  outsideDiscovery: 'New, Popular and Nearby cover Korea, Japan and Southeast Asia. You can still post here.',
  addPost: 'Post',
  addPostLabel: 'Add a post',
  firstPlace: {
    title: 'Save your first place',
    message: 'Tap a place on the map, or post a meal you loved.',
    import: 'Import a list',
  },
  placeDetails: 'Details',
  placesAtPoint: '{{placeCount}} places here',
  noPosition: {
    title: 'Can’t find your location',
    message: 'To see what’s around you, turn on location services and allow Platepin to use them.',
  },
};
