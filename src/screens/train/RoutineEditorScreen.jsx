import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ProEditorHeader } from '../../components/pro/ProEditorHeader';
import { ProScreen } from '../../components/pro/ProScreen';
import { Card, FormField, ListGroup, TextField } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useActions } from '../../context/StoreContext';
import { updateById } from '../../domain/lists';
import { MAX_NAME_LENGTH, routineSchema } from '../../domain/workouts/schemas';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { AddExercisePrompt } from './components/AddExercisePrompt';
import { RoutineExerciseRow } from './components/RoutineExerciseRow';

const DEFAULT_SET_COUNT = 3;

/** Edits the param `routine`. One without an `id` is a template for a new routine. */
export function RoutineEditorScreen({ route }) {
  const { routine } = route.params;
  const { crypto, haptics } = useServices();
  const { saveRoutine } = useActions();
  const isReadOnly = useIsReadOnly();
  const runAction = useActionRunner();
  const showSnackbar = useSnackbar();

  // An entry has its own id, because a routine may repeat an exercise.
  const createEntry = (exercise) => ({ id: crypto.createUuid(), ...exercise });
  const [routineId] = useState(() => routine.id ?? crypto.createUuid());
  const [initialEntries] = useState(() => routine.exercises.map(createEntry));
  const [entries, setEntries] = useState(initialEntries);
  const form = useForm({
    resolver: yupResolver(routineSchema.pick(['name'])),
    defaultValues: { name: routine.name },
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty || entries !== initialEntries);

  function addExercises(exerciseIds) {
    const addedEntries = exerciseIds.map((exerciseId) =>
      createEntry({ exerciseId, setCount: DEFAULT_SET_COUNT }),
    );
    setEntries([...entries, ...addedEntries]);
  }

  function changeSetCount(entryId, setCount) {
    setEntries(updateById(entries, entryId, (entry) => ({ ...entry, setCount })));
  }

  function submitRoutine({ name }) {
    const exercises = entries.map(({ exerciseId, setCount }) => ({ exerciseId, setCount }));
    saveRoutine({ id: routineId, name, exercises });
    haptics.playSuccess();
    showSnackbar({ message: 'Routine saved.' });
    leaveScreen();
  }

  const handleSave = form.handleSubmit((values) =>
    runAction(() => submitRoutine(values), form.setError),
  );
  const title = routine.id ? 'Edit routine' : 'New routine';

  return (
    <ProScreen feature="train" header={<ProEditorHeader title={title} onSave={handleSave} />}>
      <Card>
        <FormField
          form={form}
          name="name"
          component={TextField}
          label="Routine name"
          placeholder="Such as Lower body"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          isDisabled={isReadOnly}
        />
      </Card>
      {entries.length > 0 && (
        <ListGroup>
          {entries.map((entry, index) => (
            <RoutineExerciseRow
              key={entry.id}
              entry={entry}
              index={index}
              entryCount={entries.length}
              updateEntries={setEntries}
              onSetCountChange={(setCount) => changeSetCount(entry.id, setCount)}
            />
          ))}
        </ListGroup>
      )}
      <AddExercisePrompt isListEmpty={entries.length === 0} onAdd={addExercises} />
    </ProScreen>
  );
}
