/** There is no default, so a build without an address cannot talk to the wrong server. */
export function parseApiUrl(value = '') {
  const apiUrl = value.trim().replace(/\/+$/, '');
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http:// or https:// URL, but is "${value}"`);
  }
  return apiUrl;
}
