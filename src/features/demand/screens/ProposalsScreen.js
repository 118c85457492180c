import { router } from 'expo-router';

import { EmptyCard, ListScreen } from '../../../components/ui';
import { useProposalsQuery } from '../api';
import { ProposalCard } from '../components/ProposalCard';

export function ProposalsScreen() {
  return (
    <ListScreen
      title="Proposals"
      query={useProposalsQuery()}
      subject="your proposals"
      renderItem={({ item }) => <ProposalCard proposal={item} />}
      empty={
        <EmptyCard
          hasScene
          icon="send"
          title="No proposals yet"
          message="Respond to demand, and the adventurers behind it hear from you. Watch those sessions fill up here."
          actions={[{ label: 'See demand', onPress: () => router.dismissTo('/demand') }]}
        />
      }
    />
  );
}
