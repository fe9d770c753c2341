import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { formatDate } from '@/utils/format';

export function LegalArticle({ document }: { document: Schemas['LegalDocument'] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (
    <Screen>
      <Header />
      <ScreenBody>
        <PageTitle title={document.title} message={document.summary} />
        <Text variant="caption" color="secondaryText">
          {t('account.legal.updatedOn', { date: formatDate(document.updatedOn, 'dayWithYear', language) })}
        </Text>
        {document.sections.map(({ title, paragraphs, links }) => (
          <Section key={title} title={title}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
            {links.length > 0 && (
              <ChipGroup>
                {links.map(({ label, url }) => (
                  <Chip key={url} label={label} trailingIcon="open-outline" onPress={() => openUrl(url)} />
                ))}
              </ChipGroup>
            )}
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}
