export { IndexRedirect as default } from '../src/features/navigation/screens/IndexRedirect';
