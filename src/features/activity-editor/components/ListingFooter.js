import { router } from 'expo-router';

import { OfflineHint, Row, showErrorToast, showToast, WriteButton } from '../../../components/ui';
import { useUpdateActivityMutation } from '../api';

/**
 * The next step for an activity: publishing it, adding a session, or both for a draft.
 *
 * @param {{ activity: import('../api').Schemas['Activity'] }} props
 */
export function ListingFooter({ activity: { id, status, demandKey, proposalId } }) {
  const mutation = useUpdateActivityMutation(id);

  function publishActivity() {
    mutation.mutate(
      { status: 'published' },
      { onSuccess: () => showToast('Activity published'), onError: showErrorToast },
    );
  }

  function openSessionForm() {
    const hasUnansweredDemand = demandKey && !proposalId;
    const params = { activityId: id, ...(hasUnansweredDemand && { demandKey }) };
    router.push({ pathname: '/sessions/new', params });
  }

  return (
    <>
      <OfflineHint />
      <Row gap="md">
        {status === 'published' && (
          <WriteButton fill label="Add session" icon="plus" onPress={openSessionForm} />
        )}
        {status === 'draft' && (
          <WriteButton fill label="Add session" variant="muted" onPress={openSessionForm} />
        )}
        {status !== 'published' && (
          <WriteButton
            fill
            label={status === 'draft' ? 'Publish' : 'Publish again'}
            loading={mutation.isPending}
            onPress={publishActivity}
          />
        )}
      </Row>
    </>
  );
}
