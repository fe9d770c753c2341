import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  children: ReactNode;
}

/** The label, hint and error around any form control. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <View style={{ gap: spacing.sm }}>
      {label ? <Text variant="bodyStrong">{label}</Text> : null}
      {children}
      {error || hint ? (
        <Text variant="caption" color={error ? 'error' : 'secondaryText'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}
