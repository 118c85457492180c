import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import constraints from '../../../api/constraints.json';
import { setServerErrors } from '../../../api/formErrors';
import { buildTextSchema } from '../../../api/textSchema';
import { FormScreen, leaveForm, SubmitButton, TextField } from '../../../components/ui';
import { useCreateReportMutation } from '../api';
import { ReasonField } from '../components/ReasonField';
import { CONTENT_LABELS } from '../contentLabels';

const limits = constraints.CreateReportRequest;

const reportSchema = z.object({
  reason: z.string().min(1, 'Choose a reason.'),
  details: buildTextSchema(limits.details),
});

const SUCCESS_MESSAGE = "Thanks for telling us. We'll take a look.";

export function ReportScreen() {
  const { targetType, targetId, subject = targetType } = useLocalSearchParams();
  const mutation = useCreateReportMutation();
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { reason: '', details: '' },
  });

  const submit = form.handleSubmit((values) =>
    mutation.mutate(
      { targetType, targetId, ...values },
      {
        onSuccess: () => leaveForm(SUCCESS_MESSAGE),
        onError: (error) => setServerErrors(form, error),
      },
    ),
  );

  return (
    <FormScreen
      title={`Report ${CONTENT_LABELS[subject] ?? 'content'}`}
      form={form}
      isSaved={mutation.isSuccess}
      footer={<SubmitButton label="Send report" loading={mutation.isPending} onPress={submit} />}
    >
      <ReasonField control={form.control} />
      <TextField
        multiline
        control={form.control}
        name="details"
        isOptional
        label="Details"
        placeholder="What should we know?"
        hint="Only Wildweek sees your report and who sent it."
        maxLength={limits.details.maxLength}
      />
    </FormScreen>
  );
}
