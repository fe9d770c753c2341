export const search = {
  recent: {
    title: 'Recent',
    clear: 'Clear all',
    remove: 'Remove {{text}}',
  },
  cravings: 'What are you craving?',
  examples: {
    title: 'Try it in any language',
    dish: 'cold noodles',
    area: 'ramen in Shibuya',
    diet: 'vegan near me',
    otherLanguage: '비빔밥',
  },
  popular: 'Popular nearby',
  offlineResults: 'On this phone',
  corrected: 'Showing results for “{{text}}”',
  showArea: 'Show {{area}} on the map',
  showMap: 'Map',
  showList: 'List',
};
