import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

export function RouteOwner({
  owner,
  onPress,
}: {
  owner: Schemas['UserSummary'];
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable hitSlop={spacing.sm} onPress={onPress} style={styles.row}>
      <Avatar user={owner} size={28} />
      <Text variant="control" numberOfLines={1} style={styles.name}>
        {owner.displayName}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
