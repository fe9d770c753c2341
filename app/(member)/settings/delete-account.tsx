import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount, useMe } from '@/api/account';
import { DeletionConsequences } from '@/components/settings/DeletionConsequences';
import { DownloadDataRow } from '@/components/settings/DownloadDataRow';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Header } from '@/components/ui/Header';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { showToast } from '@/utils/toast';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const deleteAccount = useDeleteAccount(() => showToast(t('account.deletion.done')));
  return (
    <Screen>
      <Header />
      <ScreenBody>
        <PageTitle
          title={t('account.deletion.title')}
          message={me && t('account.deletion.message', { email: me.email })}
        />
        <DeletionConsequences />
        <DownloadDataRow />
      </ScreenBody>
      <ScreenFooter hasDivider>
        <ErrorBanner error={deleteAccount.error} />
        <Checkbox
          label={t('account.deletion.acknowledgement')}
          isChecked={isAcknowledged}
          onChange={setIsAcknowledged}
        />
        <Button
          variant="destructive"
          label={t('account.deletion.submit')}
          isDisabled={!isAcknowledged}
          isBusy={deleteAccount.isPending}
          onPress={deleteAccount.mutate}
        />
      </ScreenFooter>
    </Screen>
  );
}
