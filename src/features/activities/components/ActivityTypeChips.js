import { Chip, ChipRow } from '../../../components/ui';
import { toggleItem } from '../../../lib/toggleItem';
import { ACTIVITY_TYPE_OPTIONS } from '../activityTypes';

/**
 * "All" and one chip per type, on one scrolling line. `value` is null for all types.
 *
 * @param {{ value: string | null, onChange: (type: string | null) => void }} props
 */
export function ActivityTypeFilter({ value, onChange }) {
  return (
    <ChipRow>
      <Chip label="All" selected={!value} onPress={() => onChange(null)} />
      {ACTIVITY_TYPE_OPTIONS.map(({ value: type, label, icon }) => (
        <Chip
          key={type}
          label={label}
          icon={icon}
          selected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}

/**
 * Picks any number of types.
 *
 * @param {{ values: string[], onChange: (types: string[]) => void }} props
 */
export function ActivityTypePicker({ values, onChange }) {
  return (
    <ChipRow wrap>
      {ACTIVITY_TYPE_OPTIONS.map(({ value: type, label, icon }) => (
        <Chip
          key={type}
          role="checkbox"
          label={label}
          icon={icon}
          selected={values.includes(type)}
          onPress={() => onChange(toggleItem(values, type))}
        />
      ))}
    </ChipRow>
  );
}
