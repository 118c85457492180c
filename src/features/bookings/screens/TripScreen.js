import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Column,
  GroupLabel,
  Heading,
  HeroScreen,
  navigateBack,
  Row,
  Text,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import { ActivityPhoto } from '../../activities/components/ActivityPhoto';
import { MeetingPointCard } from '../../activities/components/MeetingPointCard';
import { AnnouncementList } from '../../sessions/components/AnnouncementList';
import { useBookingQuery } from '../api';
import { CancelBookingButton } from '../components/CancelBookingButton';
import { NextSessions } from '../components/NextSessions';
import {
  CancellationNotice,
  ReplacementOffer,
  TripFacts,
  TripOrganizer,
} from '../components/TripSections';
import { isAwaitingReview, isChangeable } from '../tripState';
import { getTripBadge } from '../tripText';

const GONE = {
  title: "We couldn't find this trip",
  message: 'Your own trips are listed on your profile.',
  actions: [{ label: 'Go back', onPress: navigateBack }],
};

function TripDetails({ trip }) {
  const isBookingCancelled = trip.status === 'cancelled';
  return (
    <>
      <Column gap="xs" style={styles.heading}>
        <Row justify="space-between">
          <Text variant="label">Your trip</Text>
          <Badge {...getTripBadge(trip)} />
        </Row>
        <Text variant="title" role="heading">
          {trip.activity.title}
        </Text>
      </Column>
      {isBookingCancelled && <CancellationNotice session={trip.session} />}
      {trip.announcements.length > 0 && (
        <>
          <GroupLabel title={`From ${trip.company.name}`} />
          <AnnouncementList announcements={trip.announcements} />
        </>
      )}
      <TripFacts trip={trip} />
      {isBookingCancelled ? (
        <>
          <NextSessions activityId={trip.activity.id} />
          <ReplacementOffer trip={trip} />
        </>
      ) : (
        <>
          <Heading title="Meeting point" />
          <MeetingPointCard activity={trip.activity} />
        </>
      )}
      <Heading title="Organizer" />
      <TripOrganizer trip={trip} />
      {isChangeable(trip) && <CancelBookingButton trip={trip} />}
    </>
  );
}

export function TripScreen() {
  const { id } = useLocalSearchParams();
  const query = useBookingQuery(id);
  const activity = query.data?.activity;
  const reviewButton = query.data && isAwaitingReview(query.data) && (
    <Button label="Write review" onPress={() => router.push(`/bookings/${id}/review`)} />
  );

  return (
    <HeroScreen
      query={query}
      subject="this trip"
      gone={GONE}
      title={activity?.title}
      isHeroLight={!activity?.coverPhoto}
      hero={
        <ActivityPhoto
          isFullSize
          photo={activity?.coverPhoto}
          type={activity?.type}
          style={StyleSheet.absoluteFill}
        />
      }
      footer={reviewButton}
    >
      {(trip) => <TripDetails trip={trip} />}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
});
