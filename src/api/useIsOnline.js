import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/** Whether the device has a network connection. Screens disable their writes without one. */
export function useIsOnline() {
  return useSyncExternalStore(subscribe, getIsOnline);
}
