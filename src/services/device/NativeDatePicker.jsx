import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import { BottomSheet, Button } from '../../components/ui';
import { usePalette } from '../../hooks/usePalette';

function AndroidDatePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
  }, []);

  // The dialog is a native window, which would stay above the app lock after a return to the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        DateTimePickerAndroid.dismiss(mode);
      }
    });
    return () => subscription.remove();
  }, [mode]);

  return null;
}

function IosDatePicker({ title, mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const palette = usePalette();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedValue)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={palette.primary}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

/**
 * Shows the platform's picker while mounted. `mode` is `date` or `time`; `value`, `minimumDate`
 * and `maximumDate` are Dates. It ends by calling `onConfirm(date)` or `onCancel()`.
 */
export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
