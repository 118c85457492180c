import { router } from 'expo-router';

import {
  AdaptiveRow,
  Column,
  FigureTile,
  QueryView,
  Row,
  RowsSkeleton,
  Skeleton,
  TabScreen,
  WriteButton,
} from '../../../components/ui';
import { getToday } from '../../../lib/calendarDates';
import { formatLongDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { sizes } from '../../../theme';
import { usePrefetchedSchedule } from '../../sessions/api';
import { useDashboardQuery } from '../api';
import { FirstSteps, isNewCompany } from '../components/FirstSteps';
import { NewestBookings } from '../components/NewestBookings';
import { NewReviews } from '../components/NewReviews';
import { WeekTile } from '../components/WeekTile';

const SKELETON = (
  <>
    <Skeleton height={164} />
    <Row gap="md">
      <Column fill>
        <Skeleton height={84} />
      </Column>
      <Column fill>
        <Skeleton height={84} />
      </Column>
    </Row>
    <Skeleton height={sizes.button} />
    <RowsSkeleton />
  </>
);

function getSubtitle({ firstSteps, week }) {
  if (isNewCompany(firstSteps)) return "Let's get you on the map";
  return week.booked === 0
    ? 'No guests this week'
    : `${formatCount(week.booked, 'guest')} this week`;
}

function Overview({ dashboard }) {
  return (
    <>
      <WeekTile week={dashboard.week} today={dashboard.today} />
      <AdaptiveRow gap="md" align="stretch">
        <FigureTile figure={dashboard.upcomingBookingCount} caption="Bookings, next 7 days" />
        <FigureTile
          figure={dashboard.openDemandCount}
          caption="Open demand nearby"
          tone="accentMuted"
          onPress={() => router.navigate('/demand')}
        />
      </AdaptiveRow>
      <WriteButton label="Post activity" icon="plus" onPress={() => router.push('/listings/new')} />
      <NewestBookings bookings={dashboard.newestBookings} />
      <NewReviews reviews={dashboard.newReviews} />
    </>
  );
}

export function OrganizerDashboardScreen() {
  usePrefetchedSchedule();
  const query = useDashboardQuery();
  const dashboard = query.data;
  return (
    <TabScreen
      query={query}
      eyebrow={formatLongDate(dashboard?.today ?? getToday())}
      title={dashboard?.companyName ?? 'Dashboard'}
      subtitle={dashboard && getSubtitle(dashboard)}
    >
      <QueryView isPage query={query} subject="your dashboard" skeleton={SKELETON}>
        {({ firstSteps }) =>
          isNewCompany(firstSteps) ? (
            <FirstSteps firstSteps={firstSteps} />
          ) : (
            <Overview dashboard={dashboard} />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
