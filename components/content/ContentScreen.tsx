import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Content, type ContentType, refreshContent } from '@/api/interactions';
import { CommentComposer } from '@/components/comment/CommentComposer';
import { CommentList } from '@/components/comment/CommentList';
import { LikeButton } from '@/components/like/LikeButton';
import { FloatingHeader, Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { navigateBack } from '@/utils/navigation';

import { ContentMenuButton } from './ContentMenuButton';
import { HiddenNotice } from './HiddenNotice';

const MAX_COVER_HEIGHT = 420;

interface ContentScreenProps {
  targetType: ContentType;
  content: Content;
  /** Shown in the header once the top of the content has scrolled away. */
  title?: string;
  /** Fills a fixed area that extends under the status bar. */
  cover?: ReactElement;
  /** Darkens the cover's top edge and lightens the status bar. */
  isCoverPhoto?: boolean;
  /** False until the server has the content. */
  isInteractive?: boolean;
  /** Follows the like button. */
  footerAction?: ReactNode;
  children: ReactNode;
}

/** The frame of a post or story: its menu, its comments, and a footer to comment and like. */
export function ContentScreen({
  targetType,
  content,
  title,
  cover,
  isCoverPhoto = false,
  isInteractive = true,
  footerAction,
  children,
}: ContentScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const { section } = useLocalSearchParams<{ section?: string }>();
  const scrollRef = useRef<ScrollView>(null);
  /** Where the view stays while the content loads or grows, until the member scrolls. */
  const scrollAnchor = useRef<'comments' | 'end' | null>(section === 'comments' ? 'comments' : null);
  const commentsOffset = useRef(0);
  const [isPastCover, setIsPastCover] = useState(false);

  const target = { targetType, targetId: content.id };
  const headerHeight = insets.top + sizes.button;
  const refreshControl = useRefreshControl(() => refreshContent(target), headerHeight);
  const coverHeight = Math.min(width * 0.8 + insets.top, MAX_COVER_HEIGHT);
  const menuProps = { targetType, content, onRemoved: navigateBack };

  function scrollToAnchor(): void {
    if (scrollAnchor.current === 'end') scrollRef.current?.scrollToEnd();
    if (scrollAnchor.current === 'comments')
      scrollRef.current?.scrollTo({ y: commentsOffset.current - headerHeight, animated: false });
  }

  return (
    <Screen isFullBleed>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <ScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIsPastCover(nativeEvent.contentOffset.y > coverHeight - headerHeight)
          }
          onTouchStart={() => (scrollAnchor.current = null)}
          onContentSizeChange={scrollToAnchor}
        >
          <View style={{ height: cover ? coverHeight : headerHeight }}>{cover}</View>
          <View style={styles.section}>
            {content.hidden && <HiddenNotice isRemoved={content.isRemoved} />}
            {children}
          </View>
          {isInteractive && (
            <View
              style={styles.section}
              onLayout={({ nativeEvent }) => {
                commentsOffset.current = nativeEvent.layout.y;
                scrollToAnchor();
              }}
            >
              <Section title={t('content.comment.title')}>
                <CommentList target={target} />
              </Section>
            </View>
          )}
        </ScrollView>
        <View style={{ paddingBottom: insets.bottom }}>
          {isInteractive && (
            <CommentComposer
              target={target}
              onSent={() => {
                scrollAnchor.current = 'end';
                scrollToAnchor();
              }}
            >
              <LikeButton targetType={targetType} content={content} color="text" />
              {footerAction}
            </CommentComposer>
          )}
        </View>
      </KeyboardAvoidingView>
      {isCoverPhoto && !isPastCover && (
        <View style={styles.statusBarFade}>{isFocused && <StatusBar style="light" />}</View>
      )}
      {cover && !isPastCover ? (
        <FloatingHeader>
          <ContentMenuButton {...menuProps} variant="floating" />
        </FloatingHeader>
      ) : (
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <Header title={isPastCover ? title : undefined}>
            <ContentMenuButton {...menuProps} />
          </Header>
        </View>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  // Keeps the status bar legible over any photo.
  statusBarFade: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 1,
    boxShadow: `0 0 56px 32px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  header: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.surface },
}));
