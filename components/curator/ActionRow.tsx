import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatDate, formatDay } from '@/utils/format';
import { getLabel } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';

const TARGET_ICONS: Partial<Record<Schemas['CuratorAction']['targetType'], IconName>> = {
  gallery: 'images-outline',
  festival: 'calendar-outline',
  place: 'location-outline',
  user: 'person-outline',
};

/** Only a gallery, festival or place that still exists has names, and a screen to open. */
function getTargetHref({ targetType, targetId, targetNames }: Schemas['CuratorAction']): Href | undefined {
  if (!targetNames) return undefined;
  if (targetType === 'place') return `/place/${targetId}`;
  return targetType === 'gallery' ? `/curator/galleries/${targetId}` : `/curator/festivals/${targetId}`;
}

export function ActionRow({ action }: { action: Schemas['CuratorAction'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { type, targetType, targetNames, curator, member, createdAt } = action;
  const href = getTargetHref(action);
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name={TARGET_ICONS[targetType] ?? 'flag-outline'} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t(`curator.actions.types.${type}`)}</Text>
        <Text variant="caption" numberOfLines={2}>
          {targetNames
            ? getLabel(targetNames, language)
            : joinMetadata(t(`curator.targets.${targetType}`), member?.displayName)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinMetadata(
            curator?.displayName ?? t('curator.deletedAccount'),
            `${formatDay(createdAt, language)} ${formatDate(createdAt, 'time', language)}`,
          )}
        </Text>
      </View>
    </>
  );
  if (!href) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => router.push(href)} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  texts: { flex: 1, gap: 2 },
}));
