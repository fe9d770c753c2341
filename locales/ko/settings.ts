export const settings = {
  title: '설정',
  preferences: '환경 설정',
  language: '언어',
  theme: {
    label: '화면 모드',
    system: '기기 설정에 맞춤',
    light: '라이트',
    dark: '다크',
  },
  account: '계정',
  signOut: {
    label: '로그아웃',
    title: '로그아웃할까요?',
    message: '지도는 계정에 그대로 남아요.',
    drafts: '이 휴대폰에 임시 저장한 글과 보내지 못한 메시지는 지워져요.',
  },
};
