import { navigateBack } from '../../../components/ui';
import { FallbackPage } from '../components/FallbackPage';

export function UnknownRouteScreen() {
  return (
    <FallbackPage
      icon="compass"
      title="This trail ends here"
      message="The link you followed doesn't lead anywhere in Wildweek."
      action={{ label: 'Back to Wildweek', onPress: navigateBack }}
    />
  );
}
