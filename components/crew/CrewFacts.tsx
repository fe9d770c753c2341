import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Crew } from '@/api/crews';
import { AvatarStack } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { getLabel } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';

/** Members' faces, for a member, and "48 members · Tokyo". */
export function CrewFacts({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View
      style={{
        flexShrink: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        rowGap: spacing.xs,
      }}
    >
      {crew.memberPreview.length > 0 && <AvatarStack users={crew.memberPreview} />}
      <Text variant="caption" color="secondaryText" style={{ flexShrink: 1 }}>
        {joinMetadata(
          t('crew.memberCount', { count: crew.memberCount }),
          getLabel(crew.region.names, language),
          crew.joinMode === 'approval' && crew.viewerState !== 'active' && t('crew.joinMode.approval.label'),
        )}
      </Text>
    </View>
  );
}
