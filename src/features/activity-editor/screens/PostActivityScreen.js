import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { EmptyCard, Notice, StackScreen } from '../../../components/ui';
import { useOwnCompanyQuery } from '../../companies/api';
import { useDemandCellQuery } from '../../demand/api';
import { CoverageNotice } from '../../demand/components/CoverageNotice';
import { DemandBanner } from '../../demand/components/DemandBanner';
import { getActivityDefaults } from '../activitySchema';
import { useCreateActivityMutation } from '../api';
import { ActivityForm } from '../components/ActivityForm';
import { FirstSessionFields } from '../components/FirstSessionFields';
import { FormLoadingScreen } from '../components/FormLoadingScreen';
import { useActivityForm } from '../useActivityForm';

const TITLE = 'Post activity';

const MISSING_CELL_NOTICE = (
  <Notice
    tone="warning"
    title="We can't show this demand"
    message="It may have changed since you saw it. You can still post your activity."
  />
);

const MISSING_SESSION_NOTICE = (
  <Notice
    tone="warning"
    title="This won't cover the demand yet"
    message="It needs a session in their week."
  />
);

function FormCoverageNotice({ control, cell }) {
  const [type, point, hasFirstSession, date] = useWatch({
    control,
    name: ['type', 'point', 'hasFirstSession', 'firstSession.date'],
  });
  if (!hasFirstSession) return MISSING_SESSION_NOTICE;
  return <CoverageNotice cell={cell} type={type} date={date} {...point} />;
}

function PostActivityForm({ currency, demandKey, cell }) {
  const editor = useActivityForm({
    currency,
    demandKey,
    defaultValues: getActivityDefaults(cell),
    mutation: useCreateActivityMutation(),
    onSaved: (activity) => router.replace(`/listings/${activity.id}`),
  });
  const { control } = editor.form;
  return (
    <ActivityForm
      isDraft
      editor={editor}
      title={TITLE}
      banner={demandKey && (cell ? <DemandBanner cell={cell} /> : MISSING_CELL_NOTICE)}
      footerNotice={cell && <FormCoverageNotice control={control} cell={cell} />}
    >
      <FirstSessionFields control={control} />
    </ActivityForm>
  );
}

function SetUpFirstScreen() {
  return (
    <StackScreen title={TITLE}>
      <EmptyCard
        hasScene
        icon="briefcase"
        title="Set up your company first"
        message="Your prices need a currency. It takes a minute."
        actions={[{ label: 'Set up company', onPress: () => router.push('/company-setup') }]}
      />
    </StackScreen>
  );
}

export function PostActivityScreen() {
  const { demandKey } = useLocalSearchParams();
  const companyQuery = useOwnCompanyQuery();
  const cellQuery = useDemandCellQuery(demandKey);
  const company = companyQuery.data;

  if (!company) {
    return <FormLoadingScreen title={TITLE} subject="your company" query={companyQuery} />;
  }
  if (!company.currency) return <SetUpFirstScreen />;
  // Unlike `isPending`, `isFetched` never reverts, so a refetch cannot unmount a filled-in form.
  if (demandKey && !cellQuery.isFetched) {
    return <FormLoadingScreen title={TITLE} subject="this demand" query={cellQuery} />;
  }
  return (
    <PostActivityForm currency={company.currency} demandKey={demandKey} cell={cellQuery.data} />
  );
}
