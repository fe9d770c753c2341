import type { Coordinate } from '@/utils/geo';

import type { Schemas } from './types';

/** A photo in the device's file storage. `key` is set once it is uploaded. */
export interface LocalPhoto {
  fileName: string;
  key?: string;
}

export type DraftPhoto = LocalPhoto | Schemas['Photo'];

/** What the member enters in the editor. It holds whole places, so that it can be shown offline. */
export interface PostDraft extends Pick<
  Schemas['Post'],
  'places' | 'dishes' | 'rating' | 'body' | 'tagIds' | 'visitDate' | 'visibility'
> {
  photos: DraftPhoto[];
}

const LOCAL_PROVIDER_ID = 'local';

export function isLocalPhoto(photo: DraftPhoto): photo is LocalPhoto {
  return 'fileName' in photo;
}

/** Leaves out the photos that are not uploaded. */
export function getPhotoKeys(photos: DraftPhoto[]): string[] {
  return photos.flatMap(({ key }) => key ?? []);
}

/** True for a point tapped on the map that the server has not stored yet. Its id exists only on the device. */
export function isLocalPlace(place: Schemas['Place']): boolean {
  return place.providerId === LOCAL_PROVIDER_ID;
}

/** The region of a local place is unknown, so its id, country code and names are empty. */
export function createLocalPlace(id: string, name: string, { lat, lng }: Coordinate): Schemas['Place'] {
  return {
    id,
    providerId: LOCAL_PROVIDER_ID,
    source: 'user',
    nameOriginal: name,
    nameTranslations: {},
    branch: null,
    lat,
    lng,
    isApproximate: false,
    address: '',
    regionId: '',
    region: { id: '', countryCode: '', names: { en: '', ko: '', ja: '' } },
    district: null,
    categoryIds: ['restaurant'],
    cuisines: [],
    diets: [],
    website: null,
    openingHours: null,
    isClosed: false,
    firstSeenAt: new Date().toISOString(),
    postCount: 0,
    saveCount7d: 0,
    averageRating: null,
  };
}

export function createDraftFromPost(post: Schemas['Post']): PostDraft {
  const { places, dishes, rating, body, tagIds, visitDate, visibility, photos } = post;
  return { places, dishes, rating, body, tagIds, visitDate, visibility, photos };
}

/** A local place that an earlier upload has created is referenced by id, so that it keeps a single pin. */
function createPlaceInput(
  place: Schemas['Place'],
  savedPlaces: Schemas['Place'][],
): Schemas['PostPlaceInput'] {
  if (!isLocalPlace(place)) return { placeId: place.id };
  const { nameOriginal: name, lat, lng } = place;
  const savedPlace = savedPlaces.find(
    (saved) => saved.lat === lat && saved.lng === lng && saved.nameOriginal.normalize() === name.normalize(),
  );
  return savedPlace ? { placeId: savedPlace.id } : { name, lat, lng };
}

export function createPostFields(
  { places, photos, ...fields }: PostDraft,
  savedPlaces: Schemas['Place'][],
): Omit<Schemas['PostInput'], 'id'> {
  return {
    ...fields,
    places: places.map((place) => createPlaceInput(place, savedPlaces)),
    photoKeys: getPhotoKeys(photos),
  };
}

/** Latest visit first. */
export function compareByVisit(a: Schemas['Post'], b: Schemas['Post']): number {
  const isLater = a.visitDate === b.visitDate ? a.createdAt > b.createdAt : a.visitDate > b.visitDate;
  return isLater ? -1 : 1;
}
