import { Notice } from '../../../components/ui';
import { ACTIVITY_TYPES } from '../../activities/activityTypes';
import { COVERAGE_RADIUS_KM, findCoverageGaps } from '../coverage';
import { formatDemandWeek } from '../demandText';

const GAP_DESCRIPTIONS = {
  type: (cell) => `They asked for ${ACTIVITY_TYPES[cell.type].label.toLowerCase()}.`,
  week: (cell) => `Their week is ${formatDemandWeek(cell)}.`,
  distance: (cell) =>
    `The meeting point is over ${COVERAGE_RADIUS_KM} km from their area near ${cell.town.name}.`,
};

/**
 * Warns when a session's type, date or meeting point would not cover `cell`.
 *
 * @param {{
 *   cell: import('../api').Schemas['DemandCell'],
 *   type?: string,
 *   lat?: number,
 *   lng?: number,
 *   date?: string,
 * }} props
 */
export function CoverageNotice({ cell, ...session }) {
  const gaps = findCoverageGaps(cell, session);
  if (gaps.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title="This won't cover the demand"
      message={gaps.map((gap) => GAP_DESCRIPTIONS[gap](cell)).join(' ')}
    />
  );
}
