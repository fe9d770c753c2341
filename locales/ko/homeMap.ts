export const homeMap = {
  layers: {
    new: {
      chip: '신규',
      title: '새로 등록된 곳',
      subtitle: '최근 30일 동안 추가된 곳',
      emptyTitle: '새로 등록된 곳이 없어요',
      emptyMessage: '최근 30일 동안 이 지역에 추가된 곳이 없어요.',
    },
    popular: {
      chip: '인기',
      title: '이번 주 인기',
      subtitle: '최근 7일 동안 기록이 많은 순',
      emptyTitle: '아직 인기 장소가 없어요',
      emptyMessage: '최근 7일 동안 이 지역에 공개된 기록이 없어요.',
    },
    nearby: {
      chip: '내 주변',
      title: '주변 맛집',
      subtitle: '3 km 이내 가까운 순',
      emptyTitle: '3 km 안에 장소가 없어요',
      emptyMessage: '지도를 옮기거나 음식, 지역을 검색해 보세요.',
    },
    crew: { chip: '크루 맛집' },
    friends: { chip: '친구' },
    own: {
      chip: '내 지도',
    },
  },
  showNearby: '주변 맛집 보기',
  searchArea: '이 지역에서 검색',
  locate: '내 위치 보기',
  locationDenied: '위치 권한이 꺼져 있어 내 지역을 보여 드려요.',
  outsideDiscovery:
    '신규, 인기, 내 주변은 한국, 일본, 동남아시아에서 쓸 수 있어요. 기록은 어디서든 남길 수 있어요.',
  addPost: '기록',
  addPostLabel: '기록 추가',
  firstPlace: {
    title: '첫 장소를 저장해 보세요',
    message: '지도에서 장소를 누르거나 맛있었던 한 끼를 기록해 보세요.',
    import: '목록 가져오기',
  },
  placeDetails: '상세 정보',
  placesAtPoint: '이 위치의 장소 {{placeCount}}곳',
  noPosition: {
    title: '현재 위치를 찾을 수 없어요',
    message: '주변 맛집을 보려면 위치 서비스를 켜고 Platepin의 위치 접근을 허용해 주세요.',
  },
};
