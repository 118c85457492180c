import { ScrollView } from 'react-native';

import { spacing } from '../../../theme';
import { StackHeader, TabHeader } from './Headers';
import { ScreenFrame, useContentPadding } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

/**
 * @typedef {{
 *   title?: string,
 *   actions?: import('react').ReactNode,
 *   query?: import('@tanstack/react-query').UseQueryResult,
 *   onRefresh?: () => Promise<unknown>,
 *   children?: import('react').ReactNode,
 * }} ScreenProps `query` dates the offline banner, and is what a pull refetches unless `onRefresh`
 *   is given. Children are spaced evenly.
 *
 * @typedef {{
 *   eyebrow?: string,
 *   subtitle?: string,
 *   header?: import('react').ReactNode,
 *   floatingAction?: import('../Button').ButtonProps,
 * }} TabProps `header` replaces the standard heading.
 */

function ScrollBody({ query, onRefresh = query?.refetch, children, ...layout }) {
  const padding = useContentPadding(layout);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[padding, { flexGrow: 1, gap: spacing.md }]}
    >
      {children}
    </ScrollView>
  );
}

/**
 * A scrolling tab.
 *
 * @param {ScreenProps & TabProps} props
 */
export function TabScreen({ header, query, onRefresh, floatingAction, children, ...headerProps }) {
  return (
    <ScreenFrame query={query} floatingAction={floatingAction}>
      <ScrollBody isTab query={query} onRefresh={onRefresh} floatingAction={floatingAction}>
        {header ?? <TabHeader {...headerProps} />}
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}

/**
 * A scrolling screen above the tabs, with a back button and an optional pinned footer.
 *
 * @param {ScreenProps & { footer?: import('react').ReactNode, showBack?: boolean }} props
 */
export function StackScreen({ query, onRefresh, footer, children, ...headerProps }) {
  return (
    <ScreenFrame header={<StackHeader {...headerProps} />} query={query} footer={footer}>
      <ScrollBody query={query} onRefresh={onRefresh} footer={footer}>
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}
