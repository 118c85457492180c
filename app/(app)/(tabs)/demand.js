export { DemandScreen as default } from '../../../src/features/demand/screens/DemandScreen';
