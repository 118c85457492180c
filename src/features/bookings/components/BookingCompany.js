import { router } from 'expo-router';

import { Avatar, ListItem, RowGroup } from '../../../components/ui';
import { ContactRow } from '../../companies/components/ContactRow';

/** The company, its email and the activity's page. */
export function BookingCompany({ booking: { activity, company } }) {
  return (
    <RowGroup>
      <ListItem
        leading={<Avatar name={company.name} url={company.logoUrl} tone="dark" />}
        title={company.name}
        subtitle={company.isDeleted ? 'No longer on Wildweek' : 'View profile'}
        onPress={company.isDeleted ? undefined : () => router.push(`/companies/${company.id}`)}
      />
      {company.contactEmail && (
        <ContactRow address={company.contactEmail} subject={`My booking: ${activity.title}`} />
      )}
      <ListItem
        icon="compass"
        title="About this activity"
        onPress={() => router.push(`/activities/${activity.id}`)}
      />
    </RowGroup>
  );
}
