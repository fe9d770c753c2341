import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Content, ContentType } from '@/api/interactions';
import { IconButton } from '@/components/ui/IconButton';

import { useContentMenu } from './useContentMenu';

interface ContentMenuButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'variant' | 'color' | 'style'
> {
  targetType: ContentType;
  content: Content;
  onRemoved?: () => void;
}

export function ContentMenuButton({
  targetType,
  content,
  onRemoved,
  ...buttonProps
}: ContentMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const openMenu = useContentMenu(targetType, content, onRemoved);
  return (
    <IconButton
      {...buttonProps}
      icon="ellipsis-horizontal"
      size={22}
      accessibilityLabel={t('common.more')}
      onPress={openMenu}
    />
  );
}
