import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOuting } from '@/api/outings';
import { OutingDetailView } from '@/components/outing/OutingDetailView';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function OutingScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOuting(id);
  return (
    <QueryScreen query={query} title={t('outing.title')}>
      {(outing) => <OutingDetailView outing={outing} error={query.error} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
