import { parse } from 'csv-parse/sync';
import { normalizeText } from '../../../text/normalize.js';
import { assertRowCount, createFileProblem, MAX_ROW_COUNT, parseOrRefuse } from '../problems.js';
import { readUrlLocation, readUrlName } from './maps-url.js';
import { createLocation, type SavedPlace } from './saved-place.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_ROW_COUNT = 20;

/** Takeout translates its header into the account's language. */
const COLUMN_LABELS = {
  name: [
    'title',
    'name',
    'place',
    '제목',
    '이름',
    '장소',
    'タイトル',
    '名前',
    '店名',
    'titel',
    'titre',
    'título',
    'titolo',
    '标题',
    '標題',
    'ชื่อ',
    'tiêu đề',
    'judul',
  ],
  note: [
    'note',
    'notes',
    'description',
    '메모',
    '설명',
    'メモ',
    '説明',
    'notiz',
    'nota',
    '备注',
    '筆記',
    'หมายเหตุ',
    'ghi chú',
    'catatan',
    'comment',
    '댓글',
    'コメント',
    'kommentar',
    'commentaire',
    'comentario',
  ],
  address: ['address', '주소', '住所'],
  url: ['url', 'link', 'google maps url', '링크', 'リンク', '网址', '網址'],
  lat: ['latitude', 'lat', '위도', '緯度'],
  lng: ['longitude', 'lng', 'lon', '경도', '経度'],
};

type Columns = Record<keyof typeof COLUMN_LABELS, number[]>;

const FIELDS_BY_LABEL = new Map(
  Object.entries(COLUMN_LABELS).flatMap(([field, labels]) =>
    labels.map((label) => [normalizeText(label), field]),
  ),
);

/** The indexes of each field's columns. Undefined when `cells` is not a header row. */
function findColumns(cells: string[]): Columns | undefined {
  const cellFields = cells.map((cell) => FIELDS_BY_LABEL.get(normalizeText(cell)));
  const columns = Object.fromEntries(
    Object.keys(COLUMN_LABELS).map((field) => [
      field,
      cellFields.flatMap((cellField, index) => (cellField === field ? index : [])),
    ]),
  ) as Columns;
  const hasColumn = (field: keyof Columns) => columns[field].length > 0;
  // Takeout's order is the same in every language.
  if (!hasColumn('name') && columns.url[0] === 2) {
    return { ...columns, name: [0], note: [...new Set([1, ...columns.note])] };
  }
  const hasPosition = hasColumn('url') || (hasColumn('lat') && hasColumn('lng'));
  return hasColumn('name') && hasPosition ? columns : undefined;
}

function parseRecords(
  text: string,
  delimiter: string,
  maxRecordCount: number,
  isLenient: boolean,
): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    to: maxRecordCount,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    skip_records_with_error: isLenient,
  });
}

function findHeader(text: string) {
  for (const delimiter of DELIMITERS) {
    const records = parseRecords(text.slice(0, 20_000), delimiter, MAX_PREAMBLE_ROW_COUNT, true);
    if (records.some(findColumns)) return { delimiter, columns: records.map(findColumns).find(Boolean) };
  }
  return undefined;
}

function readRecord(cells: string[], columns: Columns): SavedPlace {
  const listCells = (field: keyof Columns) => columns[field].flatMap((index) => cells[index]?.trim() || []);
  const getCell = (field: keyof Columns) => listCells(field)[0] ?? '';
  return {
    name: getCell('name') || readUrlName(getCell('url')),
    note: listCells('note').join('\n'),
    address: getCell('address'),
    location: createLocation(getCell('lat'), getCell('lng')) ?? readUrlLocation(getCell('url')),
  };
}

/** A Takeout list, or any table with a name and a position. Rows above the header are ignored. */
export function readCsv(text: string): SavedPlace[] {
  const { delimiter, columns } = findHeader(text) ?? {};
  if (!delimiter || !columns) {
    throw createFileProblem(
      'header_missing',
      `None of the first ${MAX_PREAMBLE_ROW_COUNT} rows is a known header.`,
    );
  }
  const records = parseOrRefuse('CSV', () =>
    parseRecords(text, delimiter, MAX_PREAMBLE_ROW_COUNT + MAX_ROW_COUNT + 1, false),
  );
  const headerIndex = records.findIndex(findColumns);
  const dataRecords = records.slice(headerIndex + 1);
  assertRowCount(dataRecords.length);
  // Lists that were pasted together repeat the header.
  const headerLine = records[headerIndex]?.join();
  return dataRecords
    .filter((cells) => cells.join() !== headerLine)
    .map((cells) => readRecord(cells, columns))
    .filter(({ name, note, address, location }) => name || note || address || location);
}
