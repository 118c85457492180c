import { Notice } from '../../../components/ui';

const MESSAGES = {
  activity: "Only you can see it, and it can't be published or booked. Existing bookings stand.",
  company:
    "Only you can see your company, and its activities can't be published or booked. Existing bookings stand.",
  review: "Only you can see this review. It doesn't count towards the rating and can't be changed.",
};

/**
 * Tells an owner that the operator has hidden their content.
 *
 * @param {{ type: import('../api').Schemas['ContentType'] }} props
 */
export function HiddenNotice({ type }) {
  return (
    <Notice
      tone="warning"
      icon="eye-off"
      title="Hidden by Wildweek"
      message={`${MESSAGES[type]} To appeal, reply to our email.`}
    />
  );
}
