import { router } from 'expo-router';

import { Avatar, ListItem } from '../../../components/ui';
import { formatCount, formatRating, joinDetails } from '../../../lib/text';

/**
 * A row for a RowGroup that opens the company's public profile.
 *
 * @param {{ company: {
 *   id: string,
 *   name: string,
 *   logoUrl?: string | null,
 *   ratingAvg: number,
 *   ratingCount: number,
 *   followerCount: number,
 * } }} props
 */
export function CompanyRow({ company }) {
  const rating = formatRating(company.ratingAvg, company.ratingCount);
  return (
    <ListItem
      title={company.name}
      subtitle={joinDetails(
        company.ratingCount > 0 ? `Rated ${rating}` : rating,
        company.followerCount > 0 && formatCount(company.followerCount, 'follower'),
      )}
      leading={<Avatar name={company.name} url={company.logoUrl} tone="dark" />}
      onPress={() => router.push(`/companies/${company.id}`)}
    />
  );
}
