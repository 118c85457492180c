import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../../lib/useBackButton';
import { colors, spacing } from '../../../theme';
import { Column, Row } from '../Flex';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useIsNarrowScreen } from '../useScreenSize';
import { SheetBackground, SheetHandle } from './SheetParts';

const FULL_HEIGHT_SNAP_POINTS = ['99%'];
const MAX_PINNED_FOOTER_RATIO = 0.6;

/** True inside a ModalSheet, where text inputs have to report their focus to the sheet. */
export const IsInSheetContext = createContext(false);

function Backdrop({ style, ...props }) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[style, styles.backdrop]}
    />
  );
}

function ModalContainer({ children }) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

/** The footer is pinned over the content, unless the keyboard or large text leaves too little room. */
function SheetContent({ title, footer, bottomInset, onClose, children }) {
  const isNarrow = useIsNarrowScreen();
  const maxFooterHeight = useWindowDimensions().height * MAX_PINNED_FOOTER_RATIO;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const isPinned = Boolean(footer) && !isKeyboardVisible && footerHeight <= maxFooterHeight;

  const measuredFooter = (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={isPinned && styles.pinnedFooter}
    >
      <Column
        gap="sm"
        style={[
          styles.content,
          footer && styles.footer,
          { paddingBottom: bottomInset + spacing.lg },
        ]}
      >
        {footer}
      </Column>
    </View>
  );

  return (
    <View role="dialog" aria-label={title} onAccessibilityEscape={onClose} style={styles.dialog}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column gap="md" style={styles.content}>
          <Row>
            <Text variant={isNarrow ? 'section' : 'title'} role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
        {isPinned ? <View style={{ height: footerHeight }} /> : measuredFooter}
      </BottomSheetScrollView>
      {isPinned && measuredFooter}
    </View>
  );
}

function OpenSheet({
  onClose,
  onOpened,
  isFullHeight = false,
  isContentDraggable = true,
  ...contentProps
}) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  // The library reads `topInset` once, when the sheet mounts.
  const [topInset] = useState(insets.top);
  const sheetRef = useRef(null);
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.present();
    return Keyboard.dismiss;
  }, []);

  // Unmounting plays the exit animation and then reports a dismissal that the owner has caused.
  const handleDismiss = () => sheetRef.current && onClose();

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      onChange={(index) => index === 0 && onOpened && requestAnimationFrame(onOpened)}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={windowHeight - topInset - spacing.sm}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <SheetContent bottomInset={insets.bottom} onClose={onClose} {...contentProps} />
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet over the whole app, as tall as its content. `onClose` must set `isOpen` to false.
 * Children mount on each opening, in a portal: contexts from the screen (FormProvider, the route)
 * do not reach them, and the state of a text input belongs in a child. Focus an input in
 * `onOpened`: `autoFocus` would raise the keyboard while the sheet is still moving. `footer` stays
 * visible when the content scrolls, so it holds the main action and that action's error.
 *
 * @param {{
 *   isOpen: boolean,
 *   onClose: () => void,
 *   onOpened?: () => void,
 *   title: string,
 *   footer?: import('react').ReactNode,
 *   isFullHeight?: boolean,
 *   isContentDraggable?: boolean,
 *   children: import('react').ReactNode,
 * }} props
 */
export function ModalSheet({ isOpen, ...sheetProps }) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  dialog: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
  title: { flex: 1, paddingLeft: spacing.xs },
  footer: { paddingTop: spacing.lg },
  pinnedFooter: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
  },
});
