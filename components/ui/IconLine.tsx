import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={{ flexDirection: 'row', gap: spacing.md }}>
      <Icon name={icon} size={22} color="secondaryText" />
      <Text style={{ flex: 1 }}>{text}</Text>
    </View>
  );
}
