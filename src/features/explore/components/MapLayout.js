import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../../api/useIsOnline';
import { Button, useTabBarInsets } from '../../../components/ui';
import { getDistanceKm } from '../../../lib/geo';
import { shadows } from '../../../theme';
import { LocateButton } from './LocateButton';
import { MissingPinsNotice } from './MissingPinsNotice';
import { ResultHeading } from './ResultHeading';
import { ResultList } from './ResultList';
import { ResultMap } from './ResultMap';
import { ResultSheet, SHEET_INDEX } from './ResultSheet';

const CONTROLS_HEIGHT = 122;
const ATTRIBUTION_HEIGHT = 28;
const SHEET_HEADING_HEIGHT = 56;
const MESSAGE_CARD_HEIGHT = 230;
const HALF_SHEET_RATIO = 0.48;

// A pan shorter than this share of the radius would find nearly the same activities.
const MIN_PAN_RATIO = 0.2;

/** The sheet's height at each SHEET_INDEX, and where the search controls end. */
function useSheetGeometry() {
  const { height: windowHeight } = useWindowDimensions();
  const { clearance } = useTabBarInsets();
  const controlsBottom = useSafeAreaInsets().top + CONTROLS_HEIGHT;
  const heights = useMemo(
    () => [
      clearance + SHEET_HEADING_HEIGHT,
      Math.round(windowHeight * HALF_SHEET_RATIO),
      windowHeight - controlsBottom - ATTRIBUTION_HEIGHT,
    ],
    [clearance, windowHeight, controlsBottom],
  );
  return { heights, controlsBottom, halfPosition: windowHeight - heights[SHEET_INDEX.half] };
}

/** Half height, unless the sheet holds a prompt or an empty state whose buttons would not fit. */
function getRestingIndex(search, { listQuery }, heights) {
  const showsMessage = !search.center || listQuery.data?.items.length === 0;
  const listHeight = heights[SHEET_INDEX.half] - heights[SHEET_INDEX.collapsed];
  return showsMessage && listHeight < MESSAGE_CARD_HEIGHT ? SHEET_INDEX.expanded : SHEET_INDEX.half;
}

/** The point that the user has panned to, until the search or the camera's framing changes. */
function usePannedCenter(search, cameraRevision) {
  const [pan, setPan] = useState(null);

  function handleCameraIdle({ center, isUserMove }) {
    const isFarEnough =
      !search.center || getDistanceKm(search.center, center) > search.radiusKm * MIN_PAN_RATIO;
    setPan(
      isUserMove && isFarEnough ? { center, searchCenter: search.center, cameraRevision } : null,
    );
  }

  const isCurrent = pan?.searchCenter === search.center && pan.cameraRevision === cameraRevision;
  return { pannedCenter: isCurrent ? pan.center : null, handleCameraIdle };
}

/** Explore with a map: the controls float above it and the results lie in a sheet. */
export function MapLayout({
  search,
  queries,
  controls,
  prompt,
  deviceLocation,
  cameraRevision,
  onLocate,
  onSearchArea,
}) {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const { heights, controlsBottom, halfPosition } = useSheetGeometry();
  const { pannedCenter, handleCameraIdle } = usePannedCenter(search, cameraRevision);
  const restingIndex = getRestingIndex(search, queries, heights);
  const [sheetIndex, setSheetIndex] = useState(restingIndex);
  const [topIndex, setTopIndex] = useState(0);
  const sheetPosition = useSharedValue(halfPosition);
  const coveredHeight = heights[Math.min(sheetIndex, SHEET_INDEX.half)];

  return (
    <View style={styles.screen}>
      <ResultMap
        search={search}
        activities={(queries.pinsQuery.data ?? queries.listQuery.data)?.items}
        highlightedPinId={queries.listQuery.data?.items[topIndex]?.id}
        userLocation={deviceLocation.coordinates}
        cameraRevision={cameraRevision}
        padding={{ top: controlsBottom, bottom: coveredHeight }}
        attributionOffset={heights[sheetIndex]}
        onCameraIdle={handleCameraIdle}
      />
      <View style={[styles.overlay, { paddingTop: insets.top }]}>
        {controls}
        {pannedCenter && isOnline && (
          <Button
            variant="dark"
            size="small"
            icon="refresh-cw"
            label="Search this area"
            onPress={() => onSearchArea(pannedCenter)}
            style={styles.searchArea}
          />
        )}
      </View>
      {isOnline && (
        <LocateButton
          sheetPosition={sheetPosition}
          minSheetPosition={halfPosition}
          isLocating={deviceLocation.status === 'locating'}
          onPress={onLocate}
        />
      )}
      <ResultSheet
        heights={heights}
        restingIndex={restingIndex}
        index={sheetIndex}
        onIndexChange={setSheetIndex}
        position={sheetPosition}
        heading={<ResultHeading search={search} queries={queries} />}
      >
        <ResultList
          search={search}
          queries={queries}
          prompt={prompt}
          header={<MissingPinsNotice {...queries} />}
          hiddenHeight={heights[SHEET_INDEX.expanded] - heights[sheetIndex]}
          onTopIndexChange={setTopIndex}
        />
      </ResultSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { pointerEvents: 'box-none' },
  searchArea: { ...shadows.floating, alignSelf: 'center' },
});
