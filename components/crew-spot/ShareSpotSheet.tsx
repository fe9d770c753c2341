import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCrewSpots, useShareSpot } from '@/api/crewSpots';
import { limits } from '@/api/limits';
import type { Schemas } from '@/api/types';
import { PlaceRow } from '@/components/place/PlaceRow';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ErrorState } from '@/components/ui/ErrorState';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useMessageDraft } from '@/stores/messageDraftStore';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/utils/toast';
import { createTextSchema } from '@/utils/validation';

interface ShareSpotSheetProps {
  place: Schemas['Place'];
  crewId: string;
  /** Words the sheet as a change of the note. */
  isEditing?: boolean;
  onClose: () => void;
}

const noteFormSchema = z.object({ note: createTextSchema(limits.CrewSpotInput.note) });

function NoteForm({
  place,
  crewId,
  isEditing,
  initialNote,
  onClose,
}: ShareSpotSheetProps & { initialNote: string }): ReactElement {
  const { t } = useTranslation();
  // A swipe dismisses the sheet, so the text is kept as a draft.
  const draft = useMessageDraft(`${crewId}:${place.id}`);
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: draft.text || initialNote },
  });
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => draft.setText(values.note) }),
    [form, draft],
  );
  const shareSpot = useShareSpot(place.id);

  function finishSharing(): void {
    draft.setText('');
    if (!isEditing) showToast(t('crew.spots.shared'));
    onClose();
  }

  const submitSpot = form.handleSubmit(({ note }) =>
    shareSpot.mutate({ crewId, note }, { onSuccess: finishSharing }),
  );

  return (
    <>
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
    </>
  );
}

/** Sharing one's own spot again replaces its note, so the form starts with that note. */
export function ShareSpotSheet(props: ShareSpotSheetProps): ReactElement {
  const { place, crewId, isEditing, onClose } = props;
  const { t } = useTranslation();
  const userId = useSessionStore(({ session }) => session?.userId);
  const { data: spots, error, refetch } = useCrewSpots(crewId);
  const ownSpot = spots?.find(({ placeId, addedBy }) => placeId === place.id && addedBy?.id === userId);
  return (
    <Sheet title={t(isEditing ? 'crew.spots.editNote' : 'crew.spots.shareToCrew')} onClose={onClose}>
      <PlaceRow place={place} style={{ paddingHorizontal: 0, paddingVertical: 0 }} />
      {spots && <NoteForm {...props} initialNote={ownSpot?.note ?? ''} />}
      {!spots && error && <ErrorState isCompact error={error} onRetry={refetch} />}
      {!spots && !error && <RowsSkeleton rowCount={2} />}
    </Sheet>
  );
}
