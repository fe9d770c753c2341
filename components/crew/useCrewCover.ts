import type { Crew } from '@/api/crews';
import { type ArtworkName, artworks, getTagArtwork } from '@/constants/artwork';
import { useTheme } from '@/hooks/useTheme';

const MAX_ARTWORK_COUNT = 3;

/** The illustrations of a crew's first tags, and the tint of the first. */
export function useCrewCover({ tagIds }: Crew): { artworkNames: ArtworkName[]; backgroundColor: string } {
  const { scheme } = useTheme();
  const [mainName = 'restaurant', ...otherNames] = new Set(tagIds.map(getTagArtwork));
  return {
    artworkNames: [mainName, ...otherNames].slice(0, MAX_ARTWORK_COUNT),
    backgroundColor: artworks[mainName].tint[scheme],
  };
}
