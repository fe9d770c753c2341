import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Text variant="captionStrong" color="secondaryText" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
