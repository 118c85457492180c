import { buildAvailabilityHref } from './availabilityHref';
import { parseAvailabilityParams } from './availabilitySchema';

const TODAY = '2027-07-14';

test('a prefill survives the trip through route params', () => {
  const center = { lat: 0, lng: -78.5, placeName: 'Quito' };
  const fields = { startDate: '2027-07-19', endDate: '2027-07-25', radiusKm: 50 };
  const { params } = buildAvailabilityHref({ ...fields, ...center, types: ['hiking', 'skiing'] });
  const stringParams = Object.fromEntries(new URLSearchParams(params));

  expect(parseAvailabilityParams(stringParams, TODAY)).toEqual({
    ...fields,
    center,
    types: ['hiking', 'skiing'],
    note: '',
  });
});

test('invalid params give an empty form', () => {
  const params = { types: 'sailing', startDate: 'soon', lat: '91', lng: 'x', radiusKm: '7' };

  expect(parseAvailabilityParams(params, TODAY)).toEqual(parseAvailabilityParams({}, TODAY));
});

test('a prefilled range is cut to the days from today to 180 days ahead', () => {
  const params = { startDate: '2027-07-01', endDate: '2028-07-01' };

  expect(parseAvailabilityParams(params, TODAY)).toMatchObject({
    startDate: TODAY,
    endDate: '2028-01-10',
  });
});

test('a prefilled date that has passed is dropped', () => {
  expect(parseAvailabilityParams({ startDate: '2027-07-13' }, TODAY).startDate).toBe('');
});
