import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import constraints from '../../../api/constraints.json';
import { setServerErrors } from '../../../api/formErrors';
import { buildTextSchema } from '../../../api/textSchema';
import {
  FormScreen,
  leaveForm,
  ListItem,
  RowGroup,
  SubmitButton,
  TextField,
} from '../../../components/ui';
import { formatDayMonth } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { ActivityPhoto } from '../../activities/components/ActivityPhoto';
import { useDeleteReviewMutation, useSaveReviewMutation } from '../api';
import { DeletionButton } from './DeletionButton';
import { StarsField } from './StarsField';

const limits = constraints.CreateReviewRequest;

const reviewSchema = z.object({
  stars: z.number().min(limits.stars.minimum, 'Choose 1 to 5 stars.'),
  text: buildTextSchema(limits.text),
});

function BookingHeading({ booking: { activity, company, session } }) {
  return (
    <RowGroup>
      <ListItem
        title={activity.title}
        subtitle={joinDetails(company.name, formatDayMonth(session.localStart))}
        leading={<ActivityPhoto photo={activity.coverPhoto} type={activity.type} size={56} />}
      />
    </RowGroup>
  );
}

/** Writes the review of a completed booking, or edits the one that it has. */
export function ReviewForm({ booking }) {
  const { review } = booking;
  const saveMutation = useSaveReviewMutation(booking);
  const deleteMutation = useDeleteReviewMutation(review?.id);
  // The booking can come from a stale cached list, so untouched fields follow its refresh.
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    values: { stars: review?.stars ?? 0, text: review?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });

  const submit = form.handleSubmit((values) =>
    saveMutation.mutate(values, {
      onSuccess: () => leaveForm(review ? 'Review updated' : 'Thanks for your review'),
      onError: (error) => setServerErrors(form, error),
    }),
  );

  return (
    <FormScreen
      title={review ? 'Edit review' : 'Write review'}
      form={form}
      isSaved={saveMutation.isSuccess || deleteMutation.isSuccess}
      footer={
        <SubmitButton
          label={review ? 'Save changes' : 'Post review'}
          loading={saveMutation.isPending}
          onPress={submit}
        />
      }
    >
      <BookingHeading booking={booking} />
      <StarsField control={form.control} />
      <TextField
        multiline
        control={form.control}
        name="text"
        isOptional
        label="Your review"
        placeholder="What should the next guest know?"
        hint="Others see it with your name and photo."
        maxLength={limits.text.maxLength}
      />
      {review && (
        <DeletionButton
          subject="review"
          consequence="It will no longer count towards the rating. You can write a new one for this trip."
          mutation={deleteMutation}
        />
      )}
    </FormScreen>
  );
}
