import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, fonts } from '../../../theme';
import { Button } from '../Button';
import { ModalSheet } from '../sheets/ModalSheet';
import { Field, PickerButton } from './Field';

/** Items are keyed by index, because native pickers turn values into strings. */
function OptionPicker({ label, placeholder, options, selectedIndex, onSelect, ...pickerProps }) {
  function handleValueChange(index) {
    const option = options[Number(index)];
    if (option) onSelect(option.value);
  }

  const items = options.map((option, index) => ({ label: option.label, value: String(index) }));
  if (selectedIndex === -1) items.unshift({ label: placeholder, value: '-1' });

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(selectedIndex)}
      onValueChange={handleValueChange}
      {...pickerProps}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} {...item} />
      ))}
    </Picker>
  );
}

/** The iOS picker is an inline wheel, so it opens in a sheet. */
function WheelSelect({ buttonProps, pickerProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <PickerButton {...buttonProps} onPress={() => setIsOpen(true)} />
      <ModalSheet
        isOpen={isOpen}
        isContentDraggable={false}
        title={pickerProps.label}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <OptionPicker {...pickerProps} itemStyle={styles.wheelItem} />
      </ModalSheet>
    </>
  );
}

/** The Android picker opens its own dialog, and lies invisibly over the themed box. */
function DialogSelect({ buttonProps, pickerProps }) {
  return (
    <View>
      <PickerButton {...buttonProps} />
      <View style={styles.overlay}>
        <OptionPicker
          {...pickerProps}
          enabled={!buttonProps.disabled}
          style={styles.dialogPicker}
        />
      </View>
    </View>
  );
}

/**
 * One choice from `options` in the system's picker, bound to a react-hook-form field.
 *
 * @param {{
 *   control: import('react-hook-form').Control,
 *   name: string,
 *   label: string,
 *   options: { value: unknown, label: string }[],
 *   placeholder?: string,
 *   hint?: string,
 *   disabled?: boolean,
 *   fill?: boolean,
 * }} props
 */
export function SelectField({
  control,
  name,
  label,
  options,
  placeholder = 'Choose',
  hint,
  disabled,
  fill,
}) {
  const { field, fieldState } = useController({ control, name });
  const selectedIndex = options.findIndex((option) => option.value === field.value);
  const text = options[selectedIndex]?.label;
  const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect;
  return (
    <Field label={label} error={fieldState.error?.message} hint={hint} fill={fill}>
      <Select
        buttonProps={{ label, text, placeholder, disabled, hasError: fieldState.invalid }}
        pickerProps={{ label, placeholder, options, selectedIndex, onSelect: field.onChange }}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  wheelItem: { fontFamily: fonts.medium, color: colors.textPrimary },
  overlay: { ...StyleSheet.absoluteFill, opacity: 0 },
  dialogPicker: { width: '100%', height: '100%' },
});
