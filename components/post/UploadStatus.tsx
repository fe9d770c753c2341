import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { OwnPost } from '@/api/ownPosts';
import { findSyncedPost } from '@/api/postSync';
import { discardQueuedChanges, discardQueuedPost, retryFailedPhotos } from '@/api/uploadQueue';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { requestConfirmation } from '@/stores/overlayStore';
import { navigateBack } from '@/utils/navigation';

interface UploadStatusProps {
  post: Pick<OwnPost, 'id' | 'upload'>;
  style?: StyleProp<ViewStyle>;
}

const badgeStyles = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  refused: { tone: 'error', icon: 'alert-circle-outline' },
  photosFailed: { tone: 'error', icon: 'image-outline' },
} as const;

/** For a row or a card. Renders nothing for an uploaded post. */
export function UploadBadge({ post: { upload }, style }: UploadStatusProps): ReactElement | null {
  const { t } = useTranslation();
  if (!upload) return null;
  return <Badge label={t(`offline.badge.${upload.status}`)} {...badgeStyles[upload.status]} style={style} />;
}

/** For Post Detail: why the post is not uploaded, and what to do. Renders nothing for an uploaded post. */
export function UploadNotice({ post: { id, upload }, style }: UploadStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const retry = useMutation({ mutationFn: retryFailedPhotos });
  const discard = useMutation({
    mutationFn: async (subject: 'post' | 'changes' | 'photos') => {
      const isConfirmed = await requestConfirmation({
        title: t(`offline.discard.${subject}.title`),
        message: t(`offline.discard.${subject}.message`),
        confirmLabel: t('offline.discard.label'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      if (subject !== 'post') return discardQueuedChanges(id);
      await discardQueuedPost(id);
      navigateBack();
    },
  });

  if (!upload) return null;
  if (upload.status === 'pending') {
    return <Banner {...badgeStyles.pending} message={t('offline.notice.pending')} style={style} />;
  }
  const isRefused = upload.status === 'refused';
  return (
    <View testID="upload-notice" style={[styles.notice, style]}>
      <Banner
        tone="error"
        message={
          isRefused
            ? t('offline.refused', { message: upload.message })
            : t('offline.notice.photosFailed', { count: upload.fileNames.length })
        }
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('offline.discard.label')}
          onPress={() => discard.mutate(isRefused ? (findSyncedPost(id) ? 'changes' : 'post') : 'photos')}
          style={styles.action}
        />
        <Button
          label={isRefused ? t('offline.notice.edit') : t('common.retry')}
          onPress={() => (isRefused ? router.push(`/post/${id}/edit`) : retry.mutate(id))}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
