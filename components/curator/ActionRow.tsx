import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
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

export function ActionRow({ action }: { action: Schemas['CuratorAction'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { type, targetType, targetNames, curator, member, createdAt } = action;
  return (
    <View style={styles.row}>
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
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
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
