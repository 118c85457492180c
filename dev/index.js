import { registerRootComponent } from 'expo';

import { createApp } from '../src/createApp';
import { previewPlatform } from './preview/platform';

registerRootComponent(createApp(previewPlatform));
