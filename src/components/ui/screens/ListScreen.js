import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { Column } from '../Flex';
import { PagingFooter } from '../states/PagingFooter';
import { hasQueryContent, QueryView } from '../states/QueryView';
import { StackHeader, TabHeader } from './Headers';
import { ScreenFrame, useContentPadding } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

const getItemKey = (item) => item.key ?? item.id;

// Keeping the position would hide an item that a refresh has added to the top.
const MAINTAIN_POSITION = { disabled: true };

/** The gap between two cards of a list. */
export function CardSeparator() {
  return <View style={styles.separator} />;
}

/**
 * A tab (`isTab`) or stack screen whose body is a FlashList over a query, with pull to refresh,
 * paging and the states of QueryView. `items` defaults to `query.data.items`; each needs a `key` or
 * an `id`. `isGrouped` removes the gap between items, for rows in RowGroupItem. Other props go to
 * FlashList.
 *
 * @param {import('./ScrollScreens').ScreenProps & import('./ScrollScreens').TabProps & {
 *   isTab?: boolean,
 *   footer?: import('react').ReactNode,
 *   subject: string,
 *   items?: object[],
 *   renderItem: import('@shopify/flash-list').ListRenderItem<object>,
 *   isGrouped?: boolean,
 *   listHeader?: import('react').ReactNode,
 *   empty: import('react').ReactNode,
 *   skeleton?: import('react').ReactNode,
 * }} props `children` render outside the list, for sheets.
 */
export function ListScreen({
  isTab = false,
  eyebrow,
  title,
  subtitle,
  actions,
  header,
  footer,
  floatingAction,
  query,
  onRefresh = query.refetch,
  subject,
  items = query.data?.items,
  isGrouped = false,
  listHeader,
  empty,
  skeleton,
  children,
  ...listProps
}) {
  const padding = useContentPadding({ isTab, footer, floatingAction });
  const refreshControl = useRefreshControl(onRefresh);
  const tabHeader = header ?? (
    <TabHeader eyebrow={eyebrow} title={title} subtitle={subtitle} actions={actions} />
  );

  return (
    <ScreenFrame
      header={!isTab && <StackHeader title={title} actions={actions} />}
      query={query}
      footer={footer}
      floatingAction={floatingAction}
    >
      <FlashList
        data={hasQueryContent(query) ? items : []}
        keyExtractor={getItemKey}
        onEndReached={query.loadMore}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        contentContainerStyle={padding}
        ItemSeparatorComponent={isGrouped ? undefined : CardSeparator}
        ListHeaderComponent={
          <Column gap="md" style={(isTab || listHeader) && styles.listHeader}>
            {isTab && tabHeader}
            {listHeader}
          </Column>
        }
        ListEmptyComponent={
          <QueryView isPage={!isTab} query={query} subject={subject} skeleton={skeleton}>
            {() => empty}
          </QueryView>
        }
        ListFooterComponent={<PagingFooter query={query} />}
        ListFooterComponentStyle={styles.listFooter}
        {...listProps}
      />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  listHeader: { paddingBottom: spacing.md },
  listFooter: { paddingTop: spacing.md },
});
