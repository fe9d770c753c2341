export const place = {
  postCount_one: '({{count}} post)',
  postCount_other: '({{count}} posts)',
  closed: 'Closed down',
  saveAsPost: 'Save as post',
  directions: {
    title: 'Directions',
    approximateTitle: 'Find it by name',
    naver: 'Naver Map',
    kakao: 'KakaoMap',
    google: 'Google Maps',
    apple: 'Apple Maps',
  },
  linkFailed: 'That link couldn’t be opened.',
  attribution: {
    openstreetmap: '© OpenStreetMap contributors',
    semas: 'Small Enterprise and Market Service',
  },
  picker: {
    title: 'Choose a place',
    nearby: 'Nearby',
    offline: 'You’re offline. These are the places saved on this phone.',
    startTitle: 'Where did you have in mind?',
  },
  search: {
    placeholder: 'Search a dish or a place',
    hint: 'Search by name, dish or area, in English, Korean or Japanese.',
    emptyTitle: 'No places found',
    emptyMessage: 'Try fewer words, the dish, or the name in another language.',
  },
};
