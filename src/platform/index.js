export { PlatformProvider, usePlatform } from './PlatformContext';
