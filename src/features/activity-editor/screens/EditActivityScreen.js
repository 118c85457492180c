import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useAuthStore } from '../../../api/authStore';
import { hasQueryContent, navigateBack, Notice } from '../../../components/ui';
import { useActivityQuery } from '../../activities/api';
import { useDemandCellQuery } from '../../demand/api';
import { CoverageNotice } from '../../demand/components/CoverageNotice';
import { DemandBanner } from '../../demand/components/DemandBanner';
import { toActivityRequest, toActivityValues } from '../activitySchema';
import { useUpdateActivityMutation } from '../api';
import { ActivityForm } from '../components/ActivityForm';
import { FormLoadingScreen } from '../components/FormLoadingScreen';
import { useActivityForm } from '../useActivityForm';

const TITLE = 'Edit activity';

function MeetingPointChangeNotice({ control }) {
  const { point, placeName, meetingInstructions } = useFormState({ control }).dirtyFields;
  if (!point && !placeName && !meetingInstructions) return null;
  return <Notice icon="bell" message="Anyone who has booked is told of the new meeting point." />;
}

function DraftCoverageNotice({ control, cell }) {
  const [type, point] = useWatch({ control, name: ['type', 'point'] });
  return cell ? <CoverageNotice cell={cell} type={type} {...point} /> : null;
}

function EditActivityForm({ activity }) {
  const isDraft = activity.status === 'draft';
  const { data: cell } = useDemandCellQuery(isDraft ? activity.demandKey : null);
  const [originalRequest] = useState(() => ({
    ...toActivityRequest(toActivityValues(activity)),
    photoUrls: activity.photoUrls,
  }));
  const editor = useActivityForm({
    currency: activity.currency,
    defaultValues: toActivityValues(activity),
    initialPhotos: activity.photos,
    originalRequest,
    mutation: useUpdateActivityMutation(activity.id),
    onSaved: navigateBack,
  });
  const { control } = editor.form;
  return (
    <ActivityForm
      editor={editor}
      title={TITLE}
      isDraft={isDraft}
      banner={cell && <DemandBanner cell={cell} />}
      footerNotice={
        isDraft ? (
          <DraftCoverageNotice control={control} cell={cell} />
        ) : (
          <MeetingPointChangeNotice control={control} />
        )
      }
    />
  );
}

export function EditActivityScreen() {
  const { id } = useLocalSearchParams();
  const query = useActivityQuery(id);
  const companyId = useAuthStore((state) => state.companyId);

  if (!hasQueryContent(query)) {
    return <FormLoadingScreen title={TITLE} subject="this activity" query={query} />;
  }
  if (query.data.companyId !== companyId) return <Redirect href={`/activities/${id}`} />;
  return <EditActivityForm activity={query.data} />;
}
