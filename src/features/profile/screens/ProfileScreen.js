import { useState } from 'react';

import { Chip, ChipRow } from '../../../components/ui';
import { TripList } from '../../bookings/components/TripList';
import { FollowingList } from '../../companies/components/FollowingList';
import { OwnReviewList } from '../../reviews/components/OwnReviewList';
import { ProfileHeader } from '../components/ProfileHeader';

const SECTION_LABELS = { trips: 'Trips', reviews: 'My Reviews', following: 'Following' };

export function ProfileScreen() {
  const [section, setSection] = useState('trips');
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
    return <OwnReviewList header={header} onShowTrips={() => setSection('trips')} />;
  }
  if (section === 'following') return <FollowingList header={header} />;
  return <TripList header={header} />;
}
