import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useServices } from '../../../context/ServicesContext';
import { insertAt, removeById } from '../../../domain/lists';
import { updateRow } from '../../../domain/workouts/blocks';
import { createRow, fillRows } from '../../../domain/workouts/rows';
import { useUndoSnackbar } from '../../../hooks/useUndoSnackbar';
import { SetRow } from './SetRow';
import { SetTableHeading } from './SetTableHeading';

function insertRow(block, row, index) {
  return { ...block, rows: insertAt(block.rows, row, index) };
}

/** Takes only primitives and stable references, so that typing renders one row. */
const SetTableRow = memo(function SetTableRow({
  exerciseId,
  exerciseName,
  index,
  row,
  filledWeight,
  filledReps,
  updateBlock,
  onSetLogged,
  ...rowProps
}) {
  const { haptics } = useServices();
  const offerUndo = useUndoSnackbar();
  const filledRow = { ...row, weight: filledWeight, reps: filledReps };

  function changeRow(changes) {
    updateBlock((block) => updateRow(block, row.id, changes));
  }

  function logRow() {
    changeRow({ ...filledRow, isLogged: true });
    Keyboard.dismiss();
    haptics.playSuccess();
    onSetLogged?.(exerciseId);
  }

  function deleteRow() {
    updateBlock((block) => ({ ...block, rows: removeById(block.rows, row.id) }));
    offerUndo(`Set ${index + 1} deleted.`, () =>
      updateBlock((block) => insertRow(block, row, index)),
    );
  }

  return (
    <SetRow
      label={`${exerciseName} set ${index + 1}`}
      setNumber={index + 1}
      row={row}
      filledRow={filledRow}
      onChange={changeRow}
      onLog={logRow}
      onDelete={deleteRow}
      {...rowProps}
    />
  );
});

export function SetTable({ block, exercise, isReadOnly, updateBlock, onSetLogged }) {
  const { crypto } = useServices();
  const filledRows = fillRows(block.rows, block.previousSets, exercise);

  function appendRow() {
    const row = createRow(crypto.createUuid(), block.unit);
    updateBlock((current) => insertRow(current, row, current.rows.length));
  }

  return (
    <>
      <SetTableHeading block={block} isReadOnly={isReadOnly} updateBlock={updateBlock} />
      <View style={styles.rows}>
        {block.rows.map((row, index) => (
          <SetTableRow
            key={row.id}
            exerciseId={block.exerciseId}
            exerciseName={exercise.name}
            index={index}
            row={row}
            filledWeight={filledRows[index].weight}
            filledReps={filledRows[index].reps}
            previousSet={block.previousSets[index]}
            blockUnit={block.unit}
            isReadOnly={isReadOnly}
            updateBlock={updateBlock}
            onSetLogged={onSetLogged}
          />
        ))}
        <Button
          label="Add set"
          aria-label={`Add set to ${exercise.name}`}
          icon="add"
          variant="secondary"
          isCompact
          isDisabled={isReadOnly}
          onPress={appendRow}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
