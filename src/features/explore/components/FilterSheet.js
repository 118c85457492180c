import { useState } from 'react';

import {
  Button,
  Chip,
  ChipRow,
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

function FilterForm({ search, onClose }) {
  const today = getToday();
  const [radiusKm, setRadiusKm] = useState(search.radiusKm);
  const [range, setRange] = useState(search.dateRange);

  function applyFilters(filters) {
    updateSearch(filters);
    onClose();
  }

  const dateRange = range && { from: range.from, to: range.to ?? range.from };
  return (
    <>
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
      <Row>
        <Button variant="muted" label="Reset" onPress={() => applyFilters(DEFAULT_FILTERS)} />
        <Button
          fill
          label="Show activities"
          onPress={() => applyFilters({ radiusKm, dateRange })}
        />
      </Row>
    </>
  );
}

/** Edits the radius and the date range; the search changes only when they are applied. */
export function FilterSheet({ isOpen, search, onClose }) {
  return (
    <ModalSheet isOpen={isOpen} title="Filters" onClose={onClose}>
      <FilterForm search={search} onClose={onClose} />
    </ModalSheet>
  );
}
