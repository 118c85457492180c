import { Children } from 'react';
import { View } from 'react-native';

/** Renders the current page only. `fireEvent(pager, 'pageChange', index)` simulates a swipe. */
export function FakePager({ pageIndex, onPageChange, children }) {
  return (
    <View testID="pager" onPageChange={onPageChange}>
      {Children.toArray(children)[pageIndex]}
    </View>
  );
}
