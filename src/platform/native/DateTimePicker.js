import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '../../theme';
import { PickerModal } from '../PickerModal';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// A time is placed on a day without a clock change, on which every wall-clock time exists.
const REFERENCE_DATE = new Date(2020, 0, 15);

function parseValue(value, mode) {
  return value ? parse(value, FORMATS[mode], REFERENCE_DATE) : undefined;
}

function buildPickerOptions({ mode, value, minimumDate, maximumDate }) {
  return {
    mode,
    value: parseValue(value, mode),
    minimumDate: parseValue(minimumDate, 'date'),
    maximumDate: parseValue(maximumDate, 'date'),
  };
}

// The library's component reopens the Android dialog whenever a callback prop changes.
function AndroidPicker(props) {
  const { mode, onConfirm, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions(props),
      is24Hour: getCalendars()[0].uses24hourClock,
      onValueChange: (_event, date) => onConfirm(format(date, FORMATS[mode])),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosPicker(props) {
  const { mode, title, value, onConfirm, onDismiss } = props;
  const [draft, setDraft] = useState(value);

  return (
    <PickerModal title={title} onConfirm={() => onConfirm(draft)} onDismiss={onDismiss}>
      <SystemPicker
        {...buildPickerOptions({ ...props, value: draft })}
        testID="date-time-picker"
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="light"
        accentColor={colors.accentText}
        onValueChange={(_event, date) => setDraft(format(date, FORMATS[mode]))}
        style={styles.picker}
      />
    </PickerModal>
  );
}

/** @type {import('react').ComponentType<import('../contract').DateTimePickerProps>} */
export const DateTimePicker = Platform.select({ android: AndroidPicker, ios: IosPicker });

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
