import { Linking, Platform } from 'react-native';

/**
 * Opens a route to `destination` in the phone's maps app. Both URLs fall back to the browser when
 * that app is not installed.
 *
 * @param {import('./geo').Point} destination
 */
export function openDirections({ lat, lng }) {
  return Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  );
}
