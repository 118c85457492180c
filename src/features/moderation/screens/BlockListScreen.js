import { Avatar, EmptyCard, ListItem, ListScreen, RowGroupItem } from '../../../components/ui';
import { useBlocksQuery } from '../api';
import { UnblockButton } from '../components/UnblockButton';

/** @param {{ block: import('../api').Schemas['Block'] }} props */
function BlockRow({ block: { id, companyId, name } }) {
  return (
    <ListItem
      title={name}
      subtitle={companyId ? 'Organizer' : 'Review author'}
      leading={<Avatar name={name} tone={companyId ? 'dark' : 'muted'} />}
      action={<UnblockButton key={id} blockId={id} name={name} />}
    />
  );
}

export function BlockListScreen() {
  const query = useBlocksQuery();
  return (
    <ListScreen
      isGrouped
      title="Blocked"
      query={query}
      subject="your blocked list"
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === query.data.items.length - 1}>
          <BlockRow block={item} />
        </RowGroupItem>
      )}
      empty={
        <EmptyCard
          hasScene
          icon="slash"
          title="You haven't blocked anyone"
          message="To block someone, tap the three dots on their review or page."
        />
      }
    />
  );
}
