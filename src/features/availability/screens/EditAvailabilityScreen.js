import { useLocalSearchParams } from 'expo-router';

import {
  hasQueryContent,
  navigateBack,
  QueryView,
  RowsSkeleton,
  showToast,
  Skeleton,
  StackScreen,
} from '../../../components/ui';
import { useAvailabilityQuery } from '../api';
import { toAvailabilityValues } from '../availabilitySchema';
import { AvailabilityForm } from '../components/AvailabilityForm';
import { AVAILABILITY_GONE } from '../goneState';

const TITLE = 'Edit availability';

const SKELETON = (
  <>
    <Skeleton height={320} />
    <RowsSkeleton count={2} />
  </>
);

function closeForm() {
  showToast('Availability saved');
  navigateBack();
}

export function EditAvailabilityScreen() {
  const { id } = useLocalSearchParams();
  const query = useAvailabilityQuery(id);

  if (!hasQueryContent(query)) {
    return (
      <StackScreen title={TITLE} query={query}>
        <QueryView
          query={query}
          subject="this availability"
          skeleton={SKELETON}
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
      onSaved={closeForm}
    />
  );
}
