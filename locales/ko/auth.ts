export const auth = {
  headline: '맛있었던 한 끼를\n나만의 지도에',
  tagline: '한국, 일본, 동남아 맛집을 우리말로 찾고 기록하세요.',
  email: {
    label: '이메일',
    placeholder: 'you@example.com',
    hint: '비밀번호 없이, 메일로 받은 6자리 코드로 로그인해요.',
    invalid: '올바른 이메일 주소를 입력해 주세요.',
    submit: '이메일로 계속하기',
  },
  code: {
    title: '메일함을 확인해 주세요',
    message: '{{email}} 주소로 보낸 코드를 10분 안에 입력해 주세요.',
    label: '6자리 코드',
    paste: '코드 붙여넣기',
    nothingToPaste: '먼저 메일에서 코드를 복사해 주세요.',
    resend: '코드 다시 받기',
    resendIn: '{{seconds}}초 후 다시 받기',
    resent: '새 코드를 보냈어요.',
    submit: '로그인',
  },
};
