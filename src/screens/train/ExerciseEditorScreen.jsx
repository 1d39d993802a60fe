import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ProEditorHeader } from '../../components/pro/ProEditorHeader';
import { ProScreen } from '../../components/pro/ProScreen';
import { AppText, Card, Chip, FormField, TextField } from '../../components/ui';
import { spacing } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { EQUIPMENT_LABELS, MUSCLE_GROUPS } from '../../domain/workouts/exercises';
import {
  customExerciseSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../domain/workouts/schemas';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

const MUSCLE_GROUP_OPTIONS = MUSCLE_GROUPS.map((value) => ({ value, label: value }));
const EQUIPMENT_OPTIONS = [
  ...Object.entries(EQUIPMENT_LABELS).map(([value, label]) => ({ value, label })),
  { value: null, label: 'Something else' },
];

function ChipField({ label, options, value, isDisabled, onChange }) {
  return (
    <View>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

/** Edits the custom exercise `exerciseId`, or creates it from an optional `name` and `muscleGroup`. */
export function ExerciseEditorScreen({ route }) {
  const { exerciseId, name = '', muscleGroup } = route.params;
  const customExercises = useAppStore((state) => state.customExercises);
  const { haptics } = useServices();
  const { saveCustomExercise } = useActions();
  const isReadOnly = useIsReadOnly();
  const runAction = useActionRunner();
  const [storedExercise] = useState(() => customExercises.find(({ id }) => id === exerciseId));
  const form = useForm({
    resolver: yupResolver(customExerciseSchema),
    defaultValues: storedExercise ?? {
      id: exerciseId,
      name,
      muscleGroup: muscleGroup ?? 'Other',
      equipment: null,
      howTo: '',
    },
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const fieldProps = { form, isDisabled: isReadOnly };

  function submitExercise(exercise) {
    saveCustomExercise(exercise);
    haptics.playSuccess();
    leaveScreen();
  }

  const handleSave = form.handleSubmit((exercise) =>
    runAction(() => submitExercise(exercise), form.setError),
  );
  const title = storedExercise ? 'Edit exercise' : 'New exercise';

  return (
    <ProScreen feature="train" header={<ProEditorHeader title={title} onSave={handleSave} />}>
      <Card>
        <FormField
          {...fieldProps}
          name="name"
          component={TextField}
          label="Name"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
        <FormField
          {...fieldProps}
          name="muscleGroup"
          component={ChipField}
          label="Main muscle group"
          options={MUSCLE_GROUP_OPTIONS}
        />
        <FormField
          {...fieldProps}
          name="equipment"
          component={ChipField}
          label="Equipment"
          options={EQUIPMENT_OPTIONS}
        />
        <FormField
          {...fieldProps}
          name="howTo"
          component={TextField}
          label="How to"
          placeholder="Seat height, grip, cues that help you"
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </Card>
    </ProScreen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
