import { createContext, useContext } from 'react';

const PlatformContext = createContext(null);

/** @param {{ platform: import('./contract').Platform, children: import('react').ReactNode }} props */
export function PlatformProvider({ platform, children }) {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

/** @returns {import('./contract').Platform} */
export function usePlatform() {
  return useContext(PlatformContext);
}
