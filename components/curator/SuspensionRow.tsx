import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiftSuspension } from '@/api/curation';
import type { Schemas } from '@/api/types';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { useLanguage } from '@/hooks/useLanguage';
import { requestConfirmation } from '@/stores/overlayStore';
import { formatDay } from '@/utils/format';

export function SuspensionRow({
  suspension: { member, suspendedAt },
}: {
  suspension: Schemas['Suspension'];
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const liftSuspension = useLiftSuspension();

  async function confirmLift(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('curator.suspensions.liftTitle', { name: member.displayName }),
      message: t('curator.suspensions.liftMessage'),
      confirmLabel: t('curator.suspensions.lift'),
    });
    if (isConfirmed) liftSuspension.mutate(member.id);
  }

  return (
    <PersonRow
      user={member}
      caption={t('curator.suspensions.since', { date: formatDay(suspendedAt, language) })}
      onPress={null}
    >
      <Button
        size="small"
        variant="secondary"
        label={t('curator.suspensions.lift')}
        accessibilityLabel={`${t('curator.suspensions.lift')}: ${member.displayName}`}
        isBusy={liftSuspension.isPending}
        onPress={confirmLift}
      />
    </PersonRow>
  );
}
