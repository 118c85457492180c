import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../../theme';
import { Column, Row } from '../Flex';
import { OfflineBanner } from '../states/OfflineBanner';
import { hasQueryContent, QueryView } from '../states/QueryView';
import { RowsSkeleton, Skeleton } from '../states/Skeleton';
import { Text } from '../Text';
import { BackButton } from './Headers';
import { ScreenFooter, useContentPadding } from './ScreenFrame';
import { StackScreen } from './ScrollScreens';
import { useRefreshControl } from './useRefreshControl';

const HERO_HEIGHT_RATIO = 0.38;
const BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

const SKELETON = (
  <>
    <Skeleton height={200} />
    <Skeleton width="40%" />
    <Skeleton width="75%" height={26} />
    <RowsSkeleton />
  </>
);

function TopBar({ title, actions, isSolid, isHeroLight }) {
  const insets = useSafeAreaInsets();
  const isOverPhoto = useIsFocused() && !isSolid && !isHeroLight;
  return (
    <Row
      gap="md"
      style={[styles.bar, { paddingTop: insets.top + spacing.sm }, isSolid && styles.solidBar]}
    >
      {isOverPhoto && (
        <>
          <StatusBar style="light" />
          <LinearGradient colors={[colors.scrim, colors.scrimClear]} style={styles.scrim} />
        </>
      )}
      <BackButton />
      <Column fill style={styles.barTitle}>
        {isSolid && (
          <Text variant="section" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

function HeroContent({
  query,
  onRefresh = query.refetch,
  hero,
  intro,
  footer,
  children,
  ...barProps
}) {
  const insets = useSafeAreaInsets();
  const padding = useContentPadding({ footer });
  const refreshControl = useRefreshControl(onRefresh);
  const { width, height } = useWindowDimensions();
  const heroHeight = Math.round(Math.min(height * HERO_HEIGHT_RATIO, width));
  const [isHeroCovered, setIsHeroCovered] = useState(false);

  function handleScroll({ nativeEvent }) {
    setIsHeroCovered(
      nativeEvent.contentOffset.y > heroHeight - radii.sheet - insets.top - BAR_HEIGHT,
    );
  }

  return (
    <View style={styles.page}>
      <ScrollView onScroll={handleScroll} scrollEventThrottle={32} refreshControl={refreshControl}>
        <View style={{ height: heroHeight }}>{hero}</View>
        <Column gap="md" style={[padding, styles.panel]}>
          {intro}
          <OfflineBanner updatedAt={query.dataUpdatedAt} />
          {children}
        </Column>
      </ScrollView>
      <TopBar isSolid={isHeroCovered} {...barProps} />
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

/**
 * A stack screen that opens with a picture under the status bar. `hero` fills its box, and the
 * content overlaps its lower edge. `title` appears in the top bar once the hero has scrolled away.
 * Until the query has content, it shows the states of QueryView and mounts neither `hero` nor
 * `footer`. `isHeroLight` keeps the status bar dark, for a drawn scene. `intro` stays at the
 * hero's edge, above the offline banner.
 *
 * @param {Parameters<typeof QueryView>[0] & {
 *   title?: string,
 *   hero: import('react').ReactNode,
 *   intro?: import('react').ReactNode,
 *   isHeroLight?: boolean,
 *   actions?: import('react').ReactNode,
 *   footer?: import('react').ReactNode,
 *   onRefresh?: () => Promise<unknown>,
 * }} props
 */
export function HeroScreen({ subject, gone, skeleton = SKELETON, children, ...contentProps }) {
  const { query } = contentProps;
  if (hasQueryContent(query))
    return <HeroContent {...contentProps}>{children(query.data)}</HeroContent>;
  return (
    <StackScreen>
      <QueryView isPage query={query} subject={subject} gone={gone} skeleton={skeleton} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  panel: {
    marginTop: -radii.sheet,
    paddingTop: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  solidBar: { backgroundColor: colors.background, pointerEvents: 'auto' },
  barTitle: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
