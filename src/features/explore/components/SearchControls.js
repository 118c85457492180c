import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/useIsOnline';
import {
  Column,
  Icon,
  IconButton,
  OfflineBanner,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { formatDateRange } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { ActivityTypeFilter } from '../../activities/components/ActivityTypeChips';
import { DEFAULT_FILTERS, updateSearch } from '../searchStore';

/**
 * The search bar with the type chips under it. Offline, only the last search has results, so the
 * bar is disabled and the offline banner replaces the chips.
 *
 * @param {{
 *   search: import('../searchStore').Search,
 *   updatedAt: number,
 *   onSearchTown: () => void,
 *   onOpenFilters: () => void,
 * }} props
 */
export function SearchControls({ search, updatedAt, onSearchTown, onOpenFilters }) {
  const isOnline = useIsOnline();
  const { center, radiusKm, type, dateRange } = search;
  const title = center?.name ?? 'Where to?';
  const dates = dateRange ? formatDateRange(dateRange.from, dateRange.to) : 'Any date';
  const summary = joinDetails(dates, `within ${radiusKm} km`);
  const hasFilters = dateRange !== null || radiusKm !== DEFAULT_FILTERS.radiusKm;

  return (
    <View style={styles.controls}>
      <Row style={styles.bar}>
        <Touchable
          aria-label={`Change place, ${title}`}
          accessibilityHint={summary}
          disabled={!isOnline}
          onPress={onSearchTown}
          style={styles.place}
        >
          <Icon name="search" />
          <Column fill>
            <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {summary}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="sliders"
          label="Filters"
          tone={hasFilters ? 'accent' : 'muted'}
          disabled={!isOnline}
          onPress={onOpenFilters}
        />
      </Row>
      {isOnline && (
        <ActivityTypeFilter value={type} onChange={(value) => updateSearch({ type: value })} />
      )}
      <OfflineBanner updatedAt={updatedAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, padding: spacing.gutter, paddingVertical: spacing.sm },
  bar: {
    ...shadows.floating,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
  },
});
