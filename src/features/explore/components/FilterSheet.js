import { useState } from 'react';

import {
  Button,
  Chip,
  ChipRow,
  completeDateRange,
  extendDateRange,
  Field,
  ModalSheet,
  MonthGrid,
  Row,
  SegmentedControl,
} from '../../../components/ui';
import { getNextWeekRange, getToday, getWeekendRange } from '../../../lib/calendarDates';
import { RADIUS_OPTIONS } from '../../geocode/radius';
import { DEFAULT_FILTERS, updateSearch } from '../searchStore';

function listDateShortcuts(today) {
  return [
    { label: 'Any date', range: null },
    { label: 'This weekend', range: getWeekendRange(today) },
    { label: 'Next week', range: getNextWeekRange(today) },
  ];
}

/** Edits the radius and the date range; the search changes only when they are applied. */
export function FilterSheet({ search, onClose }) {
  const today = getToday();
  const [radiusKm, setRadiusKm] = useState(search.radiusKm);
  const [range, setRange] = useState(search.dateRange);

  function applyFilters(filters) {
    updateSearch(filters);
    onClose();
  }

  const dateRange = range && completeDateRange(range);
  const footer = (
    <Row>
      <Button variant="muted" label="Reset" onPress={() => applyFilters(DEFAULT_FILTERS)} />
      <Button fill label="Show activities" onPress={() => applyFilters({ radiusKm, dateRange })} />
    </Row>
  );
  return (
    <ModalSheet isOpen title="Filters" footer={footer} onClose={onClose}>
      <Field label="Distance">
        <SegmentedControl
          label="Distance"
          options={RADIUS_OPTIONS}
          value={radiusKm}
          onChange={setRadiusKm}
        />
      </Field>
      <Field label="Dates">
        <ChipRow>
          {listDateShortcuts(today).map((shortcut) => (
            <Chip
              key={shortcut.label}
              label={shortcut.label}
              selected={shortcut.range?.from === range?.from && shortcut.range?.to === range?.to}
              onPress={() => setRange(shortcut.range)}
            />
          ))}
        </ChipRow>
        <MonthGrid
          range={range}
          minDate={today}
          onSelectDate={(date) => setRange(extendDateRange(range, date))}
        />
      </Field>
    </ModalSheet>
  );
}
