export { UnknownRouteScreen as default } from '../src/features/navigation/screens/UnknownRouteScreen';
