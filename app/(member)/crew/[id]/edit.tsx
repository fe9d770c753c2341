import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCrew } from '@/api/crews';
import { useEditorSnapshot } from '@/api/editing';
import { AuthorOnly } from '@/components/content/AuthorOnly';
import { CrewForm } from '@/components/crew/CrewForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { usePosition } from '@/hooks/usePosition';

export default function EditCrewScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useEditorSnapshot(useCrew(usePosition(), id))} title={t('crew.form.editTitle')}>
      {(crew) => (
        <AuthorOnly authorId={crew.ownerId}>
          <CrewForm crew={crew} />
        </AuthorOnly>
      )}
    </QueryScreen>
  );
}
