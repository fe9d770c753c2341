export const feed = {
  title: '피드',
  following: '팔로잉',
  discover: '추천',
  create: {
    label: '새로 올리기',
    post: '기록',
    postDescription: '맛있었던 곳을 지도에 남겨요',
    snap: '스냅',
    snapDescription: '사진 한 장과 짧은 한마디',
    story: '스토리',
    storyDescription: '사진과 장소를 담은 긴 이야기',
  },
  newSnap: '새 스냅',
  empty: {
    following: {
      title: '팔로우하면 피드가 채워져요',
      message: '팔로우한 사람들의 맛집 기록이 여기에 보여요.',
      action: '인기 기록 보기',
    },
    discover: {
      title: '아직 올라온 글이 없어요',
      message: '가장 먼저 맛집을 소개해 보세요.',
      action: '기록하기',
    },
  },
};
