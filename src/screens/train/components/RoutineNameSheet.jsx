import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { BottomSheet, Button, FormField, TextField } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { findByName } from '../../../domain/workouts/lists';
import { MAX_NAME_LENGTH, routineSchema } from '../../../domain/workouts/schemas';
import { useActionRunner } from '../../../hooks/useActionRunner';

const nameResolver = yupResolver(routineSchema.pick(['name']));

function RoutineNameForm({ routine, onClose }) {
  const routines = useAppStore((state) => state.routines);
  const { crypto, haptics } = useServices();
  const { saveRoutine } = useActions();
  const showSnackbar = useSnackbar();
  const runAction = useActionRunner();
  const [routineId] = useState(() => routine.id ?? crypto.createUuid());
  const form = useForm({ resolver: nameResolver, defaultValues: { name: routine.name } });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const replacedRoutine = routine.id ? undefined : findByName(routines, typedName);

  function submitRoutine({ name }) {
    saveRoutine({ ...routine, id: replacedRoutine?.id ?? routineId, name });
    haptics.playSuccess();
    showSnackbar({ message: 'Routine saved' });
    onClose();
  }

  const handleSave = form.handleSubmit((values) =>
    runAction(() => submitRoutine(values), form.setError),
  );
  return (
    <>
      <FormField
        form={form}
        name="name"
        component={TextField}
        label="Routine name"
        hint={
          replacedRoutine &&
          'You have a routine with this name. Replace it, or choose another name to keep both.'
        }
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
      <Button label={replacedRoutine ? 'Replace routine' : 'Save routine'} onPress={handleSave} />
    </>
  );
}

/** Renames a stored `routine`, or saves one that has no id yet. */
export function RoutineNameSheet({ routine, onClose }) {
  return (
    <BottomSheet title={routine.id ? 'Rename routine' : 'Save as routine'} onClose={onClose}>
      <RoutineNameForm routine={routine} onClose={onClose} />
    </BottomSheet>
  );
}
