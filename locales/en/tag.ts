export const tag = {
  label: 'Tags',
  none: 'None',
  limit: 'Pick up to {{maxCount}}.',
  kind: {
    taste: 'Tastes',
    cuisine: 'Cuisines',
    diet: 'Diets',
    occasion: 'Occasions',
  },
};
