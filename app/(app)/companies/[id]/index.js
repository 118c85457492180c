export { CompanyProfileScreen as default } from '../../../../src/features/companies/screens/CompanyProfileScreen';
