import { ListItem, RowGroup } from '../../../components/ui';

/** @param {{ facts: { icon: string, title: string, text: string }[], iconTone?: string }} props */
export function FactList({ facts, iconTone }) {
  return (
    <RowGroup>
      {facts.map(({ icon, title, text }) => (
        <ListItem
          key={title}
          icon={icon}
          iconTone={iconTone}
          title={title}
          titleLines={0}
          subtitle={text}
        />
      ))}
    </RowGroup>
  );
}
