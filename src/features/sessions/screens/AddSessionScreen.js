import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';

import { useAuthStore } from '../../../api/authStore';
import { setServerErrors } from '../../../api/formErrors';
import { useAllPages } from '../../../api/useAllPages';
import {
  EmptyCard,
  FormScreen,
  navigateBack,
  QueryView,
  SelectField,
  showToast,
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
import { SessionFields } from '../components/SessionFields';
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

function AddSessionForm({ activities, cell, params }) {
  const mutation = useCreateSessionMutation();
  const form = useForm({
    resolver: zodResolver(newSessionSchema),
    defaultValues: {
      activityId: params.activityId ?? (activities.length === 1 ? activities[0].id : ''),
      ...getSessionDefaults({ date: params.date ?? (cell && suggestResponseDate(cell)) }),
    },
  });
  const [activityId, date] = useWatch({ control: form.control, name: ['activityId', 'date'] });
  const activity = activities.find(({ id }) => id === activityId);

  const submit = form.handleSubmit((values) =>
    mutation.mutate(
      { ...toSessionRequest(values), activityId, demandKey: params.demandKey },
      {
        onSuccess: (session) => {
          showToast(`Session added for ${formatLocalDateTime(session.localStart)}`);
          navigateBack();
        },
        onError: (error) => setServerErrors(form, toSessionFormError(error)),
      },
    ),
  );

  return (
    <FormScreen
      title={TITLE}
      form={form}
      isSaved={mutation.isSuccess}
      footer={<SubmitButton label="Save session" loading={mutation.isPending} onPress={submit} />}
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
      {cell && (
        <CoverageNotice
          cell={cell}
          date={date}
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
      <QueryView query={isCellPending ? cellQuery : query} subject="your activities">
        {() => <NoActivitiesCard />}
      </QueryView>
    </StackScreen>
  );
}
