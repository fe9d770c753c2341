import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';

/** An avatar, a name and a caption that open the profile. */
export function PersonSummary({
  user,
  caption,
}: {
  user: Schemas['UserSummary'];
  caption?: string;
}): ReactElement {
  return (
    <Touchable onPress={() => router.push(`/user/${user.id}`)} style={styles.row}>
      <Avatar user={user} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {user.displayName}
        </Text>
        {caption ? (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
