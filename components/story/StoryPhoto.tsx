import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Photo } from '@/components/ui/Photo';
import { radii } from '@/constants/theme';

interface Size {
  width: number;
  height: number;
}

interface StoryPhotoProps {
  url: string;
  thumbnailUrl?: string;
  size?: Size;
}

const DEFAULT_SIZE: Size = { width: 4, height: 3 };
const MIN_ASPECT_RATIO = 3 / 4;

/** A full-width photo in its own proportions. Without `size`, they are measured when it loads. */
export function StoryPhoto({ url, thumbnailUrl, size }: StoryPhotoProps): ReactElement {
  const [loadedSize, setLoadedSize] = useState(DEFAULT_SIZE);
  const { width, height } = size ?? loadedSize;
  return (
    <Photo
      url={url}
      thumbnailUrl={thumbnailUrl}
      onLoad={({ source }) => setLoadedSize(source)}
      style={[styles.photo, { aspectRatio: Math.max(width / height, MIN_ASPECT_RATIO) }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.control },
});
