import { getNumberFormatter } from './locale';

/** The length of `text` in Unicode code points, as the server counts it. */
export function countCodePoints(text) {
  return [...text].length;
}

/** The first letters of the first two words: "Ridge Trails Co" gives "RT". */
export function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

/** "1 place", "3 places". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${getNumberFormatter().format(count)} ${count === 1 ? singular : plural}`;
}

/** "4.9", or "New" when `count` is 0. */
export function formatRating(average, count) {
  if (!count) return 'New';
  return getNumberFormatter({ minimumFractionDigits: 1, maximumFractionDigits: 1 }).format(average);
}

/**
 * Joins the non-empty parts with a middle dot: "3.2 km · Moderate · 4 h". Non-breaking spaces keep
 * a number with its unit, and a dot from starting a line.
 */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join('\u00A0· ').replace(/(\d) /g, '$1\u00A0');
}
