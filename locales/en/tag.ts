export const tag = {
  label: 'Tags',
  separator: ', ',
  none: 'None',
  limit: 'Pick up to {{maxCount}}.',
  kind: {
    taste: 'Tastes',
    cuisine: 'Cuisines',
    diet: 'Diets',
    occasion: 'Occasions',
  },
};
