import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
} from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** `maxLength` is omitted because it interrupts Korean and Japanese composition. */
export interface TextInputProps extends Omit<NativeTextInputProps, 'maxLength'> {
  ref?: Ref<NativeTextInput>;
}

/** The base of every text input: the theme's colours, and no frame. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.secondaryText}
      // iOS derives a translucent highlight from this colour; Android paints it as given.
      selectionColor={Platform.OS === 'android' ? colors.selection : colors.accent}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ fontSize: 16, color: colors.text }, style]}
      {...props}
    />
  );
}
