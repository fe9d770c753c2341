import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsSocketReady } from '@/api/socket';
import { Text } from '@/components/ui/Text';

import type { DisplayedMessage } from './chatRows';

/** What the author needs to know about a message that others cannot see. */
export function MessageStatus({ message }: { message: DisplayedMessage }): ReactElement | null {
  const { t } = useTranslation();
  const isSocketReady = useIsSocketReady();
  if ('id' in message) {
    return message.hidden ? (
      <Text variant="label" color="warning">
        {t(message.isRemoved ? 'content.removed' : 'content.underReview')}
      </Text>
    ) : null;
  }
  return message.errorMessage ? (
    <Text variant="label" color="error" role="alert">
      {t('chat.failed')}
    </Text>
  ) : (
    <Text variant="label" color="secondaryText">
      {t(isSocketReady ? 'chat.sending' : 'chat.waiting')}
    </Text>
  );
}
