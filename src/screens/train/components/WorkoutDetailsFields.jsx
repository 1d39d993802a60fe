import {
  Card,
  ColumnRow,
  DateField,
  FormField,
  NumberField,
  TextField,
  TimeField,
} from '../../../components/ui';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../domain/workouts/schemas';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useToday } from '../../../hooks/useToday';

/** The fields of `workoutDetailsSchema`. */
export function WorkoutDetailsFields({ form }) {
  const today = useToday();
  const fieldProps = { form, isDisabled: useIsReadOnly() };

  return (
    <Card>
      <FormField
        {...fieldProps}
        name="name"
        component={TextField}
        label="Workout name"
        maxLength={MAX_NAME_LENGTH}
        nextName="durationMinutes"
      />
      <FormField {...fieldProps} name="date" component={DateField} label="Date" today={today} />
      <ColumnRow minColumnWidth={116}>
        <FormField {...fieldProps} name="startTime" component={TimeField} label="Start" />
        <FormField
          {...fieldProps}
          name="durationMinutes"
          component={NumberField}
          label="Duration"
          unit="min"
          isInteger
          maxLength={4}
          nextName="note"
        />
      </ColumnRow>
      <FormField
        {...fieldProps}
        name="note"
        component={TextField}
        label="Note"
        placeholder="How it felt, or what to try next time"
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </Card>
  );
}
