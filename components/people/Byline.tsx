import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

/** A small, unpressable credit line, for use inside a control. A long name is truncated, never the note. */
export function Byline({ user, note }: { user: Schemas['UserSummary']; note?: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar user={user} size={20} />
      <Text variant="captionStrong" color="secondaryText" numberOfLines={1} style={styles.text}>
        {user.displayName}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
  note: { flexShrink: 0 },
});
