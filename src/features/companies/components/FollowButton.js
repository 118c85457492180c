import { showErrorToast, WriteButton } from '../../../components/ui';
import { useSetFollowMutation } from '../api';

export function FollowButton({ company }) {
  const setFollow = useSetFollowMutation(company.id);
  const appearance = company.isFollowed
    ? { label: 'Unfollow', variant: 'muted' }
    : { label: 'Follow', icon: 'plus' };
  return (
    <WriteButton
      {...appearance}
      size="small"
      loading={setFollow.isPending}
      onPress={() => setFollow.mutate(!company.isFollowed, { onError: showErrorToast })}
    />
  );
}
