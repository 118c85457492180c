import { registerRootComponent } from 'expo';

import { createApp } from './src/createApp';
import { checkNotificationsInBackground } from './src/features/notifications/backgroundCheck';
import { createNativePlatform, defineBackgroundTask } from './src/platform/native';

const platform = createNativePlatform({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
});

defineBackgroundTask(() => checkNotificationsInBackground(platform));
registerRootComponent(createApp(platform));
