import type { ReactElement } from 'react';

import { UnavailableState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useSessionStore } from '@/stores/sessionStore';

/** Guards an editor that a link opened for another member's content. */
export function AuthorOnly({
  authorId,
  children,
}: {
  authorId: string;
  children: ReactElement;
}): ReactElement {
  const isAuthor = useSessionStore(({ session }) => session?.userId === authorId);
  if (isAuthor) return children;
  return (
    <Screen>
      <Header />
      <UnavailableState />
    </Screen>
  );
}
