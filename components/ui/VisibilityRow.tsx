import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { visibilities, type Visibility, visibilityIcons } from '@/constants/visibility';
import { showActionMenu } from '@/stores/overlayStore';

import { ListRow } from './ListRow';

interface VisibilityRowProps {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityRow({ value, onChange }: VisibilityRowProps): ReactElement {
  const { t } = useTranslation();
  const actions = visibilities.map((visibility) => ({
    label: t(`common.visibility.${visibility}`),
    description: t(`common.visibility.description.${visibility}`),
    icon: visibilityIcons[visibility],
    isSelected: visibility === value,
    onPress: () => onChange(visibility),
  }));
  return (
    <ListRow
      icon={visibilityIcons[value]}
      label={t('common.visibility.label')}
      description={t(`common.visibility.description.${value}`)}
      value={t(`common.visibility.${value}`)}
      onPress={() => showActionMenu({ title: t('common.visibility.label'), actions })}
    />
  );
}
