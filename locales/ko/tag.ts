export const tag = {
  label: '태그',
  separator: ', ',
  none: '없음',
  limit: '{{maxCount}}개까지 고를 수 있어요.',
  kind: {
    taste: '취향',
    cuisine: '나라별 요리',
    diet: '식단',
    occasion: '상황',
  },
};
