import { Linking, StyleSheet } from 'react-native';

import { Avatar, IconButton, ListItem, showErrorToast, Text } from '../../../components/ui';
import { formatTotal } from '../../../lib/money';
import { buildTelUrl } from '../../../lib/phone';
import { formatCount, joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme';

function CallButton({ name, phone }) {
  function startCall() {
    Linking.openURL(buildTelUrl(phone)).catch(() =>
      showErrorToast({ message: `We couldn't start a call. Dial ${phone}.` }),
    );
  }

  return <IconButton icon="phone" tone="accentMuted" label={`Call ${name}`} onPress={startCall} />;
}

/** @param {{ entry: import('../api').Schemas['RosterEntry'] }} props */
export function RosterRow({ entry }) {
  const { displayName, participants, phone, note } = entry;
  const total = formatTotal(entry);
  return (
    <ListItem
      leading={<Avatar name={displayName} url={entry.avatarUrl} />}
      title={displayName}
      subtitle={joinDetails(formatCount(participants, 'place'), total)}
      action={phone && <CallButton name={displayName} phone={phone} />}
    >
      {phone && <Text variant="caption">{phone}</Text>}
      {note && (
        <Text variant="caption" color="textPrimary" style={styles.note}>
          {`“${note}”`}
        </Text>
      )}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: spacing.xxs },
});
