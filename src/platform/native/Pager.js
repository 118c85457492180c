import { Children, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

/** @param {import('../contract').PagerProps} props */
export function Pager({ pageIndex, onPageChange, style, children }) {
  const pagerRef = useRef(null);
  const [initialPageIndex] = useState(pageIndex);
  const shownPageIndex = useRef(pageIndex);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // After a swipe the page is already settling, and a command would interrupt the gesture.
    if (pageIndex === shownPageIndex.current) return;
    if (isMotionReduced) pagerRef.current.setPageWithoutAnimation(pageIndex);
    else pagerRef.current.setPage(pageIndex);
    shownPageIndex.current = pageIndex;
  }, [pageIndex, isMotionReduced]);

  function handlePageSelected({ nativeEvent: { position } }) {
    shownPageIndex.current = position;
    if (position !== pageIndex) onPageChange(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      onPageSelected={handlePageSelected}
      style={style}
    >
      {Children.map(children, (page) => (
        <View collapsable={false}>{page}</View>
      ))}
    </PagerView>
  );
}
