import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Outing, useSetRsvp } from '@/api/outings';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { RSVP_RESPONSES } from './rsvp';

export function RsvpButtons({ outing }: { outing: Outing }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const setRsvp = useSetRsvp(outing.id);
  const selectedResponse = setRsvp.isPending ? setRsvp.variables : outing.viewerResponse;
  return (
    <View role="radiogroup" aria-label={t('outing.rsvp.label')} style={styles.row}>
      {RSVP_RESPONSES.map((response) => {
        const isSelected = response === selectedResponse;
        const label = t(`outing.rsvp.${response}`);
        return (
          <Touchable
            key={response}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => setRsvp.mutate(response)}
            style={[styles.button, isSelected && styles.selected]}
          >
            {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
            <Text variant="control" color={isSelected ? 'onAccent' : 'text'} isCentered style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
