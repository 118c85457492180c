import { onlineManager } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { QueryView } from './QueryView';

jest.mock('../Icon', () => ({ Icon: () => null }));

const SERVER_ERROR = { isError: true, error: { status: 500, message: 'Please try again.' } };

function renderQuery(query) {
  render(
    <QueryView query={query} subject="your trips">
      {(title) => <Text>{title}</Text>}
    </QueryView>,
  );
}

beforeEach(() => onlineManager.setOnline(true));

test('a pending query shows a skeleton', () => {
  renderQuery({});
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry refetches a failed query', () => {
  const refetch = jest.fn();
  renderQuery({ ...SERVER_ERROR, refetch });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a failed refresh keeps the content', () => {
  renderQuery({ ...SERVER_ERROR, data: 'Dawn Ridge Hike' });
  expect(screen.getByText('Dawn Ridge Hike')).toBeOnTheScreen();
});

test('a 404 replaces cached content', () => {
  renderQuery({ isError: true, error: { status: 404 }, data: 'Dawn Ridge Hike' });
  expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
});

test('offline without cached data says so instead of loading', () => {
  onlineManager.setOnline(false);
  renderQuery({});
  expect(
    screen.getByText("We'll load your trips as soon as you're back online."),
  ).toBeOnTheScreen();
});
