import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorSnapshot } from '@/api/editing';
import { useOuting } from '@/api/outings';
import { OutingForm } from '@/components/outing/OutingForm';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function EditOutingScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useEditorSnapshot(useOuting(id))} title={t('outing.form.editTitle')}>
      {(outing) => <OutingForm crewId={outing.crewId} outing={outing} />}
    </QueryScreen>
  );
}
