import { Linking, StyleSheet } from 'react-native';

import { ExpandableText, ListItem, RowGroup, showErrorToast } from '../../../components/ui';
import { spacing } from '../../../theme';

async function composeEmail(address) {
  try {
    await Linking.openURL(`mailto:${encodeURIComponent(address).replace('%40', '@')}`);
  } catch {
    showErrorToast({ message: `This phone has no mail app. Write to ${address}.` });
  }
}

/** The about text and the contact row, each only if the company has it. */
export function CompanyAbout({ company: { about, contactEmail } }) {
  return (
    <>
      {about ? <ExpandableText text={about} style={styles.text} /> : null}
      {contactEmail ? (
        <RowGroup>
          <ListItem
            icon="mail"
            title="Contact"
            subtitle={contactEmail}
            onPress={() => composeEmail(contactEmail)}
          />
        </RowGroup>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },
});
