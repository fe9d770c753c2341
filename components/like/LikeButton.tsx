import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { type ContentType, useLike } from '@/api/interactions';
import type { Schemas } from '@/api/types';
import { CountButton } from '@/components/content/CountButton';
import type { ColorName } from '@/constants/theme';

interface LikeButtonProps {
  targetType: ContentType;
  content: Schemas['LikeState'] & { id: string };
  color?: ColorName;
}

export function LikeButton({ targetType, content, color }: LikeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { isLiked, likeCount, toggleLike } = useLike({ targetType, targetId: content.id }, content);
  return (
    <CountButton
      icon={isLiked ? 'heart' : 'heart-outline'}
      count={likeCount}
      color={color}
      isChecked={isLiked}
      accessibilityLabel={t('content.likeCount', { count: likeCount })}
      onPress={() => {
        system.playHaptic('light');
        toggleLike();
      }}
    />
  );
}
