import { Avatar, Card, Column, Row, Stars, Text } from '../../../components/ui';
import { toDateString } from '../../../lib/calendarDates';
import { formatDayMonth } from '../../../lib/dates';

/** @typedef {import('../../../api/schema').components['schemas']['Review']} Review */

/**
 * The stars, date and text of a review. `maxLines` truncates the text.
 *
 * @param {{ review: Review, maxLines?: number }} props
 */
export function ReviewBody({ review, maxLines }) {
  return (
    <Column gap="xs">
      <Row wrap>
        <Stars value={review.stars} />
        <Text variant="caption">{formatDayMonth(toDateString(new Date(review.createdAt)))}</Text>
      </Row>
      {review.text ? <Text numberOfLines={maxLines}>{review.text}</Text> : null}
    </Column>
  );
}

/**
 * A review under its author's name.
 *
 * @param {{ review: Review, showActivity?: boolean, maxLines?: number }} props
 */
export function ReviewCard({ review, showActivity = true, maxLines }) {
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
      </Row>
      <ReviewBody review={review} maxLines={maxLines} />
    </Card>
  );
}
