import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLiftSuspension } from '@/api/curation';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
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
    <View style={styles.row}>
      <Avatar user={member} size={44} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{member.displayName}</Text>
        <Text variant="caption" color="secondaryText">
          {t('curator.suspensions.since', { date: formatDay(suspendedAt, language) })}
        </Text>
      </View>
      <Button
        size="small"
        variant="secondary"
        label={t('curator.suspensions.lift')}
        isBusy={liftSuspension.isPending}
        onPress={confirmLift}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
