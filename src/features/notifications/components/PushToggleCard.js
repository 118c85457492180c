import { queryKeys } from '../../../api/queryKeys';
import { useInvalidate } from '../../../api/useInvalidate';
import { useIsOnline } from '../../../api/useIsOnline';
import {
  Button,
  ListItem,
  RowGroup,
  showErrorToast,
  Skeleton,
  Switch,
} from '../../../components/ui';
import { usePlatform } from '../../../platform';
import { useMeQuery, useUpdateMeMutation } from '../../auth/api';
import { usePermissionQuery, useRequestPermissionMutation } from '../permission';

const TITLE = 'Push notifications';

function describeToggle(isOn, isOnline) {
  if (!isOnline) return 'Reconnect to change this.';
  return isOn ? 'With a reminder before each trip.' : 'Everything still shows up here.';
}

function PermissionRow({ permission, onRequest }) {
  const { notifications } = usePlatform();
  const isUnasked = permission === 'undetermined';
  const action = isUnasked
    ? { label: 'Allow', onPress: onRequest }
    : { label: 'Open settings', onPress: () => notifications.openSettings() };

  return (
    <ListItem
      title={isUnasked ? 'One more step' : 'Blocked on this phone'}
      titleColor={isUnasked ? undefined : 'warning'}
      subtitle={
        isUnasked ? 'Let Wildweek notify you on this phone.' : 'Allow them in your settings.'
      }
      action={<Button size="small" variant="muted" {...action} />}
    />
  );
}

/** The master toggle, and below it whatever keeps the phone from showing notifications. */
export function PushToggleCard() {
  const isOnline = useIsOnline();
  const me = useMeQuery();
  const permission = usePermissionQuery().data ?? 'granted';
  const updateMe = useUpdateMeMutation();
  const { mutate: requestPermission } = useRequestPermissionMutation();
  const pollNow = useInvalidate(queryKeys.notifications);

  // The latest tap shows at once. If it fails, the value falls back to what the server confirmed.
  const isOn = updateMe.isPending ? updateMe.variables.pushEnabled : me.data?.pushEnabled;

  function setPushEnabled(pushEnabled) {
    updateMe.mutate({ pushEnabled }, { onSuccess: pollNow, onError: showErrorToast });
    if (pushEnabled && permission !== 'granted') requestPermission();
  }

  const toggle = (
    <Switch label={TITLE} value={isOn} disabled={!isOnline} onChange={setPushEnabled} />
  );
  const unknownState = me.isError ? (
    <Button label="Reload" size="small" variant="muted" onPress={() => me.refetch()} />
  ) : (
    <Skeleton width={52} height={32} />
  );

  return (
    <RowGroup>
      <ListItem
        icon={isOn === false ? 'bell-off' : 'bell'}
        iconTone={isOn === false ? 'muted' : 'accentMuted'}
        title={TITLE}
        subtitle={describeToggle(isOn, isOnline)}
        action={isOn === undefined ? unknownState : toggle}
      />
      {isOn && permission !== 'granted' && (
        <PermissionRow permission={permission} onRequest={() => requestPermission()} />
      )}
    </RowGroup>
  );
}
