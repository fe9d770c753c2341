import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { showActionMenu } from '@/stores/overlayStore';

interface ChoiceChipProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter chip that opens a menu with one choice or "Any". */
export function ChoiceChip<Value>({ title, options, value, onChange }: ChoiceChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function showOptions(): void {
    const choices = [{ value: undefined, label: t('ownMap.filter.any') }, ...options];
    showActionMenu({
      title,
      actions: choices.map(({ value: choice, ...action }) => ({
        ...action,
        isSelected: choice === value,
        onPress: () => onChange(choice),
      })),
    });
  }

  return (
    <Chip
      label={selectedLabel ?? title}
      accessibilityLabel={selectedLabel ? `${title}: ${selectedLabel}` : title}
      trailingIcon="chevron-down"
      isSelected={value === undefined ? undefined : true}
      onPress={showOptions}
    />
  );
}
