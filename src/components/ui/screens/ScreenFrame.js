import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows, sizes, spacing } from '../../../theme';
import { WriteButton } from '../forms/SubmitButton';
import { OfflineBanner } from '../states/OfflineBanner';
import { useTabBarInsets } from './useTabBarInsets';

/** The padding of a screen's scrolling content, clear of whatever covers the bottom edge. */
export function useContentPadding({ isTab, footer, floatingAction }) {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarInsets();
  const stackInset = footer ? 0 : insets.bottom;
  const actionHeight = floatingAction ? sizes.button : 0;
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: isTab ? spacing.md : spacing.xs,
    paddingBottom: (isTab ? clearance : stackInset) + actionHeight + spacing.lg,
  };
}

/** The white bar pinned under a screen's content, clear of the home indicator. */
export function ScreenFooter({ children }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

/** A dark WriteButton that floats above the tab bar. */
function FloatingAction(buttonProps) {
  const { clearance } = useTabBarInsets();
  return (
    <WriteButton
      variant="dark"
      icon="plus"
      style={[styles.floatingAction, { bottom: clearance }]}
      {...buttonProps}
    />
  );
}

/** What every scaffold shares: the page, the top safe area and the offline banner. */
export function ScreenFrame({ header, query, footer, floatingAction, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {header}
      <OfflineBanner updatedAt={query?.dataUpdatedAt} style={styles.banner} />
      {children}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
      {floatingAction && <FloatingAction {...floatingAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  floatingAction: { ...shadows.floating, position: 'absolute', right: spacing.gutter },
});
