export const people = {
  tasteMatch: '취향 {{percent}}% 일치',
  followsYou: '나를 팔로우해요',
  follow: {
    none: '팔로우',
    pending: '요청됨',
    accepted: '팔로잉',
  },
  unfollow: {
    title: '{{name}}님 팔로우를 취소할까요?',
    message: '팔로워에게만 공개된 기록은 더 이상 볼 수 없어요.',
    confirm: '팔로우 취소',
  },
  remove: {
    label: '팔로워 삭제',
    title: '{{name}}님을 팔로워에서 삭제할까요?',
    message: '팔로워 공개 기록을 더 이상 볼 수 없게 돼요. 상대방에게는 알리지 않아요.',
    confirm: '삭제',
  },
  lists: {
    followers: {
      title: '팔로워',
      empty: '아직 팔로워가 없어요',
    },
    following: {
      title: '팔로잉',
      empty: '아직 팔로우하는 사람이 없어요',
    },
  },
  requests: {
    title: '팔로우 요청',
    approve: '수락',
    decline: '거절',
    emptyTitle: '대기 중인 요청이 없어요',
    emptyMessage: '팔로워 승인을 켜 두면 요청이 여기에 표시돼요.',
  },
  search: {
    title: '사람 찾기',
    placeholder: '이름으로 검색',
    suggestions: '추천 사용자',
    emptyTitle: '검색 결과가 없어요',
    emptyMessage: '친구의 닉네임 일부로 검색해 보세요.',
  },
  tabs: {
    posts: '기록',
    map: '지도',
    snaps: '스냅',
    stories: '스토리',
    routes: '코스',
  },
  empty: {
    posts: '볼 수 있는 기록이 없어요',
    map: '볼 수 있는 장소가 없어요',
    snaps: '아직 스냅이 없어요',
    stories: '아직 스토리가 없어요',
  },
  edit: {
    title: '프로필 수정',
    view: '내 스냅·스토리',
    changePhoto: '사진 변경',
    removePhoto: '사진 삭제',
    bio: '소개',
    bioPlaceholder: '어떤 음식에 진심인가요?',
    tastes: '취향',
    tooFewTastes: '취향을 {{minCount}}개 이상 골라 주세요.',
    homeRegion: '주 활동 지역',
    done: '프로필을 저장했어요',
  },
  privacy: {
    title: '개인정보 보호',
    approval: '팔로워 직접 승인',
    approvalDescription: '내가 수락한 사람만 나를 팔로우할 수 있어요.',
  },
  friends: {
    ateHere_other: '팔로우하는 {{count}}명이 다녀갔어요',
    layer: {
      title: '친구들이 다녀간 곳',
      subtitle: '팔로우하는 사람들의 기록',
      emptyTitle: '이 근처에는 친구들의 기록이 없어요',
      emptyMessage: '지도를 옮기거나 취향이 비슷한 사람을 팔로우해 보세요.',
    },
  },
};
