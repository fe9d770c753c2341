import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatNumber } from '@/utils/format';
import { countCodePoints } from '@/utils/text';

import { Field } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. The form's schema enforces the limit. */
  characterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(inputProps.value);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          styles.frame,
          !inputProps.multiline && styles.singleLineFrame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          style={[styles.input, inputProps.multiline ? styles.multilineInput : styles.singleLineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={characterCount > characterLimit ? 'error' : 'secondaryText'}
            style={inputProps.multiline && styles.multilineCounter}
          >
            {formatNumber(characterCount)} / {formatNumber(characterLimit)}
          </Text>
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  singleLineFrame: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  input: { paddingHorizontal: 0 },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: sizes.button - 3 },
  multilineInput: {
    minHeight: 88,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    textAlignVertical: 'top',
  },
  multilineCounter: { alignSelf: 'flex-end', paddingBottom: spacing.sm },
}));
