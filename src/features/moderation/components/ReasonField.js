import { useController } from 'react-hook-form';

import { Field, Icon, ListItem, RowGroup } from '../../../components/ui';

const REASONS = [
  { value: 'spam', title: 'Spam or a scam' },
  { value: 'offensive', title: 'Hateful or offensive' },
  { value: 'misleading', title: 'False or misleading' },
  { value: 'unsafe', title: 'Unsafe or illegal' },
  { value: 'other', title: 'Something else' },
];

/** @param {{ control: import('react-hook-form').Control }} props */
export function ReasonField({ control }) {
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <Field label="What's wrong?" error={fieldState.error?.message}>
      <RowGroup>
        {REASONS.map(({ value, title }) => (
          <ListItem
            key={value}
            role="radio"
            aria-checked={value === field.value}
            title={title}
            trailing={
              value === field.value ? (
                <Icon name="material:check-circle" size={24} color="textPrimary" />
              ) : (
                <Icon name="material:circle-outline" size={24} color="inputBorder" />
              )
            }
            onPress={() => field.onChange(value)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
