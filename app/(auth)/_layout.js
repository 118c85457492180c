export { GuestLayout as default } from '../../src/features/navigation/layouts/GuestLayout';
