export { RoleTabsLayout as default } from '../../../src/features/navigation/layouts/RoleTabsLayout';
