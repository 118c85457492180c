import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../../theme';

/**
 * Distances from the bottom of the screen: `offset` to the floating tab bar's lower edge, and
 * `clearance` to the lowest point that content may reach.
 */
export function useTabBarInsets() {
  const offset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return { offset, clearance: offset + sizes.tabBar + spacing.md };
}
