import { listDateShortcuts } from './dateShortcuts';

test.each([
  ['Wednesday', '2027-07-14', '2027-07-17'],
  ['Saturday', '2027-07-17', '2027-07-17'],
  ['Sunday', '2027-07-18', '2027-07-18'],
])('on a %s, this weekend has no day in the past', (_weekday, today, from) => {
  expect(listDateShortcuts(today)[0]).toEqual({ label: 'This weekend', from, to: '2027-07-18' });
});

test('next week runs from Monday to Sunday across the end of a year', () => {
  expect(listDateShortcuts('2027-12-26')).toContainEqual({
    label: 'Next week',
    from: '2027-12-27',
    to: '2028-01-02',
  });
});
