import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import constraints from '../../../api/constraints.json';
import { setServerErrors } from '../../../api/formErrors';
import { buildTextSchema } from '../../../api/textSchema';
import { FormScreen, leaveForm, SubmitButton, TextField } from '../../../components/ui';
import { useDeleteReplyMutation, useSaveReplyMutation } from '../api';
import { DeletionButton } from './DeletionButton';
import { ReviewCard } from './ReviewCard';

const limits = constraints.SaveReplyRequest;

const replySchema = z.object({ text: buildTextSchema(limits.text, 'Write your reply.') });

/**
 * Writes the company's reply to a review, or edits the one that it has.
 *
 * @param {{ review: import('./ReviewCard').Review }} props
 */
export function ReplyForm({ review }) {
  const { id, reply } = review;
  const saveMutation = useSaveReplyMutation(id);
  const deleteMutation = useDeleteReplyMutation(id);
  const form = useForm({
    resolver: zodResolver(replySchema),
    values: { text: reply ?? '' },
    resetOptions: { keepDirtyValues: true },
  });

  const submit = form.handleSubmit((values) =>
    saveMutation.mutate(values, {
      onSuccess: () => leaveForm(reply ? 'Reply updated' : 'Reply posted'),
      onError: (error) => setServerErrors(form, error),
    }),
  );

  return (
    <FormScreen
      title={reply ? 'Edit reply' : 'Reply'}
      form={form}
      isSaved={saveMutation.isSuccess || deleteMutation.isSuccess}
      footer={
        <SubmitButton
          label={reply ? 'Save changes' : 'Post reply'}
          loading={saveMutation.isPending}
          onPress={submit}
        />
      }
    >
      <ReviewCard review={{ ...review, reply: null }} hasActions={false} />
      <TextField
        multiline
        control={form.control}
        name="text"
        label="Your reply"
        placeholder="Say thanks, or tell your side"
        hint="Everyone sees it under the review."
        maxLength={limits.text.maxLength}
      />
      {reply && (
        <DeletionButton
          subject="reply"
          consequence="The review stays. You can write a new reply later."
          mutation={deleteMutation}
        />
      )}
    </FormScreen>
  );
}
