import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlacePickerSheet } from '@/components/place/PlacePickerSheet';
import { PlaceRow } from '@/components/place/PlaceRow';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';

interface PlaceFieldProps {
  value: Schemas['Place'] | null;
  onChange: (place: Schemas['Place']) => void;
  error?: string;
}

export function PlaceField({ value, onChange, error }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = (): void => setIsPicking(true);
  return (
    <Field label={t('meetup.form.place')} error={error}>
      {value ? (
        <PlaceRow
          place={value}
          trailing={
            <IconButton
              icon="search"
              variant="filled"
              size={20}
              accessibilityLabel={t('meetup.form.changePlace')}
              onPress={openPicker}
            />
          }
          style={{ paddingHorizontal: 0, paddingVertical: 0 }}
        />
      ) : (
        <Button variant="secondary" icon="search" label={t('meetup.form.choosePlace')} onPress={openPicker} />
      )}
      <PlaceAttribution places={value ? [value] : []} />
      {isPicking && (
        <PlacePickerSheet
          onPick={(place) => {
            setIsPicking(false);
            onChange(place);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
