import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters';
import { sizes } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ratings = [1, 2, 3, 4, 5];

/** One visit's rating, as five stars. */
export function Stars({ rating, size = 14 }: { rating: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.rating', { rating })} style={styles.row}>
      {ratings.map((star) => (
        <Icon key={star} name="star" size={size} color={star <= rating ? 'star' : 'border'} />
      ))}
    </View>
  );
}

/** An average, as one star and a number. */
export function AverageRating({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation();
  const roundedRating = rating.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating', { rating: roundedRating })}
      style={styles.average}
    >
      <Icon name="star" size={14} color="star" />
      <Text variant="captionStrong">{roundedRating}</Text>
    </View>
  );
}

export function RatingInput({
  value,
  onChange,
}: {
  value: number;
  onChange: (rating: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return (
    <View role="radiogroup" style={styles.row}>
      {ratings.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-checked={rating === value}
          aria-label={t('common.rating', { rating })}
          style={styles.inputStar}
          onPress={() => {
            system.playHaptic('light');
            onChange(rating);
          }}
        >
          <Icon name="star" size={32} color={rating <= value ? 'star' : 'outline'} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  average: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  inputStar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
