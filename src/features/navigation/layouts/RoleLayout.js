import { Stack } from 'expo-router';

import { STACK_OPTIONS } from './stackOptions';

/** Makes a role's routes one screen of the parent stack, which guards them together. */
export function RoleLayout() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
