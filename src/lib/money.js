import { getNumberFormatter } from './locale';

// Amounts are decimal strings such as "8.50", as the API sends them.

/** The number of decimals that `currency` allows: 2 for EUR, 0 for JPY. */
export function getCurrencyDecimals(currency) {
  return getNumberFormatter({ style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits;
}

/** "€45", "€8.50", or "Free" for zero. `isNarrow` prefers "kr 790" to "NOK 790", for map pins. */
export function formatPrice(amount, currency, { isNarrow = false } = {}) {
  // The conversion is for display only, and exact up to 15 significant digits.
  const value = Number(amount);
  if (value === 0) return 'Free';
  const decimals = Number.isInteger(value) ? 0 : getCurrencyDecimals(currency);
  return getNumberFormatter({
    style: 'currency',
    currency,
    currencyDisplay: isNarrow ? 'narrowSymbol' : 'symbol',
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(value);
}

/** The symbol that the phone's locale uses for `currency`: "€", "kr", "NOK". */
export function getCurrencySymbol(currency) {
  // Hermes has no NumberFormat.formatToParts on iOS.
  return formatPrice('1', currency).replace(/[\p{Nd}\s]/gu, '');
}

/** `amount` times the integer `quantity`, without floating-point error. */
export function multiplyPrice(amount, quantity) {
  const [whole, fraction = ''] = amount.split('.');
  const digits = String(BigInt(whole + fraction) * BigInt(quantity));
  if (!fraction) return digits;
  const padded = digits.padStart(fraction.length + 1, '0');
  return `${padded.slice(0, -fraction.length)}.${padded.slice(-fraction.length)}`;
}

/**
 * Converts typed text ("8,50", "8.50", "1 200") to a decimal string. Returns null when `input` is
 * not a non-negative number or has more decimals than `currency` allows, so that "1,200" in EUR is
 * refused instead of being read as 1.20.
 */
export function parsePrice(input, currency) {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(input.replace(/\s/g, ''));
  if (!match) return null;
  const [, whole, fraction = ''] = match;
  if (whole + fraction === '' || fraction.length > getCurrencyDecimals(currency)) return null;
  const normalizedWhole = String(BigInt(whole || '0'));
  return fraction ? `${normalizedWhole}.${fraction}` : normalizedWhole;
}

/** "€90" for two places at €45, or "Free". */
export function formatTotal({ pricePerPerson, participants, currency }) {
  return formatPrice(multiplyPrice(pricePerPerson, participants), currency);
}
