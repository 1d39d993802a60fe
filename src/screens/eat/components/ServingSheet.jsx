import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BottomSheet,
  Button,
  FormField,
  NumberField,
  Row,
  Stepper,
} from '../../../components/ui';
import { roundGrams } from '../../../domain/meals/macros';
import {
  calculateServingMacros,
  createServing,
  SERVING_GRAMS_RANGE,
  servingSchema,
} from '../../../domain/meals/servings';
import { parseDecimal } from '../../../domain/numbers';
import { formatServing } from '../mealText';
import { NutritionSummary } from './NutritionSummary';

const PORTION_STEP = 0.5;

function ServingForm({ serving, submitLabel, onSubmit }) {
  const { food } = serving;
  const form = useForm({
    defaultValues: { grams: String(serving.grams) },
    resolver: yupResolver(servingSchema),
  });
  const grams = parseDecimal(useWatch({ control: form.control, name: 'grams' })) || 0;
  const portionCount = Number((grams / food.portion.grams).toFixed(1));

  function changePortionCount(count) {
    const steppedCount = Math.round(count / PORTION_STEP) * PORTION_STEP;
    const text = String(roundGrams(steppedCount * food.portion.grams));
    form.setValue('grams', text, { shouldValidate: true });
  }

  const handleSubmit = form.handleSubmit((values) => onSubmit({ food, grams: values.grams }));

  return (
    <>
      <Row gap="xl" isWrapping style={styles.amount}>
        <View style={styles.portions}>
          <AppText variant="caption" color="muted">
            Amount
          </AppText>
          <Stepper
            label="portions"
            value={portionCount}
            unit={portionCount === 1 ? 'portion' : 'portions'}
            min={PORTION_STEP}
            max={Math.floor(SERVING_GRAMS_RANGE.max / food.portion.grams)}
            step={PORTION_STEP}
            onChange={changePortionCount}
          />
        </View>
        <FormField
          form={form}
          name="grams"
          component={NumberField}
          label="Weight"
          unit="g"
          maxLength={6}
          onSubmitEditing={handleSubmit}
          style={styles.weight}
        />
      </Row>
      <NutritionSummary macros={calculateServingMacros({ food, grams })} />
      <Button label={submitLabel} onPress={handleSubmit} />
    </>
  );
}

/** Edits the amount of `serving`, in household portions or in grams. */
export function ServingSheet({ onClose, ...props }) {
  const { food } = props.serving;
  return (
    <BottomSheet
      title={food.name}
      subtitle={`One portion: ${formatServing(createServing(food))}`}
      onClose={onClose}
    >
      <ServingForm {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-start' },
  portions: { gap: 6 },
  weight: { flexGrow: 1, flexBasis: 112 },
});
