import { buildTelUrl } from './phone';

test.each([
  ['+47 912 34 567', 'tel:+4791234567'],
  ['(415) 555-0132', 'tel:4155550132'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['(0)20 7946 0958', 'tel:02079460958'],
  ['\u202A06.12.34.56.78\u202C', 'tel:0612345678'],
])('%j is dialled as %s', (phone, expected) => {
  expect(buildTelUrl(phone)).toBe(expected);
});
