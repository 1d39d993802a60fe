import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { ColumnRow, FieldError, FormField, NumberField } from '../ui';

/**
 * Gram `fields` of `form` side by side, each `{ name, label }`. Their errors appear under the row,
 * because a column is too narrow for a sentence. Other props go to each `NumberField`.
 */
export function GramFields({ form, fields, ...props }) {
  const { errors } = useFormState({ control: form.control });

  return (
    <View style={styles.group}>
      <ColumnRow minColumnWidth={72}>
        {fields.map(({ name, label }, index) => (
          <FormField
            key={name}
            form={form}
            name={name}
            nextName={fields[index + 1]?.name}
            component={NumberField}
            label={label}
            unit="g"
            isErrorTextHidden
            inputStyle={styles.input}
            {...props}
          />
        ))}
      </ColumnRow>
      {fields.map(({ name, label }) => (
        <FieldError key={name} message={errors[name] && `${label}: ${errors[name].message}`} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  // Uses the gap before the unit, so that "120.5" fits on a 320 pt screen.
  input: { marginRight: -spacing.sm },
});
