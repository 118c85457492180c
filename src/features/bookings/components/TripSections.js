import { router } from 'expo-router';
import { useState } from 'react';

import {
  Avatar,
  EmptyCard,
  ListItem,
  Notice,
  RowGroup,
  Stars,
  WriteButton,
} from '../../../components/ui';
import { formatLongDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { ContactRow } from '../../companies/components/ContactRow';
import { isCancelled } from '../../sessions/sessionState';
import { formatSessionTime } from '../../sessions/sessionText';
import { openAvailabilityForm } from '../availabilityLink';
import { isChangeable } from '../tripState';
import { describePayment, formatTotal } from '../tripText';
import { AddToCalendarRow } from './AddToCalendarRow';
import { PartySizeSheet } from './PartySizeSheet';
import { TripContactRow } from './TripContactRow';

/** Who cancelled, and why. */
export function CancellationNotice({ session }) {
  if (!isCancelled(session)) {
    return <Notice tone="muted" icon="x-circle" title="You cancelled this booking" />;
  }
  return (
    <Notice
      tone="danger"
      icon="x-circle"
      title="The organizer cancelled this session"
      message={session.cancellationReason && `“${session.cancellationReason}”`}
    />
  );
}

/** The ways to replace a cancelled trip. */
export function ReplacementOffer({ trip: { activity, company, session } }) {
  const actions = [
    { label: 'Add availability', onPress: () => openAvailabilityForm(activity, session) },
    !company.isDeleted && {
      label: 'Other dates',
      onPress: () => router.push(`/activities/${activity.id}`),
    },
  ];
  return (
    <EmptyCard
      icon="compass"
      title="Still want to get outside?"
      message="Say when you're free, and we'll tell you when something similar fits."
      actions={actions.filter(Boolean)}
    />
  );
}

/** When the trip runs, and for how many at what price. */
export function TripFacts({ trip }) {
  const [isChangingParty, setIsChangingParty] = useState(false);
  const changeButton = isChangeable(trip) && (
    <WriteButton
      label="Change"
      aria-label="Change party size"
      variant="muted"
      size="small"
      onPress={() => setIsChangingParty(true)}
    />
  );
  const payment = {
    confirmed: describePayment(trip, trip.company.name),
    completed: formatTotal(trip),
  };

  return (
    <>
      <RowGroup>
        <ListItem
          icon="calendar"
          title={formatLongDate(trip.session.localStart)}
          subtitle={formatSessionTime(trip.session)}
        />
        <ListItem
          icon="users"
          title={formatCount(trip.participants, 'place')}
          subtitle={payment[trip.status]}
          action={changeButton}
        />
        {isChangeable(trip) && <TripContactRow trip={trip} />}
        {isChangeable(trip) && <AddToCalendarRow activity={trip.activity} session={trip.session} />}
        {trip.review && (
          <ListItem
            icon="star"
            title="Your review"
            onPress={() => router.push(`/bookings/${trip.id}/review`)}
          >
            <Stars value={trip.review.stars} />
          </ListItem>
        )}
      </RowGroup>
      <PartySizeSheet
        trip={trip}
        isOpen={isChangingParty}
        onClose={() => setIsChangingParty(false)}
      />
    </>
  );
}

/** The company, its email and the activity's page. */
export function TripOrganizer({ trip: { activity, company } }) {
  return (
    <RowGroup>
      <ListItem
        leading={<Avatar name={company.name} url={company.logoUrl} tone="dark" />}
        title={company.name}
        subtitle={company.isDeleted ? 'No longer on Wildweek' : 'View profile'}
        onPress={company.isDeleted ? undefined : () => router.push(`/companies/${company.id}`)}
      />
      {company.contactEmail && (
        <ContactRow address={company.contactEmail} subject={`My booking: ${activity.title}`} />
      )}
      <ListItem
        icon="compass"
        title="About this activity"
        onPress={() => router.push(`/activities/${activity.id}`)}
      />
    </RowGroup>
  );
}
