export { CompanyEditScreen as default } from '../../../src/features/companies/screens/CompanyEditScreen';
