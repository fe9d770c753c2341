import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow, radii, spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { createThemedStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { SheetLayer } from './SheetLayer';
import { Text } from './Text';

interface SheetProps {
  title?: string;
  /** Fills the screen and leaves scrolling and gutters to the children, for a list or a map. */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const FULL_HEIGHT = ['100%'];

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

/**
 * A modal bottom sheet that is open while it is mounted. Its children render in a portal at the root,
 * outside the screen's navigation and form contexts.
 */
export function Sheet({ title, isFullHeight = false, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const modalRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const navigation = useNavigation();
  useBackHandler(true, onClose);

  // The portal lies above the navigator, so an open sheet would cover the next screen.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  useEffect(() => {
    isMounted.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMounted.current = false;
    };
  }, []);

  const bottomPadding = Math.max(insets.bottom, keyboardHeight);
  const header = title ? (
    <View style={[styles.header, isFullHeight && styles.gutter]}>
      <Text variant="section" role="heading" style={styles.fill}>
        {title}
      </Text>
      <IconButton
        icon="close"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  ) : null;

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!isFullHeight}
      enableContentPanningGesture={!isFullHeight}
      containerComponent={SheetLayer}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The closing animation after an unmount also ends in onDismiss.
      onDismiss={() => isMounted.current && onClose()}
    >
      {isFullHeight ? (
        <View onAccessibilityEscape={onClose} style={[styles.fill, { paddingBottom: bottomPadding }]}>
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            onAccessibilityEscape={onClose}
            style={[styles.content, styles.gutter, { paddingBottom: bottomPadding + spacing.lg }]}
          >
            {header}
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  fill: { flex: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
  content: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  closeButton: { marginRight: -10 },
}));
