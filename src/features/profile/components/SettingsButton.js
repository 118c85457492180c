import { router } from 'expo-router';

import { IconButton } from '../../../components/ui';

export function SettingsButton() {
  return <IconButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />;
}
