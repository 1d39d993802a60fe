import { useCallback, useEffect } from 'react';
import { ProScreen } from '../../components/pro/ProScreen';
import { Button, Card, TextField } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { getActiveWorkoutName } from '../../domain/workouts/activeWorkout';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/workouts/schemas';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { useActionRunner } from '../../hooks/useActionRunner';
import { BlockList } from './components/BlockList';
import { SessionHeader } from './components/SessionHeader';
import { useRetainedValue } from './hooks/useRetainedValue';
import { useWorkoutEnd } from './hooks/useWorkoutEnd';

export function SessionScreen() {
  const activeWorkout = useRetainedValue(useAppStore((state) => state.activeWorkout));
  const { wakeLock } = useServices();
  const { updateActiveWorkout, startRestAfterSet } = useActions();
  const { requestFinish, requestDiscard } = useWorkoutEnd(activeWorkout);
  const isReadOnly = useIsReadOnly();
  const runAction = useActionRunner();

  useEffect(() => {
    wakeLock.acquireLock();
    return () => {
      wakeLock.releaseLock();
    };
  }, [wakeLock]);

  const updateBlocks = useCallback(
    (transform) =>
      runAction(() => updateActiveWorkout(({ blocks }) => ({ blocks: transform(blocks) }))),
    [runAction, updateActiveWorkout],
  );
  const handleSetLogged = useCallback(
    (exerciseId) => runAction(() => startRestAfterSet(exerciseId)),
    [runAction, startRestAfterSet],
  );
  const updateDetails = (changes) => runAction(() => updateActiveWorkout(() => changes));

  return (
    <ProScreen
      feature="train"
      header={<SessionHeader activeWorkout={activeWorkout} onFinish={requestFinish} />}
    >
      <BlockList
        workout={activeWorkout}
        blocks={activeWorkout.blocks}
        updateBlocks={updateBlocks}
        onSetLogged={handleSetLogged}
      />
      <Card>
        <TextField
          label="Workout name"
          value={activeWorkout.name}
          placeholder={getActiveWorkoutName(activeWorkout)}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          isDisabled={isReadOnly}
          onChange={(name) => updateDetails({ name })}
        />
        <TextField
          label="Note"
          value={activeWorkout.note}
          placeholder="How it felt, or what to try next time"
          maxLength={MAX_NOTE_LENGTH}
          multiline
          isDisabled={isReadOnly}
          onChange={(note) => updateDetails({ note })}
        />
      </Card>
      <Button label="Discard" icon="trash-outline" variant="dangerText" onPress={requestDiscard} />
    </ProScreen>
  );
}
