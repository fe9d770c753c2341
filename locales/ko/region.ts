export const region = {
  search: '도시, 지역, 국가 검색',
  empty: {
    title: '일치하는 지역이 없어요',
    message: '시·도나 국가 이름으로 검색해 보세요.',
  },
  choose: '선택',
};
