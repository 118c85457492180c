import { router } from 'expo-router';

/**
 * A reply is reported as its review, with `subject` to name it in the form.
 *
 * @param {{ type: import('./api').Schemas['ContentType'], id: string, subject?: 'reply' }} target
 */
export function openReportForm({ type, id, subject = type }) {
  router.push({ pathname: '/report', params: { targetType: type, targetId: id, subject } });
}
