export { ProposalsScreen as default } from '../../../src/features/demand/screens/ProposalsScreen';
