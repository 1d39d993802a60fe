import { Button, Card, EmptyState } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useAppStore } from '../../../context/StoreContext';
import { appendBlocks } from '../../../domain/workouts/blocks';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useExercisePicker } from '../hooks/useExercisePicker';
import { useWeightUnit } from '../hooks/useWeightUnit';
import { BlockCard } from './BlockCard';

/**
 * Edits the `blocks` of the active or a finished `workout` through `updateBlocks(transform)`. Both
 * callbacks must be stable, so that typing renders one card.
 */
export function BlockList({ workout, blocks, updateBlocks, onSetLogged }) {
  const { createUuid } = useServices().crypto;
  const workouts = useAppStore((state) => state.workouts);
  const weightUnit = useWeightUnit();
  const isReadOnly = useIsReadOnly();

  const openPicker = useExercisePicker((exerciseIds) => {
    const exercises = exerciseIds.map((exerciseId) => ({ exerciseId }));
    updateBlocks((current) =>
      appendBlocks(current, exercises, { workout, workouts, weightUnit, createUuid }),
    );
  });
  const addAction = {
    label: 'Add exercise',
    icon: 'add',
    isDisabled: isReadOnly,
    onPress: openPicker,
  };

  if (blocks.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="barbell"
          title="What are you training?"
          message="Choose from the library, or create an exercise of your own."
          action={addAction}
        />
      </Card>
    );
  }
  return (
    <>
      {blocks.map((block, index) => (
        <BlockCard
          key={block.id}
          block={block}
          index={index}
          blockCount={blocks.length}
          updateBlocks={updateBlocks}
          onSetLogged={onSetLogged}
        />
      ))}
      <Button variant="secondary" {...addAction} />
    </>
  );
}
