import { ExpoRoot } from 'expo-router';

import { setApiUrl } from './api/client';
import { PlatformProvider } from './platform';
import { routeContext } from './routeContext';

/**
 * Returns the root component. Each entry point passes its own device services.
 *
 * @param {import('./platform/contract').Platform} platform
 */
export function createApp(platform) {
  setApiUrl(platform.apiUrl);

  return function App() {
    return (
      <PlatformProvider platform={platform}>
        <ExpoRoot context={routeContext} />
      </PlatformProvider>
    );
  };
}
