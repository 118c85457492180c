import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import {
  ConfirmSheet,
  GroupLabel,
  ListItem,
  QueryView,
  RowGroup,
  Skeleton,
  StackScreen,
} from '../../../components/ui';
import { useMeQuery } from '../../auth/api';
import { logOut } from '../../auth/logOut';
import { AccountCard } from '../components/AccountCard';

function LinkItem({ href, ...itemProps }) {
  return <ListItem onPress={() => router.push(href)} {...itemProps} />;
}

export function SettingsScreen() {
  const meQuery = useMeQuery();
  const logout = useMutation({ mutationFn: logOut });
  const [isConfirmingLogout, setIsConfirmingLogout] = useState(false);

  return (
    <StackScreen title="Settings" query={meQuery}>
      <QueryView query={meQuery} subject="your profile" skeleton={<Skeleton height={98} />}>
        {(user) => <AccountCard user={user} />}
      </QueryView>

      <GroupLabel title="Account" />
      <RowGroup>
        <LinkItem icon="user" title="Edit profile" href="/settings/profile" />
        <LinkItem icon="lock" title="Change password" href="/settings/password" />
        <LinkItem icon="slash" title="Blocked" href="/settings/blocked" />
      </RowGroup>

      <GroupLabel title="Wildweek" />
      <RowGroup>
        <LinkItem icon="file-text" title="Terms of use" href="/terms" />
        <LinkItem icon="shield" title="Privacy" href="/privacy" />
        <LinkItem icon="info" title="About" href="/about" />
      </RowGroup>

      <RowGroup>
        <ListItem
          icon="log-out"
          iconTone="muted"
          title="Log out"
          showChevron={false}
          onPress={() => setIsConfirmingLogout(true)}
        />
        <LinkItem
          icon="trash-2"
          iconTone="danger"
          title="Delete account"
          titleColor="danger"
          href="/settings/delete"
        />
      </RowGroup>

      <ConfirmSheet
        worksOffline
        isOpen={isConfirmingLogout}
        title="Log out?"
        message="Wildweek clears its saved data and reminders from this phone. Your account stays as it is."
        confirmLabel="Yes, log out"
        confirmVariant="dark"
        loading={logout.isPending}
        onConfirm={() => logout.mutate()}
        onClose={() => setIsConfirmingLogout(false)}
      />
    </StackScreen>
  );
}
