import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';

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
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  // A failed image loads again only when it is remounted.
  useEffect(() => {
    if (!hasFailed) return undefined;
    return onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      setHasFailed(false);
      setRetryCount((count) => count + 1);
    });
  }, [hasFailed]);

  return (
    <Image
      key={retryCount}
      onError={() => setHasFailed(true)}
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
