import { removeStoredQueryCaches } from '../../../api/queryCache';
import { FallbackPage } from '../components/FallbackPage';

/** The root error boundary. It drops the stored cache first, in case that caused the crash. */
export function CrashScreen({ retry }) {
  return (
    <FallbackPage
      icon="alert-triangle"
      title="Something went wrong"
      message="Wildweek hit a problem. Everything you have booked or saved is safe."
      action={{ label: 'Try again', onPress: () => removeStoredQueryCaches().finally(retry) }}
    />
  );
}
