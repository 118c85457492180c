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
import { isAwaitingReview, isChangeable } from '../bookingState';
import { getBookingBadge } from '../bookingText';
import { BookingCompany } from '../components/BookingCompany';
import { BookingFacts } from '../components/BookingFacts';
import { CancelBookingButton } from '../components/CancelBookingButton';
import { CancellationNotice } from '../components/CancellationNotice';
import { NextSessions } from '../components/NextSessions';
import { ReplacementOffer } from '../components/ReplacementOffer';

const GONE = {
  title: "We couldn't find this trip",
  message: 'Your own trips are listed on your profile.',
  actions: [{ label: 'Go back', onPress: navigateBack }],
};

function BookingContent({ booking }) {
  const isBookingCancelled = booking.status === 'cancelled';
  return (
    <>
      <Column gap="xs" style={styles.heading}>
        <Row justify="space-between">
          <Text variant="label">Your trip</Text>
          <Badge {...getBookingBadge(booking)} />
        </Row>
        <Text variant="title" role="heading">
          {booking.activity.title}
        </Text>
      </Column>
      {isBookingCancelled && <CancellationNotice session={booking.session} />}
      {booking.announcements.length > 0 && (
        <>
          <GroupLabel title={`From ${booking.company.name}`} />
          <AnnouncementList announcements={booking.announcements} />
        </>
      )}
      <BookingFacts booking={booking} />
      {isBookingCancelled ? (
        <>
          <NextSessions activityId={booking.activity.id} />
          <ReplacementOffer booking={booking} />
        </>
      ) : (
        <>
          <Heading title="Meeting point" />
          <MeetingPointCard activity={booking.activity} />
        </>
      )}
      <Heading title="Organizer" />
      <BookingCompany booking={booking} />
      {isChangeable(booking) && <CancelBookingButton booking={booking} />}
    </>
  );
}

export function BookingScreen() {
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
      {(booking) => <BookingContent booking={booking} />}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
});
