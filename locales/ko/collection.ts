export const collection = {
  title: '컬렉션',
  new: '새 컬렉션',
  edit: '컬렉션 수정',
  postCount_other: '기록 {{count}}개',
  view: {
    list: '목록',
    map: '지도',
  },
  addPosts: '기록 담기',
  removePost: '컬렉션에서 빼기: {{name}}',
  addTo: '컬렉션에 담기',
  added: '‘{{title}}’에 담았어요',
  removed: '‘{{title}}’에서 뺐어요',
  missingPosts_other: '나머지 기록 {{count}}개는 인터넷에 연결되면 볼 수 있어요.',
  empty: {
    title: '아직 컬렉션이 없어요',
    message: '여행, 메뉴, 분위기별로 기록을 모아 보세요. 나만 볼 수 있어요.',
  },
  noPosts: {
    title: '아직 담은 기록이 없어요',
    message: '내 기록을 담거나, 다른 사람의 기록 메뉴에서 담을 수 있어요.',
  },
  form: {
    title: '제목',
    titlePlaceholder: '멀어도 찾아갈 국숫집',
    hint: '컬렉션은 나만 볼 수 있어요.',
    create: '컬렉션 만들기',
  },
  picker: {
    title: '기록 선택',
    done: '완료 ({{count}})',
    emptyMessage: '먼저 한 끼를 기록하거나, 다른 사람의 기록 메뉴에서 담아 보세요.',
    limit: '컬렉션에는 기록을 {{maxCount}}개까지 담을 수 있어요.',
  },
  delete: {
    label: '컬렉션 삭제',
    title: '컬렉션을 삭제할까요?',
    message: '담겨 있던 기록은 삭제되지 않아요.',
  },
};
