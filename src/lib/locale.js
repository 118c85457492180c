import { getCalendars, getLocales } from 'expo-localization';

// Constructing an Intl formatter is slow on Hermes, and list rows format several values each.
const formatters = new Map();

function getFormatter(Formatter, options) {
  const { languageTag } = getLocales()[0];
  const key = JSON.stringify([Formatter.name, languageTag, options]);
  if (!formatters.has(key)) formatters.set(key, new Formatter(languageTag, options));
  return formatters.get(key);
}

/** @type {(options: Intl.DateTimeFormatOptions) => Intl.DateTimeFormat} */
export const getDateFormatter = (options) => getFormatter(Intl.DateTimeFormat, options);

/** @type {(options?: Intl.NumberFormatOptions) => Intl.NumberFormat} */
export const getNumberFormatter = (options) => getFormatter(Intl.NumberFormat, options);

/** Intl options for a time of day that honour the phone's 12/24-hour setting. */
export function getClockOptions() {
  // The setting is null where the system does not report it.
  const uses24hourClock =
    getCalendars()[0].uses24hourClock ??
    !getDateFormatter({ hour: 'numeric' }).resolvedOptions().hour12;
  return uses24hourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** The phone's IANA time zone. */
export function getDeviceTimeZone() {
  return getCalendars()[0].timeZone;
}
