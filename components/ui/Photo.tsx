import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { getMediaSource } from '@/api/media';
import { useTheme } from '@/hooks/useTheme';

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit' | 'blurRadius' | 'onLoad'> {
  /** A server path such as `/media/<key>`, or the URI of a local file. */
  url: string;
  /** Shown until the photo loads. Offline, it may be all that is cached. */
  thumbnailUrl?: string;
  /** Omit for a decorative photo, or one inside a labelled control. */
  accessibilityLabel?: string;
}

export function Photo({
  url,
  thumbnailUrl,
  style,
  accessibilityLabel = '',
  ...props
}: PhotoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Image
      source={getMediaSource(url)}
      placeholder={thumbnailUrl && getMediaSource(thumbnailUrl)}
      placeholderContentFit="cover"
      recyclingKey={url}
      cachePolicy="memory-disk"
      transition={150}
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      style={[{ backgroundColor: colors.fill }, style]}
      {...props}
    />
  );
}
