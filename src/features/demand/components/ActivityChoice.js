import { useState } from 'react';

import { Column, Icon, ListItem, RowGroup } from '../../../components/ui';
import { formatPrice } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import { ActivityPhoto } from '../../activities/components/ActivityPhoto';

const PHOTO_SIZE = 44;

function ActivityRow({ activity, ...itemProps }) {
  const { title, type, coverPhoto, placeName, pricePerPerson, currency } = activity;
  return (
    <ListItem
      leading={<ActivityPhoto photo={coverPhoto} type={type} size={PHOTO_SIZE} />}
      title={title}
      subtitle={joinDetails(placeName, formatPrice(pricePerPerson, currency))}
      showChevron={false}
      {...itemProps}
    />
  );
}

/** Shows `value`, an item of `activities`, and expands to pick another if there is one. */
export function ActivityChoice({ activities, value, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);

  function selectActivity(activity) {
    onChange(activity);
    setIsExpanded(false);
  }

  if (!isExpanded) {
    const expandProps = activities.length > 1 && {
      trailing: <Icon name="chevron-down" />,
      accessibilityHint: 'Chooses another activity',
      onPress: () => setIsExpanded(true),
    };
    return (
      <RowGroup>
        <ActivityRow activity={value} {...expandProps} />
      </RowGroup>
    );
  }

  return (
    <Column role="radiogroup" aria-label="Activity">
      <RowGroup>
        {activities.map((activity) => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            role="radio"
            aria-checked={activity === value}
            trailing={activity === value && <Icon name="check" />}
            onPress={() => selectActivity(activity)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
