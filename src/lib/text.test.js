import { countCodePoints, formatCount, formatRating, getInitials, joinDetails } from './text';

test('an emoji counts as one code point', () => {
  expect(countCodePoints('Hi 🥾')).toBe(4);
});

test.each([
  ['Ridge Trails Co', 'RT'],
  ['  åse  ', 'Å'],
  ['🥾 club', '🥾C'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('only a count of one takes the singular', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'place'))).toEqual([
    '0 places',
    '1 place',
    '2 places',
  ]);
});

test('a rating has one decimal', () => {
  expect(formatRating(5, 2)).toBe('5.0');
});

test('a rating without reviews is "New", not 0.0', () => {
  expect(formatRating(0, 0)).toBe('New');
});

test('details can wrap only after a dot or between words', () => {
  expect(joinDetails('Very hard', null, '2 places')).toBe('Very hard\u00A0· 2\u00A0places');
});
