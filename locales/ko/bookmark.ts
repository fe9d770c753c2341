export const bookmark = {
  addLabel: '가고 싶은 곳에 추가: {{name}}',
  removeLabel: '가고 싶은 곳에서 빼기: {{name}}',
  remove: {
    title: '가고 싶은 곳에서 뺄까요?',
    message: '이 장소에 남긴 메모도 함께 삭제돼요.',
    confirm: '빼기',
  },
  signOut: '가고 싶은 곳에서 바꾼 내용이 아직 전송되지 않아 사라져요.',
  note: {
    add: '메모 추가',
    edit: '메모 수정: {{note}}',
    label: '메모',
    placeholder: '먹어 볼 메뉴, 추천해 준 사람…',
    hint: '나만 볼 수 있어요.',
  },
};
