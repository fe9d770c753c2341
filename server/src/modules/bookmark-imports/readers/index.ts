import { unzipSync } from 'fflate';
import { MEGABYTE } from '../../../http/upload.js';
import { MAX_NOTE_LENGTH } from '../../bookmarks/schemas.js';
import { createFileProblem, MAX_FILE_MEGABYTES, parseOrRefuse } from '../problems.js';
import { readCsv } from './csv.js';
import { readGeoJson } from './geojson.js';
import type { SavedPlace } from './saved-place.js';
import { readXml } from './xml.js';

const ZIP_SIGNATURE = 'PK\x03\x04';
const MAX_NAME_LENGTH = 100;
const MAX_ADDRESS_LENGTH = 300;

/** The KML document of a KMZ archive. The inflater never writes more than an entry's declared size. */
function extractKml(archive: Buffer): Uint8Array {
  let unpackedByteCount = 0;
  const entries = parseOrRefuse('ZIP', () =>
    unzipSync(archive, {
      filter({ name, originalSize }) {
        unpackedByteCount += originalSize;
        if (unpackedByteCount > MAX_FILE_MEGABYTES * MEGABYTE) {
          throw createFileProblem(
            'file_too_large',
            `The archive unpacks to more than ${MAX_FILE_MEGABYTES} MB.`,
          );
        }
        return /\.kml$/i.test(name) && !name.startsWith('__MACOSX/');
      },
    }),
  );
  const document = entries['doc.kml'] ?? Object.values(entries)[0];
  if (!document) throw createFileProblem('unsupported_archive', 'The ZIP archive has no .kml entry.');
  return document;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileProblem('unsupported_encoding', 'The file is not valid UTF-8.');
  }
}

/** Storable text within `maxLength` code points. A cut is marked with an ellipsis. */
export function cleanText(text: string, maxLength: number): string {
  const storableText = text
    .toWellFormed()
    .replaceAll('\0', '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();
  const characters = [...storableText.slice(0, 2 * maxLength + 1)];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : storableText;
}

function readText(text: string): SavedPlace[] {
  if (text === '') return [];
  if (text.startsWith('<')) return readXml(text);
  if (/^(?:{|\[\s*[{\]])/.test(text))
    return readGeoJson(parseOrRefuse('JSON', (): unknown => JSON.parse(text)));
  return readCsv(text);
}

/** Reads any supported format, recognised by content. Throws a problem that names the cause otherwise. */
export function readSavedPlaces(file: Buffer): SavedPlace[] {
  const isArchive = file.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const places = readText(decodeUtf8(isArchive ? extractKml(file) : file).trim());
  if (places.length === 0) throw createFileProblem('no_places', 'The file holds no point and no named row.');
  return places.map((place) => ({
    ...place,
    name: cleanText(place.name.replace(/\s+/g, ' '), MAX_NAME_LENGTH),
    note: cleanText(place.note, MAX_NOTE_LENGTH),
    address: cleanText(place.address, MAX_ADDRESS_LENGTH),
  }));
}
