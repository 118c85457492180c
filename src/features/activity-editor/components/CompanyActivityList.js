import { router } from 'expo-router';
import { useState } from 'react';

import { useAuthStore } from '../../../api/authStore';
import {
  Badge,
  CardSkeleton,
  Chip,
  ChipRow,
  EmptyCard,
  Heading,
  ListScreen,
} from '../../../components/ui';
import { ActivityCard } from '../../activities/components/ActivityCard';
import { useCompanyActivitiesQuery } from '../api';

const POST_ACTION = { label: 'Post activity', onPress: () => router.push('/listings/new') };

const STATUS_FILTERS = {
  published: {
    label: 'Published',
    empty: {
      icon: 'map',
      title: 'Nothing published yet',
      message: 'Post an activity, and adventurers nearby will find it on their map.',
      actions: [POST_ACTION],
    },
  },
  draft: {
    label: 'Drafts',
    empty: {
      icon: 'edit-2',
      title: 'No drafts',
      message: 'Save an activity as a draft to finish it later. Only you can see drafts.',
      actions: [POST_ACTION],
    },
  },
  archived: {
    label: 'Archived',
    empty: {
      icon: 'archive',
      title: 'Nothing archived',
      message: 'Archive an activity when its season ends, and publish it again for the next.',
    },
  },
};

const HIDDEN_BADGES = {
  published: <Badge label="Not on the map" tone="warning" />,
  draft: <Badge label="Draft" />,
  archived: <Badge label="Archived" />,
};

function renderActivity({ item: activity }) {
  const isOnMap = activity.status === 'published' && activity.nextSession !== null;
  return (
    <ActivityCard
      activity={activity}
      badge={isOnMap ? null : HIDDEN_BADGES[activity.status]}
      onPress={() => router.push(`/listings/${activity.id}`)}
    />
  );
}

/**
 * A whole tab that lists the own company's activities by status, below `header`.
 *
 * @param {{ header: import('react').ReactNode, onRefresh?: () => Promise<unknown> }} props
 *   `onRefresh` reloads the header's data when the list is pulled.
 */
export function CompanyActivityList({ header, onRefresh }) {
  const companyId = useAuthStore((state) => state.companyId);
  const [status, setStatus] = useState('published');
  const query = useCompanyActivitiesQuery(companyId, status);

  const filters = (
    <>
      <Heading title="Activities" action={{ ...POST_ACTION, label: 'Post new' }} />
      <ChipRow>
        {Object.entries(STATUS_FILTERS).map(([value, { label }]) => (
          <Chip
            key={value}
            label={label}
            selected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <ListScreen
      isTab
      header={header}
      listHeader={filters}
      query={query}
      onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
      subject="your activities"
      renderItem={renderActivity}
      skeleton={<CardSkeleton count={2} />}
      empty={<EmptyCard {...STATUS_FILTERS[status].empty} />}
    />
  );
}
