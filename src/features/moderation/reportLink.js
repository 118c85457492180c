import { router } from 'expo-router';

/** @param {{ type: import('./api').Schemas['ContentType'], id: string }} target */
export function openReportForm({ type, id }) {
  router.push({ pathname: '/report', params: { targetType: type, targetId: id } });
}
