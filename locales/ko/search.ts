export const search = {
  recent: {
    title: '최근 검색',
    clear: '전체 삭제',
    remove: '{{text}} 삭제',
  },
  cravings: '무엇이 먹고 싶나요?',
  examples: {
    title: '어떤 언어로든 검색해 보세요',
    dish: '냉면',
    area: '시부야 라멘',
    diet: '근처 비건',
    otherLanguage: 'たこ焼き',
  },
  popular: '주변 인기 장소',
  offlineResults: '이 휴대폰에 저장된 곳',
  corrected: '“{{text}}” 검색 결과예요',
  showArea: '{{area}} 지도에서 보기',
  showMap: '지도',
  showList: '목록',
};
