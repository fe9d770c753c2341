import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { usePhotoViewer } from '@/components/content/usePhotoViewer';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

const COLLAPSED_LENGTH = 280;

interface ReportedContentProps extends Pick<Schemas['ReportedItem'], 'content'> {
  /** Names the version, when a card shows several. */
  caption?: string;
}

/** What was reported, as plain text and thumbnails. */
export function ReportedContent({ content, caption }: ReportedContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { openPhoto, viewer } = usePhotoViewer(content?.photos ?? []);
  if (!content) return <Banner icon="lock-closed-outline" message={t('curator.reports.private')} />;

  const { title, text, photos } = content;
  const isCollapsed = !isExpanded && text.length > COLLAPSED_LENGTH;
  return (
    <View style={styles.content}>
      {caption !== undefined && (
        <Text variant="captionStrong" color="secondaryText">
          {caption}
        </Text>
      )}
      {title !== '' && <Text variant="bodyStrong">{title}</Text>}
      {text !== '' && <Text numberOfLines={isCollapsed ? 6 : undefined}>{text}</Text>}
      {isCollapsed && (
        <Button
          variant="text"
          size="small"
          label={t('curator.reports.readAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {photos.length > 0 && (
        <ChipGroup>
          {photos.map(({ key, thumbnailUrl }, index) => (
            <Touchable
              key={key}
              aria-label={t('content.photo', { position: index + 1, total: photos.length })}
              onPress={() => openPhoto(index)}
            >
              <Photo url={thumbnailUrl} style={styles.photo} />
            </Touchable>
          ))}
        </ChipGroup>
      )}
      {viewer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  photo: { width: 72, height: 72, borderRadius: radii.badge },
}));
