import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { applyFieldErrors } from '@/api/formErrors';
import { type Route, useSaveRoute } from '@/api/routes';
import { useOwnPlace } from '@/components/place/useOwnPlace';
import { createStop, MIN_STOP_COUNT } from '@/components/route/stops';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { DetailsSection } from './DetailsSection';
import { createFormValues, routeFormSchema } from './routeForm';
import { StopsSection } from './StopsSection';

const sections = ['stops', 'details'] as const;

interface RouteBuilderProps {
  /** The route to edit. */
  route?: Route;
  /** One of the member's places, to append to the stops. */
  placeId?: string;
  onSaved: (route: Route) => void;
}

export function RouteBuilder({ route, placeId = '', onSaved }: RouteBuilderProps): ReactElement {
  const { t } = useTranslation();
  const ownPlace = useOwnPlace(placeId);
  const saveRoute = useSaveRoute(route);
  const [section, setSection] = useState<(typeof sections)[number]>('stops');
  const form = useForm({
    resolver: zodResolver(routeFormSchema),
    defaultValues: createFormValues(route, ownPlace && createStop(ownPlace)),
  });
  const { field: stopsField, fieldState: stopsState } = useController({
    control: form.control,
    name: 'stops',
  });
  const hasTitle = useWatch({ control: form.control, name: 'title', compute: (title) => title !== '' });
  const isChoosingStops = section === 'stops' && !hasTitle;
  const disableDiscardGuard = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  const submitRoute = form.handleSubmit(
    ({ stops, ...fields }) =>
      saveRoute.mutate(
        { ...fields, stops: stops.map(({ postId, place }) => ({ postId, placeId: place.id })) },
        {
          onSuccess: (savedRoute) => {
            disableDiscardGuard();
            onSaved(savedRoute);
          },
          onError: (error) => applyFieldErrors(form, error),
        },
      ),
    (errors) => setSection(errors.stops ? 'stops' : 'details'),
  );

  async function showDetails(): Promise<void> {
    if (await form.trigger('stops')) setSection('details');
  }

  return (
    <Screen>
      <Header title={t(route ? 'route.edit' : 'route.new')} leading="close" />
      <Segments
        options={sections.map((value) => ({ value, label: t(`route.builder.${value}`) }))}
        value={section}
        onChange={setSection}
        style={styles.segments}
      />
      {section === 'stops' ? (
        <StopsSection
          stops={stopsField.value}
          onChange={(stops) => {
            form.clearErrors('stops');
            stopsField.onChange(stops);
          }}
        />
      ) : (
        <DetailsSection control={form.control} />
      )}
      <ScreenFooter>
        {stopsState.error?.message ? (
          <Banner tone="error" message={stopsState.error.message} />
        ) : (
          <ErrorBanner error={saveRoute.error} />
        )}
        {isChoosingStops && stopsField.value.length > 0 && (
          <Button
            variant={stopsField.value.length < MIN_STOP_COUNT ? 'secondary' : 'primary'}
            label={t('route.builder.next')}
            onPress={showDetails}
          />
        )}
        {!isChoosingStops && (
          <Button label={t('route.builder.save')} isBusy={saveRoute.isPending} onPress={submitRoute} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
