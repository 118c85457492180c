import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAuthStore } from '../../../api/authStore';
import { HeroScreen, navigateBack, Notice } from '../../../components/ui';
import { useCompanyActivitiesQuery } from '../../activity-editor/api';
import { useReviewsQuery } from '../../reviews/api';
import { ReviewPreview } from '../../reviews/components/ReviewPreview';
import { useCompanyQuery } from '../api';
import { CompanyAbout } from '../components/CompanyAbout';
import { CompanyCover } from '../components/CompanyCover';
import { CompanyIntro } from '../components/CompanyIntro';
import { FollowButton } from '../components/FollowButton';
import { PublishedActivities } from '../components/PublishedActivities';

const GONE = {
  icon: 'flag',
  title: 'This organizer has left Wildweek',
  message: 'Your past trips with them stay in your profile.',
  actions: [{ label: 'Go back', onPress: navigateBack }],
};

export function CompanyProfileScreen() {
  const { id } = useLocalSearchParams();
  const isOwner = useAuthStore((state) => state.companyId === id);
  const canFollow = useAuthStore((state) => state.role === 'adventurer');
  const query = useCompanyQuery(id);
  // Activities and reviews load beside the company, not after it.
  const activitiesQuery = useCompanyActivitiesQuery(id, 'published');
  const reviewsQuery = useReviewsQuery({ companyId: id });
  const company = query.data;

  async function refresh() {
    const queries = [query, activitiesQuery, reviewsQuery];
    const [result] = await Promise.all(queries.map((each) => each.refetch()));
    return result;
  }

  return (
    <HeroScreen
      query={query}
      subject="this organizer"
      gone={GONE}
      onRefresh={refresh}
      title={company?.name}
      isHeroLight={!company?.coverUrl}
      hero={<CompanyCover company={company} style={StyleSheet.absoluteFill} />}
    >
      {() => (
        <>
          <CompanyIntro
            company={company}
            action={canFollow && <FollowButton company={company} />}
          />
          {isOwner && (
            <Notice icon="eye" title="Preview" message="This is how adventurers see you." />
          )}
          <CompanyAbout company={company} />
          <PublishedActivities query={activitiesQuery} />
          <ReviewPreview companyId={id} />
        </>
      )}
    </HeroScreen>
  );
}
