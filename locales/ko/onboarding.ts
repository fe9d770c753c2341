export const onboarding = {
  progress: '{{stepCount}}단계 중 {{step}}단계',
  continue: '다음',
  name: {
    title: '어떻게\n불러 드릴까요?',
    message: '기록과 프로필에 표시되는 이름이에요.',
    label: '닉네임',
  },
  terms: {
    label: '이용약관과 개인정보 처리방침에 동의해요',
    required: '계속하려면 약관에 동의해 주세요.',
  },
  tastes: {
    title: '어떤 음식을\n좋아하세요?',
    message: '{{minCount}}~{{maxCount}}개를 골라 주세요. 취향에 맞는 모임과 크루를 찾아 드려요.',
    pickMore: '{{remainingCount}}개 더 골라 주세요',
    submit: '{{tasteCount}}개 선택 완료',
  },
  region: {
    title: '주로 어디에\n계세요?',
    message: '위치를 사용하지 않을 때 지도가 이 지역에서 열려요.',
  },
  location: {
    title: '내 주변 맛집을\n찾아볼까요?',
    message: '위치는 앱을 사용하는 동안에만 확인하고, 다른 회원에게는 보이지 않아요.',
    allow: '내 위치 사용하기',
    skip: '나중에',
  },
};
