import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';

import { Pager } from './Pager';

const setPage = jest.fn();

function buildPager(props) {
  return (
    <Pager pageIndex={0} onPageChange={() => {}} {...props}>
      <Text>First</Text>
      <Text>Second</Text>
    </Pager>
  );
}

function renderPager(props) {
  render(buildPager(props));
  screen.UNSAFE_getByType(PagerView).instance.setPage = setPage.mockClear();
}

function swipeTo(position) {
  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position } });
}

test('a swipe reports the new page', () => {
  const onPageChange = jest.fn();
  renderPager({ onPageChange });

  swipeTo(1);

  expect(onPageChange).toHaveBeenCalledWith(1);
});

test('a new pageIndex scrolls the native pager', () => {
  renderPager();

  screen.rerender(buildPager({ pageIndex: 1 }));

  expect(setPage).toHaveBeenCalledWith(1);
});

test('the pageIndex that follows a swipe does not scroll again', () => {
  renderPager();
  swipeTo(1);

  screen.rerender(buildPager({ pageIndex: 1 }));

  expect(setPage).not.toHaveBeenCalled();
});
