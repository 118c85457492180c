import { useState } from 'react';

import { Chip, ChipRow } from '../../../components/ui';
import { BookingList } from '../../bookings/components/BookingList';
import { FollowingList } from '../../companies/components/FollowingList';
import { OwnReviewList } from '../../reviews/components/OwnReviewList';
import { ProfileHeader } from '../components/ProfileHeader';

const SECTION_LABELS = { bookings: 'Trips', reviews: 'My Reviews', following: 'Following' };

export function ProfileScreen() {
  const [section, setSection] = useState('bookings');
  const header = (
    <>
      <ProfileHeader />
      <ChipRow>
        {Object.entries(SECTION_LABELS).map(([name, label]) => (
          <Chip
            key={name}
            label={label}
            selected={name === section}
            onPress={() => setSection(name)}
          />
        ))}
      </ChipRow>
    </>
  );

  if (section === 'reviews') {
    return <OwnReviewList header={header} onShowBookings={() => setSection('bookings')} />;
  }
  if (section === 'following') return <FollowingList header={header} />;
  return <BookingList header={header} />;
}
