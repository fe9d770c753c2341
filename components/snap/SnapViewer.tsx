import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Schemas } from '@/api/types';
import { CommentsButton } from '@/components/comment/CommentsButton';
import { CommentSheet } from '@/components/comment/CommentSheet';
import { AuthorRow } from '@/components/content/AuthorRow';
import { ContentMenuButton } from '@/components/content/ContentMenuButton';
import { HiddenNotice } from '@/components/content/HiddenNotice';
import { usePhotoViewer } from '@/components/content/usePhotoViewer';
import { LikeButton } from '@/components/like/LikeButton';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useTagLabels } from '@/hooks/useLabels';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatTimeAgo } from '@/utils/format';
import { formatNamePair } from '@/utils/labels';
import { navigateBack } from '@/utils/navigation';

import { type SnapNavigation, SnapPager } from './SnapPager';

const BACKDROP_BLUR_RADIUS = 40;

/** The whole photo over a blurred copy of itself, with its author above and its caption below. */
export function SnapViewer({
  snap,
  ...navigation
}: SnapNavigation & { snap: Schemas['Snap'] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const tagLabels = useTagLabels()(snap.tagIds);
  const { section } = useLocalSearchParams<{ section?: string }>();
  const [areCommentsOpen, setAreCommentsOpen] = useState(section === 'comments');
  const { openPhoto, viewer } = usePhotoViewer([snap.photo]);
  const { place } = snap;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      <Photo url={snap.photo.thumbnailUrl} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
      <View style={styles.header}>
        <AuthorRow author={snap.author} caption={formatTimeAgo(snap.createdAt, language)} isOnMedia>
          <View style={styles.row}>
            <ContentMenuButton targetType="snap" content={snap} color="onMedia" onRemoved={navigateBack} />
            <IconButton
              icon="close"
              size={28}
              color="onMedia"
              accessibilityLabel={t('common.close')}
              onPress={navigateBack}
            />
          </View>
        </AuthorRow>
      </View>
      <SnapPager {...navigation}>
        <Touchable aria-label={t('snap.zoom')} onPress={() => openPhoto(0)} style={styles.photo}>
          <Photo url={snap.photo.url} contentFit="contain" style={styles.photo} />
        </Touchable>
      </SnapPager>
      <ScrollView style={styles.details} contentContainerStyle={styles.detailsContent}>
        {snap.hidden && <HiddenNotice isRemoved={snap.isRemoved} />}
        {snap.caption !== '' && (
          <Text variant="section" color="onMedia" selectable style={styles.caption}>
            {snap.caption}
          </Text>
        )}
        {tagLabels.length > 0 && (
          <View style={[styles.row, styles.tags]}>
            {tagLabels.map((label) => (
              <Badge key={label} tone="media" label={label} />
            ))}
          </View>
        )}
      </ScrollView>
      <View style={[styles.row, styles.footer]}>
        <View style={styles.fill}>
          {place && (
            <Touchable onPress={() => router.push(`/place/${place.id}`)} style={[styles.row, styles.place]}>
              <Icon name="location" size={18} color="onMedia" />
              <Text variant="control" color="onMedia" numberOfLines={2} style={styles.placeName}>
                {formatNamePair(place, language)}
              </Text>
            </Touchable>
          )}
          {place && <PlaceAttribution places={[place]} style={styles.credit} />}
        </View>
        <LikeButton targetType="snap" content={snap} color="onMedia" />
        <CommentsButton count={snap.commentCount} color="onMedia" onPress={() => setAreCommentsOpen(true)} />
      </View>
      {areCommentsOpen && (
        <CommentSheet
          target={{ targetType: 'snap', targetId: snap.id }}
          onClose={() => setAreCommentsOpen(false)}
        />
      )}
      {viewer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  // At this opacity, white text has a contrast ratio above 4.5 over any photo.
  backdrop: { ...StyleSheet.absoluteFillObject, opacity: 0.35, backgroundColor: 'transparent' },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  photo: { flex: 1, backgroundColor: 'transparent' },
  details: { flexGrow: 0, maxHeight: '35%' },
  detailsContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  caption: { fontWeight: '600' },
  tags: { flexWrap: 'wrap', gap: spacing.sm },
  footer: { paddingLeft: spacing.gutter, paddingRight: spacing.md, paddingVertical: spacing.sm },
  place: { gap: 6, minHeight: sizes.touchTarget },
  credit: { marginTop: -spacing.sm, fontSize: 10, color: colors.onMedia, pointerEvents: 'none' },
  placeName: { flexShrink: 1 },
}));
