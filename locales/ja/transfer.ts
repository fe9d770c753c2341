export const transfer = {
  title: '取り込み・書き出し',
  import: {
    title: 'お店を取り込む',
    message: '非公開の「行きたい」に追加します。',
    choose: 'ファイルを選ぶ',
    tooLarge: '30MB以下のファイルを選んでください。',
  },
  sources: {
    takeout: {
      name: 'Google マップ',
      steps:
        'Google Takeoutで「保存済み」または「マップ（マイプレイス）」を書き出し、展開してCSVかJSONを選びます。',
    },
    myMaps: {
      name: 'Google マイマップ',
      steps: '地図をKMLまたはKMZで書き出します。',
    },
    other: {
      name: 'Mapstrなどのアプリ',
      steps: 'GeoJSONまたはGPXで書き出します。',
    },
  },
  recent: '最近の取り込み',
  export: {
    title: 'マップを書き出す',
    geojson: {
      label: 'GeoJSONで書き出す',
      description: '行った・行きたいお店とメモ',
    },
    kml: {
      label: 'KMLで書き出す',
      description: 'マイマップ、Google Earth向け',
    },
    preparing: 'ファイルを準備しています…',
  },
  progress: {
    title: 'お店を探しています…',
    count: '{{rowCount}}件中{{processedCount}}件',
  },
  result: {
    imported: '{{importedCount}}件を追加',
    unresolved_other: '{{importedCount}}件を追加、{{unresolvedCount}}件は位置が不明',
    nothingNew: '新しく追加されたお店はありません',
    saved: '「行きたい」としてマップに保存しました。',
    another: 'ほかのファイルを取り込む',
    duplicates: '{{duplicateCount}}件は登録済み',
    failed: '「行きたい」が上限に達したため中断しました。いくつか削除してから、もう一度取り込んでください。',
    showMap: 'マップで見る',
  },
  row: {
    find: '探す',
    skip: '{{name}}をスキップ',
    unnamed: '{{rowNumber}}件目',
  },
  reasons: {
    no_location: '正確な位置が不明',
    no_name: '名前のないピン',
    several_matches: '同じ名前のお店が複数あります',
  },
};
