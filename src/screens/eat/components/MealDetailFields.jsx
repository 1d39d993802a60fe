import {
  Card,
  ColumnRow,
  DateField,
  FormField,
  SegmentedControl,
  TextField,
  TimeField,
} from '../../../components/ui';
import { MAX_MEAL_NAME_LENGTH, MEAL_TYPES } from '../../../domain/meals/meal';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useToday } from '../../../hooks/useToday';
import { MEAL_TYPE_STYLES } from '../mealText';

const TYPE_OPTIONS = MEAL_TYPES.map((value) => ({ value, label: MEAL_TYPE_STYLES[value].label }));

export function MealDetailFields({ form, onTypeChange, onTimeChange }) {
  const today = useToday();
  const fieldProps = { form, isDisabled: useIsReadOnly() };

  return (
    <Card>
      <FormField
        {...fieldProps}
        name="name"
        nextName="proteinG"
        component={TextField}
        label="Name"
        placeholder="What did you eat?"
        maxLength={MAX_MEAL_NAME_LENGTH}
      />
      <FormField
        {...fieldProps}
        name="type"
        component={SegmentedControl}
        label="Meal type"
        options={TYPE_OPTIONS}
        onChange={onTypeChange}
      />
      <ColumnRow minColumnWidth={116}>
        <FormField {...fieldProps} name="date" component={DateField} label="Date" today={today} />
        <FormField
          {...fieldProps}
          name="time"
          component={TimeField}
          label="Time"
          onChange={onTimeChange}
        />
      </ColumnRow>
    </Card>
  );
}
