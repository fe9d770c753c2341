import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/account';
import { CrewForm } from '@/components/crew/CrewForm';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function NewCrewScreen(): ReactElement {
  const { t } = useTranslation();
  // The form starts with the home region.
  return (
    <QueryScreen query={useMe()} title={t('crew.form.newTitle')}>
      {() => <CrewForm />}
    </QueryScreen>
  );
}
