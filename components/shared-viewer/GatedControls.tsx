import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { BookmarkButton } from '@/components/bookmark/BookmarkButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFooter } from '@/components/ui/Screen';

import type { MemberGate } from './useMemberGate';

export function GatedBookmarkButton({
  place,
  gate,
}: {
  place: Schemas['Place'];
  gate: MemberGate;
}): ReactElement {
  const { t } = useTranslation();
  if (gate.isMember) return <BookmarkButton place={place} />;
  return (
    <IconButton
      icon="bookmark-outline"
      accessibilityLabel={t('bookmark.addLabel', { name: place.nameOriginal })}
      onPress={gate.promptSignIn}
    />
  );
}

export function SignInFooter({ gate }: { gate: MemberGate }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFooter>
      <Button label={t('share.viewer.join')} onPress={gate.startSignIn} />
    </ScreenFooter>
  );
}
