import { Column, Icon, ListItem, RowGroup } from '../../../components/ui';
import { formatPrice } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import { ActivityPhoto } from '../../activities/components/ActivityPhoto';

const PHOTO_SIZE = 44;

/** Picks one of the company's activities. `value` is an item of `activities`. */
export function ActivityChoice({ activities, value, onChange }) {
  return (
    <Column role="radiogroup" aria-label="Activity">
      <RowGroup>
        {activities.map((activity) => {
          const { id, title, type, coverPhoto, placeName, pricePerPerson, currency } = activity;
          const isSelected = id === value.id;
          return (
            <ListItem
              key={id}
              role="radio"
              aria-checked={isSelected}
              leading={<ActivityPhoto photo={coverPhoto} type={type} size={PHOTO_SIZE} />}
              title={title}
              subtitle={joinDetails(placeName, formatPrice(pricePerPerson, currency))}
              trailing={
                <Icon
                  name={isSelected ? 'material:check-circle' : 'material:circle-outline'}
                  size={24}
                  color={isSelected ? 'textPrimary' : 'inputBorder'}
                />
              }
              onPress={() => onChange(activity)}
            />
          );
        })}
      </RowGroup>
    </Column>
  );
}
