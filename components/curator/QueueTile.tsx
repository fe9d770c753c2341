import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/format';

interface QueueTileProps {
  icon: IconName;
  label: string;
  /** Undefined until it is loaded. */
  pendingCount: number | undefined;
  onPress: () => void;
}

export function QueueTile({ icon, label, pendingCount, onPress }: QueueTileProps): ReactElement {
  const color = pendingCount ? 'accent' : 'secondaryText';
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View style={styles.figure}>
        <Text variant="title" color={color}>
          {pendingCount === undefined ? '–' : formatNumber(pendingCount)}
        </Text>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Text variant="control">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
