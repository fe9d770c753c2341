import { loadSnaps } from '../../src/modules/snaps/queries.js';
import { loadStories } from '../../src/modules/stories/queries.js';
import { createSnap, createStory } from './factories/publications.js';

/** What differs between snaps and stories, for tests that cover both. */
export const PUBLICATION_KINDS = [
  {
    table: 'snaps',
    create: createSnap,
    load: loadSnaps,
    textField: 'caption',
    getPhoto: (snap) => snap.photo,
    buildPhotoFields: ({ key }) => ({ photoKey: key }),
    buildPlaceFields: (placeId) => ({ placeId }),
  },
  {
    table: 'stories',
    create: createStory,
    load: loadStories,
    textField: 'title',
    getPhoto: (story) => story.photos[0],
    buildPhotoFields: ({ url }) => ({ body: `![](${url})` }),
    buildPlaceFields: (placeId) => ({ placeIds: [placeId] }),
  },
] as const;
