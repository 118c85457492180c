import { listDatePresets } from './datePresets';

const getPresetRange = (today, label) =>
  listDatePresets(today).find((preset) => preset.label === label).range;

test('this weekend is the coming Saturday and Sunday', () => {
  expect(getPresetRange('2027-07-14', 'This weekend')).toEqual({
    from: '2027-07-17',
    to: '2027-07-18',
  });
});

test('on a Sunday, this weekend is that day only', () => {
  expect(getPresetRange('2027-07-18', 'This weekend')).toEqual({
    from: '2027-07-18',
    to: '2027-07-18',
  });
});

test('next week runs from Monday to Sunday', () => {
  expect(getPresetRange('2027-07-18', 'Next week')).toEqual({
    from: '2027-07-19',
    to: '2027-07-25',
  });
});
