import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/account';
import { useEditorSnapshot } from '@/api/editing';
import { ProfileEditor } from '@/components/people/ProfileEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useEditorSnapshot(useMe())} title={t('people.edit.title')}>
      {(me) => <ProfileEditor me={me} />}
    </QueryScreen>
  );
}
