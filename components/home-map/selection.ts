import { isLocalPlace } from '@/api/postDraft';
import type { Schemas } from '@/api/types';

import type { MapEntry } from './layers';

/** One entry per place. A selected place keeps a pin even when it is not among the layer's. */
export function indexEntries(
  entries: readonly MapEntry[],
  selection: readonly Schemas['Place'][],
): Map<string, MapEntry> {
  const selectedEntries = selection
    .filter((place) => !isLocalPlace(place))
    .map((place) => ({ place, kind: 'nearby' as const }));
  const entriesById = new Map<string, MapEntry>();
  for (const entry of [...entries, ...selectedEntries]) {
    if (!entriesById.has(entry.place.id)) entriesById.set(entry.place.id, entry);
  }
  return entriesById;
}

/** The current record of each selected place. A tapped point gets a new id when its post is uploaded. */
export function resolveSelection(
  selection: readonly Schemas['Place'][],
  entriesById: ReadonlyMap<string, MapEntry>,
): Schemas['Place'][] {
  return selection.flatMap(({ id, nameOriginal, lat, lng }) => {
    const entry =
      entriesById.get(id) ??
      [...entriesById.values()].find(
        ({ place }) => place.lat === lat && place.lng === lng && place.nameOriginal === nameOriginal,
      );
    return entry?.place ?? [];
  });
}
