export const region = {
  search: 'City, region or country',
  empty: {
    title: 'No matching region',
    message: 'Try the name of the province or the country.',
  },
  choose: 'Choose',
};
