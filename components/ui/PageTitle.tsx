import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

export function PageTitle({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View style={{ gap: spacing.sm }}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {message ? <Text color="secondaryText">{message}</Text> : null}
    </View>
  );
}
