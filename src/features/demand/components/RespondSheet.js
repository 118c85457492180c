import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { setServerErrors } from '../../../api/formErrors';
import {
  Button,
  Card,
  FormError,
  Icon,
  ListItem,
  ModalSheet,
  showToast,
  SubmitButton,
} from '../../../components/ui';
import { formatDuration, formatLocalDateTime } from '../../../lib/dates';
import { formatCount, joinDetails } from '../../../lib/text';
import { useCreateSessionMutation } from '../../sessions/api';
import { SessionFields } from '../../sessions/components/SessionFields';
import {
  getSessionDefaults,
  sessionFieldsSchema,
  toSessionFormError,
  toSessionRequest,
} from '../../sessions/sessionSchema';
import { suggestResponseDate } from '../coverage';
import { ActivityChoice } from './ActivityChoice';
import { CoverageNotice } from './CoverageNotice';
import { DemandBanner } from './DemandBanner';

function SchedulePreview({ values, onEdit }) {
  const { localStart, durationMin, capacity } = toSessionRequest(values);
  return (
    <Card padding="none">
      <ListItem
        icon="clock"
        title={formatLocalDateTime(localStart)}
        subtitle={joinDetails(formatDuration(durationMin), formatCount(capacity, 'place'))}
        trailing={<Icon name="edit-2" size={18} />}
        accessibilityHint="Changes the date, time, duration and capacity"
        onPress={onEdit}
      />
    </Card>
  );
}

/**
 * Answers a cell with a session on one of `activities`, which must not be empty.
 *
 * @param {{
 *   cell: import('../api').Schemas['DemandCell'],
 *   activities: import('../api').Schemas['ActivitySummary'][],
 *   onPostActivity: () => void,
 *   onClose: () => void,
 * }} props
 */
export function RespondSheet({ cell, activities, onPostActivity, onClose }) {
  const [activity, setActivity] = useState(activities[0]);
  const [isEditing, setIsEditing] = useState(false);
  const mutation = useCreateSessionMutation();
  const form = useForm({
    resolver: zodResolver(sessionFieldsSchema),
    defaultValues: getSessionDefaults({ date: suggestResponseDate(cell) }),
  });
  const values = useWatch({ control: form.control });

  function confirmSession() {
    showToast(`Session added to ${activity.title}`);
    onClose();
  }

  function showServerError(error) {
    setIsEditing(true);
    setServerErrors(form, toSessionFormError(error));
  }

  const addSession = form.handleSubmit((schedule) =>
    mutation.mutate(
      { ...toSessionRequest(schedule), activityId: activity.id, demandKey: cell.key },
      { onSuccess: confirmSession, onError: showServerError },
    ),
  );

  const footer = (
    <>
      <FormError control={form.control} />
      <SubmitButton label="Add session" loading={mutation.isPending} onPress={addSession} />
    </>
  );
  return (
    <ModalSheet isOpen title="Respond" footer={footer} onClose={onClose}>
      <DemandBanner cell={cell} />
      <ActivityChoice activities={activities} value={activity} onChange={setActivity} />
      {isEditing ? (
        <SessionFields control={form.control} timeZone={activity.timeZone} />
      ) : (
        <SchedulePreview values={values} onEdit={() => setIsEditing(true)} />
      )}
      <CoverageNotice cell={cell} date={values.date} />
      <Button variant="muted" label="Post a new activity instead" onPress={onPostActivity} />
    </ModalSheet>
  );
}
