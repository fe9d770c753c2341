import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { floatingShadow, radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface NotificationToastProps {
  title: string;
  body: string | undefined;
  onPress: () => void;
}

export function NotificationToast({ title, body, onPress }: NotificationToastProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-live="polite" onPress={() => onPress()} style={styles.toast}>
      <Icon name="notifications" color="onInverse" />
      <View style={styles.texts}>
        <Text variant="control" color="onInverse" numberOfLines={2}>
          {title}
        </Text>
        {body ? (
          <Text variant="caption" color="onInverse" numberOfLines={1}>
            {body}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={16} color="onInverse" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
    boxShadow: floatingShadow,
  },
  texts: { flex: 1 },
}));
