import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PlaceName } from '@/components/place/PlaceName';
import { StopNumber } from '@/components/route/StopNumber';
import { IconButton } from '@/components/ui/IconButton';
import { ReorderHandle } from '@/components/ui/ReorderHandle';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatDistance } from '@/utils/format';
import { formatNamePair } from '@/utils/labels';

interface DraggableStopRowProps {
  place: Schemas['Place'];
  index: number;
  stopCount: number;
  legDistanceM: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function DraggableStopRow({
  place,
  index,
  stopCount,
  legDistanceM,
  onMove,
  onRemove,
}: DraggableStopRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  return (
    <View style={styles.row}>
      <StopNumber index={index} />
      <View style={styles.texts}>
        <PlaceName place={place} />
        <Text variant="caption" color="secondaryText">
          {index === 0
            ? t('route.builder.start')
            : t('route.builder.leg', { distance: formatDistance(legDistanceM) })}
        </Text>
      </View>
      <IconButton
        icon="remove-circle-outline"
        size={22}
        color="secondaryText"
        accessibilityLabel={t('route.builder.remove', { name: place.nameOriginal })}
        onPress={onRemove}
      />
      <ReorderHandle
        itemName={formatNamePair(place, language)}
        index={index}
        itemCount={stopCount}
        onMove={onMove}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2, marginLeft: spacing.md },
}));
