import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarColors, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarUser {
  id: string;
  displayName: string | null;
  avatarUrl?: string | null;
}

function getAvatarColor(userId: string): string | undefined {
  return avatarColors[parseInt(userId.slice(-4), 16) % avatarColors.length];
}

/** Decorative: show the name beside it, or label the control that contains it. */
export function Avatar({ user, size = 40 }: { user: AvatarUser; size?: number }): ReactElement {
  const dimensions = { width: size, height: size, borderRadius: radii.pill };
  if (user.avatarUrl) return <Photo url={user.avatarUrl} style={dimensions} />;
  return (
    <View aria-hidden style={[styles.initial, dimensions, { backgroundColor: getAvatarColor(user.id) }]}>
      <Text
        variant="bodyStrong"
        color="onMedia"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {Array.from(user.displayName ?? '')[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

export function AvatarStack({
  users,
  size = 26,
}: {
  users: readonly AvatarUser[];
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      {users.map((user, index) => (
        <View
          key={user.id}
          style={[styles.ring, { borderColor: colors.surface }, index > 0 && styles.overlap]}
        >
          <Avatar user={user} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  initial: { alignItems: 'center', justifyContent: 'center' },
  stack: { flexDirection: 'row' },
  ring: { borderWidth: 2, borderRadius: radii.pill },
  overlap: { marginLeft: -8 },
});
