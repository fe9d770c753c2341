import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_STOP_COUNT, MIN_STOP_COUNT, type Stop } from '@/components/route/stops';
import { EmptyState } from '@/components/ui/EmptyState';

import { StopList } from './StopList';
import { StopPickerSheet } from './StopPickerSheet';

interface StopsSectionProps {
  stops: Stop[];
  onChange: (stops: Stop[]) => void;
}

export function StopsSection({ stops, onChange }: StopsSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = (): void => setIsPicking(true);
  return (
    <View style={styles.fill}>
      {stops.length > 0 ? (
        <StopList stops={stops} onChange={onChange} onAddPress={openPicker} />
      ) : (
        <EmptyState
          artwork="route"
          title={t('route.builder.emptyTitle')}
          message={t('route.builder.emptyMessage', { minCount: MIN_STOP_COUNT, maxCount: MAX_STOP_COUNT })}
          action={{ label: t('route.addStops'), onPress: openPicker }}
        />
      )}
      {isPicking && <StopPickerSheet stops={stops} onChange={onChange} onClose={() => setIsPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
