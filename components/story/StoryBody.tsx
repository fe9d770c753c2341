import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import Markdown, { type ASTNode, type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import type { Schemas } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, typography } from '@/constants/theme';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { createThemedStyles } from '@/hooks/useTheme';

import { isOwnPhotoUrl, isWebUrl, isWithinRenderLimits, storyParser } from './storyMarkdown';
import { StoryPhoto } from './StoryPhoto';

export const storyTypography = { fontSize: 17, lineHeight: 27 };

interface StoryBodyProps {
  body: string;
  /** Absent in the editor's preview. */
  photos?: readonly Schemas['Photo'][];
  onPhotoPress?: (index: number) => void;
}

function getPlainText(node: ASTNode): string {
  return node.content + node.children.map(getPlainText).join('');
}

export function StoryBody({ body, photos = [], onPhotoPress }: StoryBodyProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const styles = useStyles();
  if (!isWithinRenderLimits(body)) return <Text style={storyTypography}>{body}</Text>;

  const renderHeading: RenderFunction = (node, children) => (
    <View key={node.key} accessible role="heading" style={styles.headingFrame}>
      {children}
    </View>
  );

  const rules: RenderRules = {
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    heading4: renderHeading,
    heading5: renderHeading,
    heading6: renderHeading,
    textgroup: (node, children) => (
      <Text key={node.key} selectable style={storyTypography}>
        {children}
      </Text>
    ),
    link(node, children) {
      const url = String(node.attributes.href);
      if (!isWebUrl(url)) return <NativeText key={node.key}>{getPlainText(node)}</NativeText>;
      return (
        <NativeText key={node.key} role="link" onPress={() => openUrl(url)}>
          {children}
        </NativeText>
      );
    },
    // A link around an image: the library's own rule would open any scheme.
    blocklink: (node, children) => <View key={node.key}>{children}</View>,
    image(node) {
      const url = String(node.attributes.src);
      if (!isOwnPhotoUrl(url)) return null;
      const index = photos.findIndex((photo) => photo.url === url);
      if (index < 0) return <StoryPhoto key={node.key} url={url} />;
      return (
        <Touchable
          key={node.key}
          aria-label={t('content.photo', { position: index + 1, total: photos.length })}
          onPress={() => onPhotoPress?.(index)}
        >
          <StoryPhoto url={url} thumbnailUrl={photos[index]?.thumbnailUrl} size={photos[index]} />
        </Touchable>
      );
    },
  };

  return (
    <Markdown markdownit={storyParser} rules={rules} style={styles} mergeStyle={false}>
      {body}
    </Markdown>
  );
}

const useStyles = createThemedStyles((colors) => {
  const subheading = { ...typography.section, lineHeight: 26 };
  const listMarker = { minWidth: spacing.xl, color: colors.accent, fontWeight: '700' } as const;
  const blocks = { gap: spacing.lg };
  return {
    body: { ...storyTypography, ...blocks, color: colors.text },
    paragraph: blocks,
    headingFrame: { marginTop: spacing.sm, marginBottom: -spacing.xs },
    heading1: typography.headline,
    heading2: typography.headline,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    blockquote: {
      ...blocks,
      paddingLeft: spacing.lg,
      borderLeftWidth: 3,
      borderColor: colors.accent,
      color: colors.secondaryText,
    },
    bullet_list: { gap: spacing.xs },
    ordered_list: { gap: spacing.xs },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    link: { color: colors.accent, textDecorationLine: 'underline' },
    hr: { height: 1, backgroundColor: colors.border },
    hardbreak: {},
  };
});
