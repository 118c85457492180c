import { useController } from 'react-hook-form';

import { Field, ListItem, RowGroup, Switch } from '../../../components/ui';
import { SessionFields } from '../../sessions/components/SessionFields';

const SWITCH_LABEL = 'Schedule it now';

/** @param {{ control: import('react-hook-form').Control }} props */
export function FirstSessionFields({ control }) {
  const { field } = useController({ control, name: 'hasFirstSession' });
  return (
    <>
      <Field label="First session">
        <RowGroup>
          <ListItem
            title={SWITCH_LABEL}
            subtitle={
              field.value
                ? 'Times are local to the meeting point'
                : 'You appear on the map once you have a session'
            }
            action={<Switch label={SWITCH_LABEL} value={field.value} onChange={field.onChange} />}
          />
        </RowGroup>
      </Field>
      {field.value && <SessionFields control={control} prefix="firstSession." />}
    </>
  );
}
