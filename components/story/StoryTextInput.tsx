import { type ReactElement, useEffect, useRef } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';

import { TextInput, type TextInputProps } from '@/components/ui/TextInput';

/** A borderless input that grows with its text. It takes the focus when it is given a `selection`. */
export function StoryTextInput({ style, ...props }: TextInputProps): ReactElement {
  const inputRef = useRef<NativeTextInput>(null);

  useEffect(() => {
    if (props.selection) inputRef.current?.focus();
  }, [props.selection]);

  return (
    <TextInput
      ref={inputRef}
      multiline
      scrollEnabled={false}
      style={[{ padding: 0, textAlignVertical: 'top' }, style]}
      {...props}
    />
  );
}
