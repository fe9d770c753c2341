import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/account';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { navigateBack } from '@/utils/navigation';

/** A deep link can bring a member to the console. The server enforces the role on every request. */
export function CuratorOnly({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useMe()} skeleton={<RowsSkeleton />}>
      {({ role }) =>
        role === 'curator' ? (
          children
        ) : (
          <Screen>
            <Header />
            <EmptyState
              artwork="lock"
              title={t('curator.forbiddenTitle')}
              action={{ label: t('common.goBack'), onPress: navigateBack }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
