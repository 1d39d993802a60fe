import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldError } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { isRowComplete, parseRow } from '../../../domain/workouts/rows';
import { formatSet } from '../../../domain/workouts/workoutFormats';
import { SetCheckbox } from './SetCheckbox';
import { SetColumns } from './SetColumns';
import { SetField } from './SetField';
import { SetMenuButton } from './SetMenuButton';
import { SwipeToDelete } from './SwipeToDelete';

function PreviousSet({ set, unit }) {
  return (
    <AppText
      variant="caption"
      color="muted"
      align="center"
      isTabular
      aria-label={set ? `Last time ${formatSet(set)}` : 'No previous set'}
    >
      {set ? formatSet(set, { impliedUnit: unit }) : '–'}
    </AppText>
  );
}

/** `filledRow` is `row` with its placeholders, and is what `onLog` logs. */
export function SetRow({
  label,
  setNumber,
  row,
  filledRow,
  previousSet,
  blockUnit,
  isReadOnly,
  onChange,
  onLog,
  onDelete,
}) {
  const repsInputRef = useRef(null);
  const [hasAttemptedLog, setHasAttemptedLog] = useState(false);
  const isComplete = isRowComplete(row);
  const { values, errors } = parseRow(filledRow);
  const getError = (name) => (hasAttemptedLog || row[name] !== '' ? errors[name] : undefined);

  function logRow() {
    setHasAttemptedLog(true);
    if (values) {
      onLog();
    }
  }

  function getFieldProps(name) {
    return {
      value: row[name],
      placeholder: filledRow[name],
      hasError: Boolean(getError(name)),
      isDisabled: isReadOnly,
      onChange: (text) => onChange({ [name]: text }),
    };
  }

  return (
    <View style={styles.row}>
      <SwipeToDelete isDisabled={isReadOnly} onDelete={onDelete}>
        <SetColumns
          number={
            <SetMenuButton
              label={label}
              setNumber={setNumber}
              unit={row.unit}
              blockUnit={blockUnit}
              isDisabled={isReadOnly}
              onChange={onChange}
              onDelete={onDelete}
            />
          }
          previous={<PreviousSet set={previousSet} unit={row.unit} />}
          weight={
            <SetField
              label={`${label} weight in ${row.unit}`}
              inputMode="decimal"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => repsInputRef.current.focus()}
              {...getFieldProps('weight')}
            />
          }
          reps={
            <SetField
              ref={repsInputRef}
              label={`${label} reps`}
              inputMode="numeric"
              returnKeyType="done"
              {...getFieldProps('reps')}
            />
          }
          checkbox={
            <SetCheckbox
              label={`Log ${label}`}
              isChecked={isComplete}
              isDisabled={isReadOnly}
              onPress={isComplete ? () => onChange({ isLogged: false }) : logRow}
            />
          }
        />
      </SwipeToDelete>
      <FieldError message={getError('weight') && `Weight: ${errors.weight}`} />
      <FieldError message={getError('reps') && `Reps: ${errors.reps}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
