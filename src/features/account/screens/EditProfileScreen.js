import { QueryView, StackScreen } from '../../../components/ui';
import { useMeQuery } from '../../auth/api';
import { ProfileForm } from '../components/ProfileForm';

export function EditProfileScreen() {
  const meQuery = useMeQuery();
  if (meQuery.data) return <ProfileForm user={meQuery.data} />;

  return (
    <StackScreen title="Edit profile" query={meQuery}>
      <QueryView query={meQuery} subject="your profile" />
    </StackScreen>
  );
}
