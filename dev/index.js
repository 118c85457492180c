import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { createApp } from '../src/createApp';
import { previewPlatform } from './preview/platform';

// The bottom sheet's inputs call this method, which react-native-web has under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

registerRootComponent(createApp(previewPlatform));
