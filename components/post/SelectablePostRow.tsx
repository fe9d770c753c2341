import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';

import { PostRow } from './PostRow';

interface SelectablePostRowProps {
  post: Parameters<typeof PostRow>[0]['post'];
  caption: string;
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectablePostRow({
  post,
  caption,
  isSelected,
  onToggle,
}: SelectablePostRowProps): ReactElement {
  return (
    <PostRow
      post={post}
      caption={caption}
      onPress={onToggle}
      trailing={
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={post.places[0]?.nameOriginal}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'accent' : 'secondaryText'}
          />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
