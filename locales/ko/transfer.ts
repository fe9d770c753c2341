export const transfer = {
  title: '가져오기·내보내기',
  import: {
    title: '저장해 둔 장소 가져오기',
    message: '가고 싶은 곳에 추가되고, 나만 볼 수 있어요.',
    choose: '파일 선택',
    tooLarge: '30MB 이하의 파일을 선택해 주세요.',
  },
  sources: {
    takeout: {
      name: 'Google 지도',
      steps:
        'Google Takeout에서 ‘저장됨’ 또는 ‘지도(내 장소)’를 내보낸 뒤, 압축을 풀고 CSV나 JSON 파일을 선택하세요.',
    },
    myMaps: {
      name: 'Google 내 지도',
      steps: '지도를 KML 또는 KMZ로 내보내세요.',
    },
    other: {
      name: 'Mapstr 등 다른 앱',
      steps: 'GeoJSON 또는 GPX로 내보내세요.',
    },
  },
  recent: '최근 가져오기',
  export: {
    title: '내 지도 내보내기',
    geojson: {
      label: 'GeoJSON으로 내보내기',
      description: '다녀온 곳과 가고 싶은 곳, 메모 포함',
    },
    kml: {
      label: 'KML로 내보내기',
      description: 'Google 내 지도, Google 어스용',
    },
    preparing: '파일을 준비하고 있어요…',
  },
  progress: {
    title: '장소를 찾고 있어요…',
    count: '{{rowCount}}곳 중 {{processedCount}}곳',
  },
  result: {
    imported: '{{importedCount}}곳 추가',
    unresolved_other: '{{importedCount}}곳 추가, {{unresolvedCount}}곳 위치 확인 필요',
    nothingNew: '새로 추가된 곳이 없어요',
    saved: '‘가고 싶은 곳’으로 지도에 저장했어요.',
    another: '다른 파일 가져오기',
    duplicates: '{{duplicateCount}}곳은 이미 지도에 있어요',
    failed: '가고 싶은 곳이 가득 차서 가져오기를 멈췄어요. 일부를 삭제한 뒤 다시 가져와 주세요.',
    showMap: '지도에서 보기',
  },
  row: {
    find: '찾기',
    skip: '{{name}} 건너뛰기',
    unnamed: '{{rowNumber}}번째 항목',
  },
  reasons: {
    no_location: '파일에 정확한 위치가 없어요',
    no_name: '이름 없는 핀이에요',
    several_matches: '근처에 같은 이름의 장소가 여러 곳 있어요',
  },
};
