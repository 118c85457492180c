import { router } from 'expo-router';
import { useState } from 'react';

import { useAuthStore } from '../../api/authStore';
import { useAllPages } from '../../api/useAllPages';
import { useCompanyActivitiesQuery } from '../activity-editor/api';
import { findCoveringActivities } from './coverage';

/**
 * `respondToCell(cell)` opens Post Activity, unless a published activity could cover the cell. Then
 * `sheetProps` holds the props of a RespondSheet that offers both.
 */
export function useRespond() {
  const companyId = useAuthStore((state) => state.companyId);
  const activitiesQuery = useAllPages(useCompanyActivitiesQuery(companyId, 'published'));
  const [response, setResponse] = useState(null);

  function postActivity(cell) {
    setResponse(null);
    router.push({ pathname: '/listings/new', params: { demandKey: cell.key } });
  }

  function respondToCell(cell) {
    const activities = findCoveringActivities(cell, activitiesQuery.data?.items ?? []);
    if (activities.length > 0) setResponse({ cell, activities });
    else postActivity(cell);
  }

  const sheetProps = response && {
    ...response,
    onPostActivity: () => postActivity(response.cell),
    onClose: () => setResponse(null),
  };
  return { respondToCell, sheetProps };
}
