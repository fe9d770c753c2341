import { unzipSync } from 'fflate';
import { MAX_NOTE_LENGTH } from '../../bookmarks/limits.js';
import { createFileProblem, createLongNoteProblem, MAX_FILE_MEGABYTES, parseOrRefuse } from '../problems.js';
import { cleanText, MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, truncateText } from '../text.js';
import { readCsv } from './csv.js';
import { readGeoJson } from './geojson.js';
import type { SavedPlace } from './saved-place.js';
import { readXml } from './xml.js';

const ZIP_SIGNATURE = 'PK\x03\x04';

export function isArchive(file: Buffer): boolean {
  return file.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
}

/** The KML document of a KMZ archive. The inflater never writes more than an entry's declared size. */
function extractKml(archive: Buffer): Uint8Array {
  let unpackedByteCount = 0;
  const entries = parseOrRefuse('ZIP', () =>
    unzipSync(archive, {
      filter({ name, originalSize }) {
        unpackedByteCount += originalSize;
        if (unpackedByteCount > MAX_FILE_MEGABYTES * 2 ** 20) {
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

function readText(text: string): SavedPlace[] {
  if (text === '') return [];
  if (text.startsWith('<')) return readXml(text);
  if (/^(?:{|\[\s*[{\]])/.test(text))
    return readGeoJson(parseOrRefuse('JSON', (): unknown => JSON.parse(text)));
  return readCsv(text);
}

/** Loses no text: a name or an address that has to be cut is repeated in full in the note. */
function fitToLimits(place: SavedPlace): SavedPlace {
  const fullName = cleanText(place.name.replace(/\s+/g, ' '));
  const fullAddress = cleanText(place.address);
  const name = truncateText(fullName, MAX_NAME_LENGTH);
  const address = truncateText(fullAddress, MAX_ADDRESS_LENGTH);
  const note = [name !== fullName && fullName, address !== fullAddress && fullAddress, cleanText(place.note)]
    .filter(Boolean)
    .join('\n');
  if (truncateText(note, MAX_NOTE_LENGTH) !== note) throw createLongNoteProblem(name);
  return { ...place, name, address, note };
}

/** Reads any supported format, recognised by content. Throws a problem that names the cause otherwise. */
export function readSavedPlaces(file: Buffer): SavedPlace[] {
  const places = readText(decodeUtf8(isArchive(file) ? extractKml(file) : file).trim());
  if (places.length === 0) throw createFileProblem('no_places', 'The file holds no point and no named row.');
  return places.map(fitToLimits);
}
