import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useMemberGate } from '@/components/shared-viewer/useMemberGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { UnavailableState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenBody } from '@/components/ui/Screen';

/** Outside the member group, so that a visitor still reaches the crew after sign-in and onboarding. */
export default function InvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const gate = useMemberGate();
  if (!z.uuid().safeParse(id).success) {
    return (
      <Screen>
        <UnavailableState />
      </Screen>
    );
  }
  if (gate.isMember) return <Redirect href={`/crew/${id}`} />;
  return (
    <Screen>
      <Header onLeadingPress={gate.navigateBack} />
      <ScreenBody style={{ paddingHorizontal: 0 }}>
        <EmptyState
          artwork="bento"
          title={t('crew.invite.title')}
          message={t('crew.own.emptyMessage')}
          action={{ label: t('crew.invite.signIn'), onPress: gate.startSignIn }}
        />
      </ScreenBody>
    </Screen>
  );
}
