import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ReportQueueStatus, useDecideReports } from '@/api/curation';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { requestConfirmation } from '@/stores/overlayStore';

type Decision = Schemas['ReportDecision']['decision'];

interface ReportActionsProps {
  item: Schemas['ReportedItem'];
  status: ReportQueueStatus;
}

export function ReportActions({ item, status }: ReportActionsProps): ReactElement {
  const { t } = useTranslation();
  const { targetType, targetId, author, hidden } = item;
  const { mutate, isPending, variables } = useDecideReports();

  /** Asks only before a decision that a curator cannot undo completely. */
  async function confirmDecision(decision: Decision): Promise<boolean> {
    if (decision === 'suspend') {
      return requestConfirmation({
        title: t('curator.reports.suspendTitle', { name: author?.displayName }),
        message: t('curator.reports.suspendMessage'),
        confirmLabel: t('curator.reports.suspendConfirm'),
        isDestructive: true,
      });
    }
    if (decision === 'hide' && targetType === 'meetup') {
      return requestConfirmation({
        title: t('curator.reports.hideMeetupTitle'),
        message: t('curator.reports.hideMeetupMessage'),
        confirmLabel: t('curator.reports.hide'),
        isDestructive: true,
      });
    }
    return true;
  }

  async function submitDecision(decision: Decision): Promise<void> {
    if (await confirmDecision(decision)) mutate({ targetType, targetId, decision });
  }

  function renderButton(
    decision: Decision,
    variant: 'primary' | 'secondary' | 'destructive',
    label: string,
  ): ReactElement {
    const isBusy = isPending && variables.decision === decision;
    return (
      <Button
        size="small"
        variant={variant}
        label={label}
        isBusy={isBusy}
        isDisabled={isPending && !isBusy}
        onPress={() => submitDecision(decision)}
        style={styles.button}
      />
    );
  }

  return (
    <View style={styles.buttons}>
      {renderButton(
        'restore',
        'secondary',
        t(hidden ? 'curator.reports.restore' : 'curator.reports.dismiss'),
      )}
      {status === 'open' &&
        targetType !== 'user' &&
        renderButton('hide', 'primary', t(hidden ? 'curator.reports.keepHidden' : 'curator.reports.hide'))}
      {author &&
        !item.isAuthorSuspended &&
        renderButton('suspend', 'destructive', t('curator.reports.suspend'))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: '40%' },
});
