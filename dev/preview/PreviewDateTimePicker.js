import { useState } from 'react';

import { PickerModal } from '../../src/platform/PickerModal';
import { colors, fonts } from '../../src/theme';

const inputStyle = {
  margin: '16px 0',
  padding: 14,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: 14,
  color: colors.textPrimary,
  font: `20px ${fonts.bold}`,
};

/** @param {import('../../src/platform/contract').DateTimePickerProps} props */
export function PreviewDateTimePicker(props) {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const [draft, setDraft] = useState(value);

  return (
    <PickerModal title={title} onConfirm={() => onConfirm(draft || value)} onDismiss={onDismiss}>
      <input
        type={mode}
        aria-label={title}
        data-testid="date-time-picker"
        value={draft}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDraft(event.target.value)}
        style={inputStyle}
      />
    </PickerModal>
  );
}
