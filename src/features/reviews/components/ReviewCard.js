import { router } from 'expo-router';

import { useAuthStore } from '../../../api/authStore';
import { Avatar, Card, Column, Row, Stars, Text, WriteButton } from '../../../components/ui';
import { toDateString } from '../../../lib/calendarDates';
import { formatDayMonth } from '../../../lib/dates';
import { ModerationMenu } from '../../moderation/components/ModerationMenu';
import { ReviewReply } from './ReviewReply';

/** @typedef {import('../../../api/schema').components['schemas']['Review']} Review */

/**
 * The stars, date, text and reply of a review. `maxLines` truncates both texts.
 *
 * @param {{ review: Review, maxLines?: number }} props
 */
export function ReviewBody({ review, maxLines }) {
  return (
    <>
      <Column gap="xs">
        <Row wrap>
          <Stars value={review.stars} />
          <Text variant="caption">{formatDayMonth(toDateString(new Date(review.createdAt)))}</Text>
        </Row>
        {review.text ? <Text numberOfLines={maxLines}>{review.text}</Text> : null}
      </Column>
      {review.reply && <ReviewReply review={review} maxLines={maxLines} />}
    </>
  );
}

function ReviewMenu({ review: { id, userId, authorName } }) {
  return (
    <ModerationMenu
      label={`Report or block ${authorName}`}
      tone="plain"
      reportTarget={{ type: 'review', id }}
      blockTarget={userId && { type: 'review', id, name: authorName }}
    />
  );
}

function ReplyButton({ review: { id, reply } }) {
  return (
    <Row>
      <WriteButton
        label={reply ? 'Edit reply' : 'Reply'}
        icon={reply ? 'edit-2' : 'corner-up-left'}
        variant="muted"
        size="small"
        onPress={() => router.push(`/reviews/${id}/reply`)}
      />
    </Row>
  );
}

/**
 * A review under its author's name. Others can report it, and its company can reply.
 *
 * @param {{ review: Review, showActivity?: boolean, hasActions?: boolean, maxLines?: number }} props
 */
export function ReviewCard({ review, showActivity = true, hasActions = true, maxLines }) {
  const isAuthor = useAuthStore((state) => state.userId === review.userId);
  const canReply = useAuthStore((state) => state.companyId === review.companyId);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={review.authorName} url={review.authorAvatarUrl} size={40} />
        <Column fill>
          <Text variant="rowTitle" numberOfLines={2}>
            {review.authorName}
          </Text>
          {showActivity && (
            <Text variant="caption" numberOfLines={2}>
              {review.activityTitle}
            </Text>
          )}
        </Column>
        {hasActions && !isAuthor && <ReviewMenu key={review.id} review={review} />}
      </Row>
      <ReviewBody review={review} maxLines={maxLines} />
      {hasActions && canReply && <ReplyButton review={review} />}
    </Card>
  );
}
