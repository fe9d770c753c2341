import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe, useUpdateMe } from '@/api/account';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';

export function PrivacyRows(): ReactElement {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const updateMe = useUpdateMe();
  const displayedSettings = updateMe.isPending ? updateMe.variables : me;
  return (
    <>
      <SwitchRow
        icon="shield-checkmark-outline"
        label={t('people.privacy.approval')}
        description={t('people.privacy.approvalDescription')}
        value={displayedSettings?.requiresFollowerApproval ?? false}
        isDisabled={!me || updateMe.isPending}
        onChange={(requiresFollowerApproval) => updateMe.mutate({ requiresFollowerApproval })}
      />
      <ListRow
        icon="person-add-outline"
        label={t('people.requests.title')}
        onPress={() => router.push('/follow-requests')}
      />
      <ListRow
        icon="ban-outline"
        label={t('moderation.blocked.title')}
        onPress={() => router.push('/settings/blocked')}
      />
    </>
  );
}
