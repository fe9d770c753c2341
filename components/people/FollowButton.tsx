import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetFollowing } from '@/api/people';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/stores/overlayStore';
import { getSession } from '@/stores/sessionStore';

interface FollowButtonProps {
  person: Schemas['Person'];
  size?: 'regular' | 'small';
}

export function FollowButton({ person, size = 'small' }: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const setFollowing = useSetFollowing(person.id);
  const { followState, displayName } = person;
  if (person.id === getSession()?.userId) return null;

  async function toggleFollow(): Promise<void> {
    // Following again may need the other member's approval.
    const isConfirmed =
      followState !== 'accepted' ||
      (await requestConfirmation({
        title: t('people.unfollow.title', { name: displayName }),
        message: t('people.unfollow.message'),
        confirmLabel: t('people.unfollow.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) setFollowing.mutate(followState === 'none');
  }

  const label = t(`people.follow.${followState}`);
  return (
    <Button
      size={size}
      variant={followState === 'none' ? 'primary' : 'secondary'}
      label={label}
      accessibilityLabel={`${label}: ${displayName}`}
      isBusy={setFollowing.isPending}
      onPress={toggleFollow}
    />
  );
}
