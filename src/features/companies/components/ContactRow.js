import { Linking } from 'react-native';

import { ListItem, showErrorToast } from '../../../components/ui';

function buildMailtoUrl(address, subject) {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  return `mailto:${recipient}${subject ? `?subject=${encodeURIComponent(subject)}` : ''}`;
}

/**
 * A row for a RowGroup that opens the phone's mail app with a message to a company.
 *
 * @param {{ address: string, subject?: string }} props
 */
export function ContactRow({ address, subject }) {
  function composeEmail() {
    Linking.openURL(buildMailtoUrl(address, subject)).catch(() =>
      showErrorToast({ message: `We couldn't open a mail app. Write to ${address}.` }),
    );
  }

  return <ListItem icon="mail" title="Send an email" subtitle={address} onPress={composeEmail} />;
}
