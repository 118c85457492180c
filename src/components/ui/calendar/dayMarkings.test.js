import { buildDayMarkings, extendDateRange } from './dayMarkings';

describe('extendDateRange', () => {
  test('the second tap ends the range', () => {
    const range = extendDateRange(extendDateRange(null, '2027-07-19'), '2027-07-25');
    expect(range).toEqual({ from: '2027-07-19', to: '2027-07-25' });
  });

  test('a tap before the start moves the start', () => {
    expect(extendDateRange({ from: '2027-07-19', to: null }, '2027-07-10')).toEqual({
      from: '2027-07-10',
      to: null,
    });
  });

  test('a tap after a complete range starts a new one', () => {
    expect(extendDateRange({ from: '2027-07-19', to: '2027-07-21' }, '2027-07-25')).toEqual({
      from: '2027-07-25',
      to: null,
    });
  });
});

describe('buildDayMarkings', () => {
  const month = '2027-07-01';
  const listMarkedDates = (markings, flag) =>
    Object.keys(markings).filter((date) => markings[date].isInBand && markings[date][flag]);

  test('adjacent bands merge, and a band restarts on Monday', () => {
    const bands = [
      { from: '2027-07-15', to: '2027-07-16' },
      { from: '2027-07-17', to: '2027-07-20' },
    ];
    const markings = buildDayMarkings({ month, bands });
    expect(listMarkedDates(markings, 'isBandStart')).toEqual(['2027-07-15', '2027-07-19']);
    expect(listMarkedDates(markings, 'isBandEnd')).toEqual(['2027-07-18', '2027-07-20']);
  });

  test('days before minDate are disabled', () => {
    const markings = buildDayMarkings({ month, minDate: '2027-07-14' });
    expect(markings['2027-07-13'].isDisabled).toBe(true);
    expect(markings['2027-07-14'].isDisabled).toBe(false);
  });
});
