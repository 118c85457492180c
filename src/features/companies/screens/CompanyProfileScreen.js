import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAuthStore } from '../../../api/authStore';
import { HeroScreen, navigateBack, Notice } from '../../../components/ui';
import { useCompanyActivitiesQuery } from '../../activity-editor/api';
import { HiddenNotice } from '../../moderation/components/HiddenNotice';
import { ModerationMenu } from '../../moderation/components/ModerationMenu';
import { UnblockButton } from '../../moderation/components/UnblockButton';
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
  title: 'This organizer is no longer on Wildweek',
  message: 'Your past trips with them stay in your profile.',
  actions: [{ label: 'Go back', onPress: navigateBack }],
};

const BLOCKED_NOTICE = (
  <Notice
    tone="muted"
    icon="slash"
    title="You've blocked this organizer"
    message="Their activities stay out of your map, matches and notifications."
  />
);

function FollowAction({ company }) {
  if (company.blockId) return <UnblockButton blockId={company.blockId} name={company.name} />;
  return <FollowButton company={company} />;
}

function OwnerNotice({ company }) {
  if (company.isHidden) return <HiddenNotice type="company" />;
  return <Notice icon="eye" title="Preview" message="This is how adventurers see you." />;
}

export function CompanyProfileScreen() {
  const { id } = useLocalSearchParams();
  const isOwner = useAuthStore((state) => state.companyId === id);
  const canFollow = useAuthStore((state) => state.role === 'adventurer');
  const query = useCompanyQuery(id);
  // Activities and reviews load beside the company, not after it.
  const activitiesQuery = useCompanyActivitiesQuery(id, 'published');
  const reviewsQuery = useReviewsQuery({ companyId: id });
  const company = query.data;
  const canBlock = canFollow && !company?.blockId;

  function refresh() {
    return Promise.all([query.refetch(), activitiesQuery.refetch(), reviewsQuery.refetch()]);
  }

  return (
    <HeroScreen
      query={query}
      subject="this organizer"
      gone={GONE}
      onRefresh={refresh}
      title={company?.name}
      isHeroLight={!company?.coverUrl}
      actions={
        !isOwner && (
          <ModerationMenu
            label="Report or block"
            reportTarget={{ type: 'company', id }}
            blockTarget={canBlock && { type: 'company', id, name: company?.name }}
          />
        )
      }
      hero={<CompanyCover company={company} style={StyleSheet.absoluteFill} />}
      intro={
        <CompanyIntro company={company} action={canFollow && <FollowAction company={company} />} />
      }
    >
      {() => (
        <>
          {isOwner && <OwnerNotice company={company} />}
          {company.blockId && BLOCKED_NOTICE}
          <CompanyAbout company={company} />
          {!company.blockId && <PublishedActivities query={activitiesQuery} />}
          <ReviewPreview companyId={id} />
        </>
      )}
    </HeroScreen>
  );
}
