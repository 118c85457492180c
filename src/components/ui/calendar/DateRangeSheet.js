import { useState } from 'react';

import { formatDateRange } from '../../../lib/dates';
import { Button } from '../Button';
import { Row } from '../Flex';
import { ModalSheet } from '../sheets/ModalSheet';
import { Text } from '../Text';
import { completeDateRange, extendDateRange } from './dayMarkings';
import { MonthGrid } from './MonthGrid';

function describeRange(range) {
  if (!range) return 'Tap the first day, then the last.';
  return range.to
    ? formatDateRange(range.from, range.to)
    : 'Now tap the last day, or keep one day.';
}

/**
 * Picks a range of dates, then closes. With `clearLabel` it also offers `onChange(null)`.
 *
 * @param {{
 *   onClose: () => void,
 *   range: { from: string, to: string } | null,
 *   onChange: (range: { from: string, to: string } | null) => void,
 *   clearLabel?: string,
 *   minDate?: string,
 *   maxDate?: string,
 * }} props
 */
export function DateRangeSheet({
  onClose,
  range: initialRange,
  onChange,
  clearLabel,
  ...gridProps
}) {
  const [range, setRange] = useState(initialRange?.from ? initialRange : null);

  function applyRange(pickedRange) {
    onChange(pickedRange);
    onClose();
  }

  const footer = (
    <Row>
      {clearLabel && (
        <Button fill variant="muted" label={clearLabel} onPress={() => applyRange(null)} />
      )}
      <Button
        fill
        label="Apply"
        disabled={!range}
        onPress={() => applyRange(completeDateRange(range))}
      />
    </Row>
  );
  return (
    <ModalSheet isOpen title="Dates" footer={footer} onClose={onClose}>
      <MonthGrid
        range={range}
        onSelectDate={(date) => setRange(extendDateRange(range, date))}
        {...gridProps}
      />
      <Text align="center" aria-live="polite">
        {describeRange(range)}
      </Text>
    </ModalSheet>
  );
}
