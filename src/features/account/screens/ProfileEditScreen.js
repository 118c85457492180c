import { Column, QueryView, Skeleton, StackScreen } from '../../../components/ui';
import { sizes } from '../../../theme';
import { useMeQuery } from '../../auth/api';
import { ProfileForm } from '../components/ProfileForm';

function ProfileFormSkeleton() {
  return (
    <Column gap="lg">
      <Skeleton width={68} height={68} radius="round" />
      <Skeleton width="20%" />
      <Skeleton height={sizes.input} radius="input" />
      <Skeleton height={68} />
    </Column>
  );
}

export function ProfileEditScreen() {
  const meQuery = useMeQuery();
  if (meQuery.data) return <ProfileForm user={meQuery.data} />;

  return (
    <StackScreen title="Edit profile" query={meQuery}>
      <QueryView isPage query={meQuery} subject="your profile" skeleton={<ProfileFormSkeleton />} />
    </StackScreen>
  );
}
