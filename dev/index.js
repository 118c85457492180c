import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { createApp } from '../src/createApp';
import { emulateFontScale } from './preview/fontScale';
import { previewPlatform } from './preview/platform';

// The bottom sheet's inputs call this method, which react-native-web has under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const { fontScale } = globalThis.previewSettings ?? {};
if (fontScale) emulateFontScale(fontScale);

registerRootComponent(createApp(previewPlatform));
