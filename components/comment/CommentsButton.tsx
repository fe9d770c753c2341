import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountButton } from '@/components/content/CountButton';
import type { ColorName } from '@/constants/theme';

interface CommentsButtonProps {
  count: number;
  color?: ColorName;
  onPress: () => void;
}

export function CommentsButton(props: CommentsButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CountButton
      {...props}
      icon="chatbubble-outline"
      accessibilityLabel={t('content.commentCount', { count: props.count })}
    />
  );
}
