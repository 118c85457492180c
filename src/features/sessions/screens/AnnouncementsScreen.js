import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import constraints from '../../../api/constraints.json';
import { setServerErrors } from '../../../api/formErrors';
import { buildTextSchema } from '../../../api/textSchema';
import {
  FormScreen,
  FormSkeleton,
  GroupLabel,
  hasQueryContent,
  Notice,
  QueryView,
  showToast,
  StackScreen,
  SubmitButton,
  TextField,
} from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { useSendAnnouncementMutation, useSessionQuery } from '../api';
import { AnnouncementList } from '../components/AnnouncementList';
import { SessionSummary } from '../components/SessionSummary';
import { isActive } from '../sessionState';

const TITLE = 'Announcements';
const TEXT_LIMITS = constraints.SendAnnouncementRequest.text;
const announcementSchema = z.object({ text: buildTextSchema(TEXT_LIMITS, 'Write your message.') });

function SentAnnouncements({ announcements }) {
  if (announcements.length === 0) return null;
  return (
    <>
      <GroupLabel title="Sent" />
      <AnnouncementList announcements={announcements} />
    </>
  );
}

function AnnouncementForm({ session }) {
  const mutation = useSendAnnouncementMutation(session.id);
  const form = useForm({ resolver: zodResolver(announcementSchema), defaultValues: { text: '' } });

  const submit = form.handleSubmit((request) =>
    mutation.mutate(request, {
      onSuccess: () => {
        showToast('Announcement sent');
        form.reset();
      },
      onError: (error) => setServerErrors(form, error),
    }),
  );

  return (
    <FormScreen
      title={TITLE}
      form={form}
      footer={
        <SubmitButton
          label={`Send to ${formatCount(session.roster.length, 'booking')}`}
          loading={mutation.isPending}
          onPress={submit}
        />
      }
    >
      <SessionSummary session={session} />
      <TextField
        multiline
        control={form.control}
        name="text"
        label="Message"
        placeholder="For example, where to park or what to bring"
        hint="Guests get it in the app and by email, and can't reply."
        maxLength={TEXT_LIMITS.maxLength}
      />
      <SentAnnouncements announcements={session.announcements} />
    </FormScreen>
  );
}

export function AnnouncementsScreen() {
  const { id } = useLocalSearchParams();
  const query = useSessionQuery(id);
  if (hasQueryContent(query) && isActive(query.data)) {
    return <AnnouncementForm session={query.data} />;
  }
  return (
    <StackScreen title={TITLE}>
      <QueryView
        isPage
        query={query}
        subject="this session"
        skeleton={<FormSkeleton firstHeight={120} />}
      >
        {(session) => (
          <>
            <SessionSummary session={session} />
            <Notice tone="muted" message="This session no longer takes announcements." />
            <SentAnnouncements announcements={session.announcements} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
