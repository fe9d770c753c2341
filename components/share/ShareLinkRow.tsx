import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShareLink } from '@/api/shareLinks';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { showActionMenu } from '@/stores/overlayStore';
import { formatDay } from '@/utils/format';

import { useLinkActions } from './useLinkActions';

export function ShareLinkRow({ link }: { link: ShareLink }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { copyLink, sendLink, revokeLink } = useLinkActions();
  const title = link.routeTitle ?? t('share.links.map');

  function openMenu(): void {
    showActionMenu({
      title,
      actions: [
        { label: t('share.copy'), icon: 'copy-outline', onPress: () => copyLink(link) },
        { label: t('share.send'), icon: 'share-outline', onPress: () => sendLink(link) },
        { label: t('share.open'), icon: 'eye-outline', onPress: () => router.push(`/s/${link.token}`) },
        {
          label: t('share.revoke.confirm'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: () => revokeLink(link),
        },
      ],
    });
  }

  return (
    <Touchable onPress={openMenu} style={styles.row}>
      <ArtworkTile name={link.targetType} size={56} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('share.links.since', { date: formatDay(link.createdAt, language) })}
        </Text>
      </View>
      <Icon name="ellipsis-horizontal" color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
