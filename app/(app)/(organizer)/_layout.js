export { RoleLayout as default } from '../../../src/features/navigation/layouts/RoleLayout';
