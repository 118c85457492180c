import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

const FIX_TIMEOUT_MS = 15_000;
const RECENT_FIX_OPTIONS = { maxAge: 5 * 60_000, requiredAccuracy: 1000 };

async function resolvePermission(canPrompt) {
  const permission = await Location.getForegroundPermissionsAsync();
  const shouldPrompt = canPrompt && !permission.granted && permission.canAskAgain;
  return shouldPrompt ? Location.requestForegroundPermissionsAsync() : permission;
}

async function readPosition() {
  const recentPosition = await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS);
  return (
    recentPosition ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
  );
}

/** Resolves to null on a timeout, which expo-location does not offer, or on a provider error. */
function waitForPosition() {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
    readPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function getCurrentLocation({ canPrompt }) {
  // iOS reports the permission as denied while location services are off, so they come first.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesOff' };

  const { granted, status, canAskAgain } = await resolvePermission(canPrompt);
  if (!granted) return { status: canAskAgain ? status : 'blocked' };

  const position = await waitForPosition();
  if (!position) return { status: 'timeout' };
  const { latitude, longitude } = position.coords;
  return { status: 'found', coordinates: { lat: latitude, lng: longitude } };
}

async function openSettings() {
  // Android keeps the services switch on a page of its own, and iOS has no link to that page.
  const isServicesPage = Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
  await (isServicesPage
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings());
}

/** @type {import('../contract').LocationService} */
export const location = { getCurrentLocation, openSettings };
