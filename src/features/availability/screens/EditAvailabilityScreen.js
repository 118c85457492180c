import { useLocalSearchParams } from 'expo-router';

import {
  FormSkeleton,
  hasQueryContent,
  leaveForm,
  QueryView,
  StackScreen,
} from '../../../components/ui';
import { useAvailabilityQuery } from '../api';
import { toAvailabilityValues } from '../availabilitySchema';
import { AvailabilityForm } from '../components/AvailabilityForm';
import { AVAILABILITY_GONE } from '../goneState';

const TITLE = 'Edit availability';

export function EditAvailabilityScreen() {
  const { id } = useLocalSearchParams();
  const query = useAvailabilityQuery(id);

  if (!hasQueryContent(query)) {
    return (
      <StackScreen title={TITLE} query={query}>
        <QueryView
          isPage
          query={query}
          subject="this availability"
          skeleton={<FormSkeleton firstHeight={320} />}
          gone={AVAILABILITY_GONE}
        />
      </StackScreen>
    );
  }
  return (
    <AvailabilityForm
      title={TITLE}
      availabilityId={id}
      defaultValues={toAvailabilityValues(query.data)}
      onSaved={() => leaveForm('Availability saved')}
    />
  );
}
