export { StartupLayout as default } from '../src/features/navigation/layouts/StartupLayout';
export { CrashScreen as ErrorBoundary } from '../src/features/navigation/screens/CrashScreen';
