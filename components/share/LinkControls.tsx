import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ShareLink, type ShareTarget, useCreateShareLink, useShareLinks } from '@/api/shareLinks';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { useLinkActions } from './useLinkActions';

/** Opening the sheet creates no link. The toggle, Copy and Share each create one when there is none. */
export function LinkControls({
  target,
  onClose,
}: {
  target: ShareTarget;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const links = useShareLinks(target);
  const creation = useCreateShareLink(target);
  const { copyLink, sendLink, revokeLink } = useLinkActions();
  const link = links.data?.[0];

  function runWithLink(action: (activeLink: ShareLink) => unknown): void {
    if (link) action(link);
    else creation.mutate(undefined, { onSuccess: action });
  }

  function openPreview({ token }: ShareLink): void {
    onClose();
    router.push(`/s/${token}`);
  }

  return (
    <>
      <View>
        <SwitchRow
          icon="link-outline"
          label={t('share.toggle')}
          description={links.data && !link ? t('share.toggleOff') : undefined}
          value={Boolean(link)}
          isDisabled={!links.data || creation.isPending}
          onChange={() => (link ? revokeLink(link) : creation.mutate())}
        />
        {link && (
          <>
            <View style={styles.url}>
              <Text variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
                {link.url}
              </Text>
            </View>
            <ListRow icon="eye-outline" label={t('share.open')} onPress={() => openPreview(link)} />
          </>
        )}
      </View>
      <ErrorBanner error={links.error} onRetry={links.refetch} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('share.copy')}
          isDisabled={creation.isPending}
          onPress={() => runWithLink(copyLink)}
          style={styles.button}
        />
        <Button
          icon="share-outline"
          label={t('share.send')}
          isBusy={creation.isPending}
          onPress={() => runWithLink(sendLink)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  url: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
}));
