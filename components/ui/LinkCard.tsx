import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkCardProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

/** A tinted card above a list that opens another screen. It supplies the gutter. */
export function LinkCard({ icon, title, description, onPress }: LinkCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Icon name={icon} size={22} color="accent" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {description}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1 },
}));
