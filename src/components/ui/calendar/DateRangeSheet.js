import { useState } from 'react';

import { formatDateRange } from '../../../lib/dates';
import { Button } from '../Button';
import { Row } from '../Flex';
import { ModalSheet } from '../sheets/ModalSheet';
import { Text } from '../Text';
import { extendDateRange } from './dayMarkings';
import { MonthGrid } from './MonthGrid';

function describeRange(range) {
  if (!range) return 'Tap the first day, then the last.';
  return range.to
    ? formatDateRange(range.from, range.to)
    : 'Now tap the last day, or keep one day.';
}

function RangePicker({ initialRange, clearLabel, onApply, ...gridProps }) {
  const [range, setRange] = useState(initialRange?.from ? initialRange : null);
  return (
    <>
      <MonthGrid
        range={range}
        onSelectDate={(date) => setRange(extendDateRange(range, date))}
        {...gridProps}
      />
      <Text align="center" aria-live="polite">
        {describeRange(range)}
      </Text>
      <Row>
        {clearLabel && (
          <Button fill variant="muted" label={clearLabel} onPress={() => onApply(null)} />
        )}
        <Button
          fill
          label="Apply"
          disabled={!range}
          onPress={() => onApply({ from: range.from, to: range.to ?? range.from })}
        />
      </Row>
    </>
  );
}

/**
 * Picks a range of dates, then closes. With `clearLabel` it also offers `onChange(null)`.
 *
 * @param {{
 *   isOpen: boolean,
 *   onClose: () => void,
 *   title?: string,
 *   range: { from: string, to: string } | null,
 *   onChange: (range: { from: string, to: string } | null) => void,
 *   clearLabel?: string,
 *   minDate?: string,
 *   maxDate?: string,
 * }} props
 */
export function DateRangeSheet({
  isOpen,
  onClose,
  title = 'Dates',
  range,
  onChange,
  ...pickerProps
}) {
  function applyRange(pickedRange) {
    onChange(pickedRange);
    onClose();
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={title}>
      <RangePicker initialRange={range} onApply={applyRange} {...pickerProps} />
    </ModalSheet>
  );
}
