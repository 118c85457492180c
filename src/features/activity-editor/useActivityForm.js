import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { setServerErrors } from '../../api/formErrors';
import { pickChangedFields } from '../../api/pickChangedFields';
import { showToast } from '../../components/ui';
import { toSessionFormError } from '../sessions/sessionSchema';
import { usePhotoUploads } from '../uploads/usePhotoUploads';
import { ACTIVITY_LIMITS, buildActivitySchema, toActivityRequest } from './activitySchema';

const SAVED_MESSAGES = { draft: 'Draft saved', published: 'Activity published' };

/**
 * The state that Post Activity and Edit Activity share. `save(status)` validates the form and
 * passes it to `mutation`; without a `status`, the activity keeps its own. Fields that still
 * equal those of `originalRequest` are not sent.
 *
 * @param {{
 *   currency: string,
 *   defaultValues: object,
 *   initialPhotos?: import('./api').Schemas['Photo'][],
 *   originalRequest?: object,
 *   demandKey?: string,
 *   mutation: import('@tanstack/react-query').UseMutationResult,
 *   onSaved: (activity: import('./api').Schemas['Activity']) => void,
 * }} options
 */
export function useActivityForm({
  currency,
  defaultValues,
  initialPhotos,
  originalRequest = {},
  demandKey,
  mutation,
  onSaved,
}) {
  const form = useForm({ resolver: zodResolver(buildActivitySchema(currency)), defaultValues });
  const uploads = usePhotoUploads({ initialPhotos, maxCount: ACTIVITY_LIMITS.photoUrls.maxItems });

  function sendRequest(values, status) {
    const request = {
      ...toActivityRequest(values),
      photoUrls: uploads.photoUrls,
      demandKey,
      status,
    };
    mutation.mutate(pickChangedFields(request, originalRequest), {
      onSuccess: (activity) => {
        showToast(SAVED_MESSAGES[status] ?? 'Changes saved');
        onSaved(activity);
      },
      onError: (error) => setServerErrors(form, toSessionFormError(error)),
    });
  }

  const save = (status) => form.handleSubmit((values) => sendRequest(values, status))();

  return { form, uploads, currency, mutation, save };
}
