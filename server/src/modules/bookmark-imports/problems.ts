import { Problem } from '../../http/problem.js';
import type { LabelMap } from '../../language.js';
import { MAX_BOOKMARK_COUNT, MAX_NOTE_LENGTH } from '../bookmarks/limits.js';

// Both hold the export of a full want-to-go list and as many visited places.
export const MAX_FILE_MEGABYTES = 30;
export const MAX_ROW_COUNT = 2 * MAX_BOOKMARK_COUNT;

const FILE_FAULTS = {
  unsupported_file: {
    status: 415,
    en: 'This kind of file can’t be imported. Choose a CSV, JSON, GeoJSON, KML, KMZ or GPX file of saved places.',
    ko: '가져올 수 없는 형식이에요. 저장한 장소가 담긴 CSV, JSON, GeoJSON, KML, KMZ, GPX 파일을 선택해 주세요.',
    ja: 'この形式は読み込めません。保存した場所のCSV、JSON、GeoJSON、KML、KMZ、GPXファイルを選んでください。',
  },
  unsupported_archive: {
    status: 415,
    en: 'This archive holds no KML file. Unzip a Takeout download and choose a file inside, or save a spreadsheet as CSV.',
    ko: '압축 파일 안에 KML이 없어요. Takeout 파일은 압축을 푼 뒤 안의 파일을 선택하고, 스프레드시트는 CSV로 저장해 주세요.',
    ja: 'この圧縮ファイルにKMLがありません。Takeoutは展開して中のファイルを選び、表計算ファイルはCSVで保存してください。',
  },
  unsupported_encoding: {
    status: 415,
    en: 'This file isn’t UTF-8 text. If it is a spreadsheet, save it as “CSV UTF-8” and try again.',
    ko: 'UTF-8 텍스트 파일이 아니에요. 스프레드시트라면 ‘CSV UTF-8’ 형식으로 저장한 뒤 다시 시도해 주세요.',
    ja: 'UTF-8のテキストではありません。表計算ファイルは「CSV UTF-8」形式で保存してからお試しください。',
  },
  damaged_file: {
    status: 422,
    en: 'This file is damaged or cut short. Export it again.',
    ko: '파일이 손상되었거나 일부가 잘렸어요. 다시 내보낸 뒤 시도해 주세요.',
    ja: 'ファイルが壊れているか、途中で切れています。もう一度書き出してください。',
  },
  header_missing: {
    status: 422,
    en: 'No header row was found. A list needs a Title column, and a URL column or Latitude and Longitude.',
    ko: '머리글 행을 찾지 못했어요. ‘제목’ 열과 함께 ‘URL’ 열 또는 ‘위도’, ‘경도’ 열이 필요해요.',
    ja: '見出し行が見つかりません。「タイトル」列と、「URL」列または「緯度」「経度」列が必要です。',
  },
  linked_map: {
    status: 422,
    en: 'This file only links to an online map. In My Maps, export it again with “Keep data up to date” turned off.',
    ko: '온라인 지도의 링크만 담긴 파일이에요. 내 지도에서 ‘최신 상태로 유지’ 옵션을 끄고 다시 내보내 주세요.',
    ja: 'オンライン地図へのリンクだけのファイルです。マイマップで「データを最新の状態に保つ」をオフにして書き出してください。',
  },
  no_places: {
    status: 422,
    en: 'This file holds no saved places. Lines, areas and tracks aren’t imported.',
    ko: '파일에 저장된 장소가 없어요. 선, 영역, 이동 경로는 가져오지 않아요.',
    ja: 'このファイルに保存された場所はありません。線、エリア、軌跡は読み込まれません。',
  },
  file_too_large: {
    status: 413,
    en: `Unpacked, this file is larger than ${MAX_FILE_MEGABYTES} MB. Export one layer at a time.`,
    ko: `압축을 풀면 ${MAX_FILE_MEGABYTES}MB가 넘는 파일이에요. 레이어를 나눠서 내보내 주세요.`,
    ja: `展開すると${MAX_FILE_MEGABYTES}MBを超えます。レイヤーごとに書き出してください。`,
  },
  file_too_complex: {
    status: 413,
    en: 'This file is too large to read. Export it without lines and tracks, or one layer at a time.',
    ko: '파일이 너무 커서 읽을 수 없어요. 선과 이동 경로를 빼거나 레이어를 나눠서 내보내 주세요.',
    ja: 'ファイルが大きすぎて読み込めません。線や軌跡を除くか、レイヤーごとに書き出してください。',
  },
  too_many_rows: {
    status: 413,
    en: `A file can hold up to ${MAX_ROW_COUNT.toLocaleString('en')} places. Split it and import each part.`,
    ko: `한 번에 ${MAX_ROW_COUNT.toLocaleString('en')}곳까지 가져올 수 있어요. 파일을 나눠서 가져와 주세요.`,
    ja: `一度に読み込めるのは${MAX_ROW_COUNT.toLocaleString('en')}件までです。ファイルを分けてお試しください。`,
  },
} satisfies Record<string, LabelMap & { status: number }>;

export function createFileProblem(code: keyof typeof FILE_FAULTS, detail: string): Problem {
  const { status, ...message } = FILE_FAULTS[code];
  return new Problem({ status, code, detail, message });
}

export function createLongNoteProblem(placeName: string): Problem {
  const limit = MAX_NOTE_LENGTH.toLocaleString('en');
  return new Problem({
    status: 422,
    code: 'note_too_long',
    detail: `A note has more than ${MAX_NOTE_LENGTH} characters.`,
    message: {
      en: `The note for “${placeName}” has more than ${limit} characters. Shorten it and try again.`,
      ko: `‘${placeName}’ 메모가 ${limit}자를 넘어요. 메모를 줄인 뒤 다시 시도해 주세요.`,
      ja: `「${placeName}」のメモが${limit}文字を超えています。短くしてからお試しください。`,
    },
  });
}

/** Runs a parser, and reports its exception as a damaged file. */
export function parseOrRefuse<Result>(formatName: string, parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw createFileProblem('damaged_file', `Invalid ${formatName}: ${String(error).slice(0, 200)}`);
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw createFileProblem('too_many_rows', `The file has more than ${MAX_ROW_COUNT} places.`);
  }
}
