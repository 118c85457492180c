import { getDatePart } from '../../../lib/calendarDates';
import { useDemandCellQuery } from '../../demand/api';
import { CoverageNotice } from '../../demand/components/CoverageNotice';
import { DemandBanner } from '../../demand/components/DemandBanner';

/**
 * The demand cell that a draft answers, with a warning if publishing it would not cover the cell.
 *
 * @param {{
 *   activity: import('../api').Schemas['Activity'],
 *   sessions?: import('../api').Schemas['ActivitySession'][],
 * }} props
 */
export function DraftDemand({ activity: { demandKey, type, lat, lng }, sessions = [] }) {
  const { data: cell } = useDemandCellQuery(demandKey);
  if (!cell) return null;

  const dates = sessions.map((session) => getDatePart(session.localStart));
  const closestDate = dates.find((date) => date >= cell.weekStart) ?? dates.at(-1);
  return (
    <>
      <DemandBanner cell={cell} />
      <CoverageNotice cell={cell} type={type} lat={lat} lng={lng} date={closestDate} />
    </>
  );
}
