import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useServices } from '../../../context/ServicesContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { updateRow } from '../../../domain/workouts/blocks';
import { insertAt, removeById } from '../../../domain/workouts/lists';
import { createRow, fillRows } from '../../../domain/workouts/rows';
import { SetRow } from './SetRow';
import { SetTableHeading } from './SetTableHeading';

export function SetTable({ block, exercise, isReadOnly, updateBlock, onSetLogged }) {
  const { crypto, haptics } = useServices();
  const showSnackbar = useSnackbar();
  const filledRows = fillRows(block.rows, block.previousSets, exercise);

  function changeRow(row, changes) {
    updateBlock((current) => updateRow(current, row.id, changes));
  }

  function insertRow(row, index) {
    updateBlock((current) => ({ ...current, rows: insertAt(current.rows, row, index) }));
  }

  function logRow(filledRow) {
    changeRow(filledRow, { ...filledRow, isLogged: true });
    Keyboard.dismiss();
    haptics.playSuccess();
    onSetLogged?.(block.exerciseId);
  }

  function deleteRow(row, index) {
    updateBlock((current) => ({ ...current, rows: removeById(current.rows, row.id) }));
    showSnackbar({
      message: `Set ${index + 1} deleted.`,
      action: { label: 'Undo', onPress: () => insertRow(row, index) },
    });
  }

  return (
    <>
      <SetTableHeading block={block} isReadOnly={isReadOnly} updateBlock={updateBlock} />
      <View style={styles.rows}>
        {block.rows.map((row, index) => (
          <SetRow
            key={row.id}
            label={`${exercise.name} set ${index + 1}`}
            setNumber={index + 1}
            row={row}
            filledRow={filledRows[index]}
            previousSet={block.previousSets[index]}
            blockUnit={block.unit}
            isReadOnly={isReadOnly}
            onChange={(changes) => changeRow(row, changes)}
            onLog={() => logRow(filledRows[index])}
            onDelete={() => deleteRow(row, index)}
          />
        ))}
        <Button
          label="Add set"
          aria-label={`Add set to ${exercise.name}`}
          icon="add"
          variant="secondary"
          isCompact
          isDisabled={isReadOnly}
          onPress={() => insertRow(createRow(crypto.createUuid(), block.unit), block.rows.length)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
