export const region = {
  search: '都市・地域・国を検索',
  empty: {
    title: '該当する地域がありません',
    message: '都道府県や国の名前でお試しください。',
  },
  choose: '選択',
};
