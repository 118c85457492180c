import { useAuthStore } from '../../../api/authStore';
import {
  CardSkeleton,
  hasQueryContent,
  QueryView,
  Skeleton,
  TabHeader,
  TabScreen,
} from '../../../components/ui';
import { useCompanyActivitiesQuery } from '../../activity-editor/api';
import { CompanyActivityList } from '../../activity-editor/components/CompanyActivityList';
import { HiddenNotice } from '../../moderation/components/HiddenNotice';
import { SettingsButton } from '../../profile/components/SettingsButton';
import { useOwnCompanyQuery } from '../api';
import { CompanySetup } from '../components/CompanySetup';
import { StorefrontCard } from '../components/StorefrontCard';

const HEADER = <TabHeader eyebrow="Your storefront" title="Company" actions={<SettingsButton />} />;

const SKELETON = (
  <>
    <Skeleton height={280} />
    <CardSkeleton count={2} />
  </>
);

export function CompanyScreen() {
  const query = useOwnCompanyQuery();
  // The activities load beside the company, not after it.
  useCompanyActivitiesQuery(
    useAuthStore((state) => state.companyId),
    'published',
  );

  if (!hasQueryContent(query)) {
    return (
      <TabScreen header={HEADER} query={query}>
        <QueryView isPage query={query} subject="your company" skeleton={SKELETON} />
      </TabScreen>
    );
  }
  if (!query.data.currency) return <CompanySetup company={query.data} />;
  return (
    <CompanyActivityList
      onRefresh={query.refetch}
      header={
        <>
          {HEADER}
          {query.data.isHidden && <HiddenNotice type="company" />}
          <StorefrontCard company={query.data} />
        </>
      }
    />
  );
}
