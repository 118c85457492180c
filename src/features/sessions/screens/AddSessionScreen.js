import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';

import { useAuthStore } from '../../../api/authStore';
import { setServerErrors } from '../../../api/formErrors';
import { useAllPages } from '../../../api/useAllPages';
import {
  EmptyCard,
  FormScreen,
  FormSkeleton,
  leaveForm,
  QueryView,
  SelectField,
  StackScreen,
  SubmitButton,
} from '../../../components/ui';
import { formatLocalDateTime } from '../../../lib/dates';
import { useCompanyActivitiesQuery } from '../../activity-editor/api';
import { useDemandCellQuery } from '../../demand/api';
import { CoverageNotice } from '../../demand/components/CoverageNotice';
import { DemandBanner } from '../../demand/components/DemandBanner';
import { suggestResponseDate } from '../../demand/coverage';
import { useCreateSessionMutation } from '../api';
import { RepeatFields } from '../components/RepeatFields';
import { SessionFields } from '../components/SessionFields';
import { findRepeatError, getDefaultRepeatRule, listSeriesDates } from '../repeat';
import {
  getSessionDefaults,
  newSessionSchema,
  toSessionFormError,
  toSessionRequest,
} from '../sessionSchema';

const TITLE = 'Add session';
const UNPUBLISHED_HINT = 'Adventurers can book it once the activity is published.';

function toOption({ id, title, status }) {
  return { value: id, label: status === 'published' ? title : `${title} (${status})` };
}

function getDefaultValues(activities, cell, params) {
  const session = getSessionDefaults({ date: params.date ?? (cell && suggestResponseDate(cell)) });
  return {
    ...session,
    activityId: params.activityId ?? (activities.length === 1 ? activities[0].id : ''),
    isRepeating: false,
    repeat: getDefaultRepeatRule(session.date),
  };
}

/** The dates that saving would create. There are none while the repeat rule is invalid. */
function listDatesToSave({ date, isRepeating, repeat }) {
  if (!isRepeating) return [date];
  return findRepeatError(date, repeat) ? [] : listSeriesDates(date, repeat);
}

function describeSaved(firstSession, sessionCount) {
  const start = formatLocalDateTime(firstSession.localStart);
  return sessionCount > 1
    ? `${sessionCount} sessions added from ${start}`
    : `Session added for ${start}`;
}

function AddSessionForm({ activities, cell, params }) {
  const mutation = useCreateSessionMutation();
  const form = useForm({
    resolver: zodResolver(newSessionSchema),
    defaultValues: getDefaultValues(activities, cell, params),
  });
  const draft = useWatch({ control: form.control });
  const activity = activities.find(({ id }) => id === draft.activityId);
  const dates = listDatesToSave(draft);

  const submit = form.handleSubmit(({ activityId, isRepeating, repeat, ...values }) =>
    mutation.mutate(
      {
        ...toSessionRequest(values),
        activityId,
        repeat: isRepeating ? repeat : undefined,
        demandKey: params.demandKey,
      },
      {
        onSuccess: (session) => leaveForm(describeSaved(session, dates.length)),
        onError: (error) => setServerErrors(form, toSessionFormError(error)),
      },
    ),
  );

  return (
    <FormScreen
      title={TITLE}
      form={form}
      isSaved={mutation.isSuccess}
      footer={
        <SubmitButton
          label={dates.length > 1 ? `Save ${dates.length} sessions` : 'Save session'}
          loading={mutation.isPending}
          onPress={submit}
        />
      }
    >
      {cell && <DemandBanner cell={cell} />}
      <SelectField
        control={form.control}
        name="activityId"
        label="Activity"
        options={activities.map(toOption)}
        hint={activity && activity.status !== 'published' ? UNPUBLISHED_HINT : undefined}
      />
      <SessionFields control={form.control} timeZone={activity?.timeZone} />
      <RepeatFields form={form} dates={dates} />
      {cell && (
        <CoverageNotice
          cell={cell}
          date={dates.find((date) => date >= cell.weekStart) ?? dates[0]}
          type={activity?.type}
          lat={activity?.lat}
          lng={activity?.lng}
        />
      )}
    </FormScreen>
  );
}

function NoActivitiesCard() {
  return (
    <EmptyCard
      hasScene
      icon="flag"
      title="Post an activity first"
      message="A session is one date of an activity, with its own capacity."
      actions={[{ label: 'Post activity', onPress: () => router.replace('/listings/new') }]}
    />
  );
}

/** The route takes `activityId`, `date` and `demandKey`, all optional. */
export function AddSessionScreen() {
  const params = useLocalSearchParams();
  const companyId = useAuthStore((state) => state.companyId);
  const query = useAllPages(useCompanyActivitiesQuery(companyId));
  const cellQuery = useDemandCellQuery(params.demandKey);
  const activities = query.data?.items.filter(
    ({ id, status }) => status !== 'archived' || id === params.activityId,
  );

  // The form reads its default date from the cell once, so it waits for the cell's first answer.
  const isCellPending = cellQuery.isLoading && !cellQuery.isFetched;
  if (activities?.length > 0 && !isCellPending) {
    return <AddSessionForm activities={activities} cell={cellQuery.data} params={params} />;
  }
  return (
    <StackScreen title={TITLE}>
      <QueryView
        isPage
        query={isCellPending ? cellQuery : query}
        subject="your activities"
        skeleton={<FormSkeleton />}
      >
        {() => <NoActivitiesCard />}
      </QueryView>
    </StackScreen>
  );
}
