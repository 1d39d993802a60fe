import { useServices } from '../../../context/ServicesContext';
import { useAppStore } from '../../../context/StoreContext';
import { appendBlocks } from '../../../domain/workouts/blocks';
import { AddExercisePrompt } from './AddExercisePrompt';
import { BlockCard } from './BlockCard';

/**
 * Edits the `blocks` of the active or a finished `workout` through `updateBlocks(transform)`. Both
 * callbacks must be stable, so that typing renders one card.
 */
export function BlockList({ workout, blocks, updateBlocks, onSetLogged }) {
  const { createUuid } = useServices().crypto;
  const workouts = useAppStore((state) => state.workouts);
  const profile = useAppStore((state) => state.profile);

  function addExercises(exerciseIds) {
    const exercises = exerciseIds.map((exerciseId) => ({ exerciseId }));
    updateBlocks((current) =>
      appendBlocks(current, exercises, { workout, workouts, profile, createUuid }),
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
      <AddExercisePrompt isListEmpty={blocks.length === 0} onAdd={addExercises} />
    </>
  );
}
