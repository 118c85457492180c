import { formatPrice, getCurrencySymbol, multiplyPrice, parsePrice } from './money';

describe('formatPrice', () => {
  test('omits the decimals of a whole amount', () => {
    expect(formatPrice('45.00', 'EUR')).toBe('€45');
  });

  test('shows every decimal of the currency otherwise', () => {
    expect(formatPrice('8.5', 'EUR')).toBe('€8.50');
  });

  test('has a narrow form without the currency code', () => {
    expect(formatPrice('790', 'NOK', { isNarrow: true })).toMatch(/^kr\s790$/);
  });

  test('shows zero as Free', () => {
    expect(formatPrice('0.00', 'NOK')).toBe('Free');
  });
});

describe('multiplyPrice', () => {
  test('JPY 10000 × 3 is ¥30,000', () => {
    expect(formatPrice(multiplyPrice('10000', 3), 'JPY')).toBe('¥30,000');
  });

  test.each([
    ['0.10', 3, '0.30'],
    ['19.99', 7, '139.93'],
    ['0.005', 1, '0.005'],
  ])('%s × %i is exactly %s', (amount, quantity, expected) => {
    expect(multiplyPrice(amount, quantity)).toBe(expected);
  });
});

describe('parsePrice', () => {
  test.each([
    ['8,50', '8.50'],
    ['8.50', '8.50'],
    [' 1 200 ', '1200'],
    [',5', '0.5'],
    ['007.', '7'],
  ])('reads "%s" as %s', (input, expected) => {
    expect(parsePrice(input, 'EUR')).toBe(expected);
  });

  test.each(['', ',', 'abc', '-5', '1e3', '1,200', '1.2.3'])('refuses "%s"', (input) => {
    expect(parsePrice(input, 'EUR')).toBeNull();
  });

  test('refuses decimals in a currency that has none', () => {
    expect(parsePrice('100.50', 'JPY')).toBeNull();
  });
});

test('getCurrencySymbol gives the symbol without an amount', () => {
  expect(getCurrencySymbol('EUR')).toBe('€');
});
