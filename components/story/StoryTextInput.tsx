import { type ReactElement, useEffect, useRef } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** A borderless input that grows with its text. It takes the focus when it is given a `selection`. */
export function StoryTextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (props.selection) inputRef.current?.focus();
  }, [props.selection]);

  return (
    <TextInput
      ref={inputRef}
      multiline
      scrollEnabled={false}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      style={[{ padding: 0, color: colors.text, textAlignVertical: 'top' }, style]}
      {...props}
    />
  );
}
