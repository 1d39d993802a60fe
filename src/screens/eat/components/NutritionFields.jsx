import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CalorieText } from '../../../components/meals/CalorieText';
import { GramFields } from '../../../components/meals/GramFields';
import { MACRO_STYLES } from '../../../components/meals/macroStyles';
import { AppText, Button, Card, FormField, NumberField, Row } from '../../../components/ui';
import { buildMacros, calculateCalories, MACRO_FIELDS } from '../../../domain/meals/macros';
import { macroGramsSchema } from '../../../domain/meals/meal';
import { formatNumber } from '../../../domain/numbers';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { CalorieSplit } from './CalorieSplit';

const GRAM_FIELDS = MACRO_STYLES.map(({ field, label }) => ({ name: field, label }));

/** Returns the macros typed in the form's `values`, or null while one of them is invalid. */
function parseMacros(values) {
  const isValid = MACRO_FIELDS.every((field) => macroGramsSchema.isValidSync(values[field]));
  return isValid ? buildMacros((field) => macroGramsSchema.cast(values[field])) : null;
}

export function NutritionFields({ form, onFieldsChange }) {
  const isDisabled = useIsReadOnly();
  const values = useWatch({ control: form.control });
  const macros = parseMacros(values);
  const calories = macros && calculateCalories(macros);
  const fieldProps = { form, maxLength: 6, isDisabled };
  const buttonProps = { variant: 'text', isCompact: true, isDisabled };

  function overrideCalories() {
    onFieldsChange({ caloriesOverridden: true, calories: String(calories ?? '') });
  }

  function resetCalories() {
    onFieldsChange({ caloriesOverridden: false, calories: '' });
  }

  return (
    <Card>
      <GramFields {...fieldProps} fields={GRAM_FIELDS} placeholder="0" />
      <CalorieSplit macros={macros} />
      {values.caloriesOverridden ? (
        <>
          <FormField
            {...fieldProps}
            name="calories"
            component={NumberField}
            label="Calories"
            unit="kcal"
            isInteger
            hint={macros && `Your macros work out at ${formatNumber(calories)} kcal.`}
          />
          <Button {...buttonProps} label="Work out from macros" onPress={resetCalories} />
        </>
      ) : (
        <View>
          <Row isSpread>
            <CalorieText calories={calories} variant="figure" />
            <Button {...buttonProps} label="Enter my own" onPress={overrideCalories} />
          </Row>
          <AppText variant="caption" color="muted">
            Worked out from your macros
          </AppText>
        </View>
      )}
    </Card>
  );
}
