import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export const STOP_NUMBER_SIZE = 26;

export function StopNumber({ index, isDimmed }: { index: number; isDimmed?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, isDimmed && styles.dimmed]}>
      <Text variant="captionStrong" color="onAccent" allowFontScaling={false}>
        {index + 1}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: STOP_NUMBER_SIZE,
    height: STOP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  dimmed: { backgroundColor: colors.secondaryText },
}));
