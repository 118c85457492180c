import { Notice } from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { ACTIVITY_TYPES } from '../../activities/activityTypes';
import { formatDemandTitle, formatDemandWeek } from '../demandText';

/**
 * Names the cell that a form answers.
 *
 * @param {{ cell: import('../api').Schemas['DemandCell'] }} props
 */
export function DemandBanner({ cell }) {
  return (
    <Notice
      icon={ACTIVITY_TYPES[cell.type].icon}
      title={`Answering ${formatCount(cell.adventurerCount, 'adventurer')}`}
      message={`${formatDemandTitle(cell.type, cell.town.name)}, ${formatDemandWeek(cell)}`}
    />
  );
}
