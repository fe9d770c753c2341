import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useShareSpot } from '@/api/crewSpots';
import { limits } from '@/api/limits';
import type { Schemas } from '@/api/types';
import { PlaceRow } from '@/components/place/PlaceRow';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/utils/toast';
import { createTextSchema } from '@/utils/validation';

interface ShareSpotSheetProps {
  place: Schemas['Place'];
  crewId: string;
  /** Defined when the member edits their own spot. */
  currentNote?: string;
  onClose: () => void;
}

const noteFormSchema = z.object({ note: createTextSchema(limits.CrewSpotInput.note) });

export function ShareSpotSheet({ place, crewId, currentNote, onClose }: ShareSpotSheetProps): ReactElement {
  const { t } = useTranslation();
  const isEditing = currentNote !== undefined;
  const form = useForm({ resolver: zodResolver(noteFormSchema), defaultValues: { note: currentNote ?? '' } });
  const shareSpot = useShareSpot(place.id);

  function finishSharing(): void {
    if (!isEditing) showToast(t('crew.spots.shared'));
    onClose();
  }

  const submitSpot = form.handleSubmit(({ note }) =>
    shareSpot.mutate({ crewId, note }, { onSuccess: finishSharing }),
  );

  return (
    <Sheet title={t(isEditing ? 'crew.spots.editNote' : 'crew.spots.shareToCrew')} onClose={onClose}>
      <PlaceRow place={place} style={{ paddingHorizontal: 0, paddingVertical: 0 }} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('crew.spots.note')}
        placeholder={t('crew.spots.notePlaceholder')}
        characterLimit={limits.CrewSpotInput.note.maxLength}
        multiline
      />
      <ErrorBanner error={shareSpot.error} />
      <Button
        label={t(isEditing ? 'common.save' : 'crew.spots.submit')}
        isBusy={shareSpot.isPending}
        onPress={submitSpot}
      />
    </Sheet>
  );
}
