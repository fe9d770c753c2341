export const transfer = {
  title: '取り込み・書き出し',
  import: {
    title: '保存したお店を取り込む',
    message: '自分だけに見える「行きたい」としてマップに追加されます。',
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
      description: '行ったお店と行きたいお店（メモ付き）',
    },
    kml: {
      label: 'KMLで書き出す',
      description: 'Google マイマップ、Google Earth向け',
    },
    preparing: 'ファイルを準備しています…',
  },
  progress: {
    title: 'お店を探しています…',
    count: '{{rowCount}}件中{{processedCount}}件',
  },
  result: {
    imported: '{{importedCount}}件を追加',
    unresolved_other: '{{importedCount}}件を追加、{{unresolvedCount}}件は位置の確認が必要',
    nothingNew: '新しく追加されたお店はありません',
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
    no_location: 'ファイルに正確な位置がありません',
    no_name: 'ファイルに名前がありません',
    several_matches: '近くに同じ名前のお店が複数あります',
  },
};
