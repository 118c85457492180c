export { CompanyScreen as default } from '../../../src/features/companies/screens/CompanyScreen';
