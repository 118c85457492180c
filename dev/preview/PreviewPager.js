import { Children, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/** @param {import('../../src/platform/contract').PagerProps} props */
export function PreviewPager({ pageIndex, onPageChange, style, children }) {
  const scrollRef = useRef(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: pageIndex * width, animated: false });
  }, [pageIndex, width]);

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const position = contentOffset.x / width;
    const isAtRest = Number.isInteger(position) && layoutMeasurement.width === width;
    if (isAtRest && position !== pageIndex) onPageChange(position);
  }

  return (
    <View style={style} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={handleScroll}
        style={StyleSheet.absoluteFill}
      >
        {Children.map(children, (page) => (
          <View style={{ width, height: '100%' }}>{page}</View>
        ))}
      </ScrollView>
    </View>
  );
}
