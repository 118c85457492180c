import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetBackground, SheetHandle, Touchable } from '../../../components/ui';
import { useBackButton } from '../../../lib/useBackButton';

export const SHEET_INDEX = { collapsed: 0, half: 1, expanded: 2 };

// The sheet takes its handle as a component, which would remount if it were defined per render.
const HandleContext = createContext(null);

function Handle() {
  return useContext(HandleContext);
}

/**
 * The sheet over the map. It is dragged or tapped by its heading only, so that the list scrolls at
 * every height and the map stays in view meanwhile.
 *
 * @param {{
 *   heights: number[],
 *   restingIndex: number,
 *   index: number,
 *   onIndexChange: (index: number) => void,
 *   position: import('react-native-reanimated').SharedValue<number>,
 *   heading: import('react').ReactNode,
 *   children: import('react').ReactNode,
 * }} props `heights` has one entry per SHEET_INDEX. The sheet moves to `restingIndex` whenever
 *   that changes, and `index` is where it is now. `position` receives the sheet's top edge.
 */
export function ResultSheet({
  heights,
  restingIndex,
  index,
  onIndexChange,
  position,
  heading,
  children,
}) {
  const sheetRef = useRef(null);
  const isFocused = useIsFocused();
  const isExpanded = index === SHEET_INDEX.expanded;
  const toggleSheet = () => sheetRef.current.snapToIndex(isExpanded ? SHEET_INDEX.half : index + 1);
  useBackButton(toggleSheet, isExpanded && isFocused);

  // A changing `index` prop makes the library overwrite its current index during render.
  const [initialIndex] = useState(restingIndex);
  useEffect(() => {
    sheetRef.current.snapToIndex(restingIndex);
  }, [restingIndex]);

  const handle = (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={isExpanded ? 'Shows the map' : 'Shows more of the list'}
      onPress={toggleSheet}
    >
      <SheetHandle />
      {heading}
    </Touchable>
  );

  return (
    <HandleContext value={handle}>
      <BottomSheet
        ref={sheetRef}
        index={initialIndex}
        snapPoints={heights}
        onChange={onIndexChange}
        animatedPosition={position}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={Handle}
      >
        <View style={styles.content}>{children}</View>
      </BottomSheet>
    </HandleContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
