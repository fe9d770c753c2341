import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** Tells the author, beside the publish button, that everyone will see the content. */
export function PublicNotice({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name="earth-outline" size={15} color="secondaryText" />
      <Text variant="caption" color="secondaryText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
