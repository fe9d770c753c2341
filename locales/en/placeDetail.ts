export const placeDetail = {
  branch: 'Branch',
  address: 'Address',
  cuisine: 'Cuisine',
  website: 'Website',
  diets: 'Diet',
  dietSource: {
    data: '{{diet}}, from the map data',
    members: '{{diet}}, tagged by members',
  },
  hours: {
    title: 'Opening hours',
    everyDay: 'Every day',
    allDay: 'Open 24 hours',
    closed: 'Closed',
    days: {
      Mo: 'Mon',
      Tu: 'Tue',
      We: 'Wed',
      Th: 'Thu',
      Fr: 'Fri',
      Sa: 'Sat',
      Su: 'Sun',
      PH: 'Holidays',
      SH: 'School holidays',
    },
  },
  notice: {
    closed: 'This place seems to have closed down. Its posts stay here.',
    approximate: 'The pin is approximate, so directions search by name.',
    modelCompiled: 'This listing was compiled by an AI model. Check before you go.',
    member: 'A member added this place by marking it on the map.',
  },
  taxi: {
    open: 'Show the driver',
    copy: 'Copy name and address',
  },
  showOnMap: 'Show on the map',
  posts: {
    title: 'Posts',
    emptyTitle: 'No public posts yet',
    emptyMessage: 'Eaten here? Yours can be the first.',
  },
};
