import { StyleSheet } from 'react-native';
import { useDialogs } from '../../context/DialogContext';
import { formatRelativeDate } from '../../domain/dateFormats';
import { getLaterDate } from '../../domain/dates';
import { AppText } from './AppText';
import { FieldFrame, useFieldBoxStyle } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function PickerField({ label, text, icon, pickValue, onChange, error, hint, isDisabled, style }) {
  const boxStyle = useFieldBoxStyle({ error, isDisabled });

  async function handlePress() {
    const value = await pickValue();
    if (value) {
      onChange(value);
    }
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}: ${text}`}
        isDisabled={isDisabled}
        onPress={handlePress}
        style={boxStyle}
      >
        <AppText style={styles.text}>{text}</AppText>
        {!isDisabled && <Icon name={icon} size={16} color="muted" />}
      </Touchable>
    </FieldFrame>
  );
}

/** Picks a `YYYY-MM-DD` date up to `today`. While `value` is null it shows `placeholder`. */
export function DateField({ value, today, placeholder = 'Choose', ...props }) {
  const { pickDate } = useDialogs();
  const initialDate = value ?? today;
  const maximumDate = getLaterDate(today, initialDate);
  return (
    <PickerField
      icon="calendar-outline"
      text={value ? formatRelativeDate(value, today) : placeholder}
      pickValue={() => pickDate({ title: props.label, value: initialDate, maximumDate })}
      {...props}
    />
  );
}

/** Picks an `HH:mm` time. */
export function TimeField({ value, ...props }) {
  const { pickTime } = useDialogs();
  return (
    <PickerField
      icon="time-outline"
      text={value}
      pickValue={() => pickTime({ title: props.label, value })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, fontSize: 16 },
});
