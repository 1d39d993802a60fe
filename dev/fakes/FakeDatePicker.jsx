import moment from 'moment';
import { useState } from 'react';
import { DateCalendar } from '../../src/components/calendar/DateCalendar';
import { BottomSheet, Button, TextField } from '../../src/components/ui';
import { isValidDate, toLocalDate } from '../../src/domain/dates';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function PickerForm({ mode, value, minimumDate, maximumDate, onConfirm }) {
  const format = FORMATS[mode];
  const [text, setText] = useState(moment(value).format(format));
  const instant = moment(text, format, true);
  const isOutOfRange = instant < minimumDate || instant > maximumDate;

  return (
    <>
      {mode === 'date' && (
        <DateCalendar
          value={isValidDate(text) ? text : null}
          maximumDate={toLocalDate(maximumDate)}
          onChange={setText}
        />
      )}
      <TextField
        label={format}
        value={text}
        error={isOutOfRange ? 'That date can’t be chosen here.' : null}
        onChange={setText}
      />
      <Button
        label="Done"
        isDisabled={!instant.isValid() || isOutOfRange}
        onPress={() => onConfirm(instant.toDate())}
      />
    </>
  );
}

/** Replaces the native picker with a calendar and a text field. */
export function FakeDatePicker({ title, onCancel, ...props }) {
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <PickerForm {...props} />
    </BottomSheet>
  );
}
