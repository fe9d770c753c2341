import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCrew } from '@/api/crews';
import { AuthorOnly } from '@/components/content/AuthorOnly';
import { CrewForm } from '@/components/crew/CrewForm';
import { QueryScreen } from '@/components/ui/QueryScreen';

/** A position would change the query's key when the phone moves, which would reset the form. */
const NO_LOCATION = { position: undefined, isPending: false };

export default function EditCrewScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useCrew(NO_LOCATION, id)} title={t('crew.form.editTitle')}>
      {(crew) => (
        <AuthorOnly authorId={crew.ownerId}>
          <CrewForm crew={crew} />
        </AuthorOnly>
      )}
    </QueryScreen>
  );
}
