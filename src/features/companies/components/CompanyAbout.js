import { StyleSheet } from 'react-native';

import { ExpandableText, RowGroup } from '../../../components/ui';
import { spacing } from '../../../theme';
import { ContactRow } from './ContactRow';

/** The about text and the contact row, each only if the company has it. */
export function CompanyAbout({ company: { about, contactEmail } }) {
  return (
    <>
      {about ? <ExpandableText text={about} style={styles.text} /> : null}
      {contactEmail ? (
        <RowGroup>
          <ContactRow address={contactEmail} />
        </RowGroup>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },
});
