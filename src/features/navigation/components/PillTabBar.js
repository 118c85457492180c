import { selectionAsync } from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, useTabBarInsets } from '../../../components/ui';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';

const MAX_BADGE_COUNT = 9;

// Content fades out behind the bar, so that no cut-off line shows beneath it.
const FADE_COLORS = [colors.backgroundClear, colors.background];
const FADE_LOCATIONS = [0, 0.5];

function TabBadge({ count }) {
  return (
    <View style={styles.badge}>
      <Text variant="small" color="textInverse" allowFontScaling={false} style={styles.badgeText}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

function TabButton({ title, icon, badgeCount, isSelected, onPress }) {
  return (
    <Touchable
      repeatable
      role="tab"
      aria-label={badgeCount ? `${title}, ${badgeCount} unread` : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <View>
        <Icon name={icon} size={22} />
        {badgeCount > 0 && !isSelected && <TabBadge count={badgeCount} />}
      </View>
      {isSelected && (
        <Text variant="control" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.title}>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

/** The floating tab bar. Screens keep clear of it with `useTabBarInsets`. */
export function PillTabBar({ state, descriptors, navigation }) {
  const { offset, clearance } = useTabBarInsets();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
    selectionAsync();
  }

  return (
    <>
      <LinearGradient
        colors={FADE_COLORS}
        locations={FADE_LOCATIONS}
        style={[styles.fade, { height: clearance }]}
      />
      <View role="tablist" style={[styles.bar, { bottom: offset }]}>
        {state.routes.map((route, index) => {
          const { title, icon, tabBarBadge } = descriptors[route.key].options;
          return (
            <TabButton
              key={route.key}
              title={title}
              icon={icon}
              badgeCount={tabBarBadge}
              isSelected={index === state.index}
              onPress={() => selectTab(route)}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    ...shadows.floating,
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    borderRadius: radii.round,
  },
  selectedTab: { flexShrink: 1, paddingHorizontal: spacing.md, backgroundColor: colors.accent },
  title: { flexShrink: 1 },
  badge: {
    position: 'absolute',
    top: -8,
    left: 11,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceInverse,
  },
  badgeText: { fontSize: 10, textAlign: 'center' },
});
