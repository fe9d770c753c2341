import type { ReactElement, ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { Field } from './Field';

interface MessageInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  isDisabled?: boolean;
  /** The send button, or other trailing controls. */
  children: ReactNode;
}

/** A growing field for a comment or chat message. Return adds a line, so confirming an IME conversion never sends. */
export function MessageInput({
  label,
  value,
  onChange,
  error,
  isDisabled = false,
  children,
}: MessageInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <Field error={error}>
      <View style={styles.row}>
        <TextInput
          multiline
          readOnly={isDisabled}
          aria-disabled={isDisabled}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          value={value}
          onChangeText={onChange}
          style={[styles.input, value === '' && styles.emptyInput, isDisabled && styles.disabledInput]}
        />
        {children}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    marginRight: spacing.sm,
    paddingHorizontal: 14,
    // iOS ignores paddingVertical on a multiline input.
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
    color: colors.text,
    fontSize: 16,
  },
  emptyInput: { height: sizes.touchTarget },
  disabledInput: { opacity: 0.6 },
}));
