import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { setServerErrors } from '../../../api/formErrors';
import { pickChangedFields } from '../../../api/pickChangedFields';
import {
  FormScreen,
  FormSkeleton,
  hasQueryContent,
  leaveForm,
  Notice,
  QueryView,
  StackScreen,
  SubmitButton,
} from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { useSessionQuery, useUpdateSessionMutation } from '../api';
import { SessionFields } from '../components/SessionFields';
import { SessionSummary } from '../components/SessionSummary';
import {
  sessionFieldsSchema,
  toSessionFormError,
  toSessionRequest,
  toSessionValues,
} from '../sessionSchema';

const TITLE = 'Edit session';

function EditSessionForm({ session }) {
  const mutation = useUpdateSessionMutation(session.id);
  const form = useForm({
    resolver: zodResolver(sessionFieldsSchema),
    defaultValues: toSessionValues(session),
  });
  const { date, time, durationMin } = form.formState.dirtyFields;
  const willNotifyParticipants = session.roster.length > 0 && (date || time || durationMin);

  const originalRequest = toSessionRequest(form.formState.defaultValues);
  const submit = form.handleSubmit((values) =>
    mutation.mutate(pickChangedFields(toSessionRequest(values), originalRequest), {
      onSuccess: () => leaveForm('Session saved'),
      onError: (error) => setServerErrors(form, toSessionFormError(error)),
    }),
  );

  return (
    <FormScreen
      title={TITLE}
      form={form}
      isSaved={mutation.isSuccess}
      footer={<SubmitButton label="Save changes" loading={mutation.isPending} onPress={submit} />}
    >
      <SessionSummary session={session} />
      {session.seriesId && (
        <Notice
          icon="repeat"
          message="Changes apply to this date only, not to the rest of its series."
        />
      )}
      <SessionFields
        control={form.control}
        timeZone={session.timeZone}
        capacityHint={
          session.booked > 0 ? `${formatCount(session.booked, 'place')} booked so far.` : undefined
        }
      />
      {willNotifyParticipants && (
        <Notice
          tone="warning"
          icon="bell"
          title={`This affects ${formatCount(session.roster.length, 'booking')}`}
          message="We'll send your guests the old and the new time."
        />
      )}
    </FormScreen>
  );
}

export function EditSessionScreen() {
  const { id } = useLocalSearchParams();
  const query = useSessionQuery(id);
  if (hasQueryContent(query)) return <EditSessionForm session={query.data} />;
  return (
    <StackScreen title={TITLE}>
      <QueryView isPage query={query} subject="this session" skeleton={<FormSkeleton />} />
    </StackScreen>
  );
}
