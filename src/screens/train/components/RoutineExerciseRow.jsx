import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptionedHeading, IconButton, MenuSheet, Row, Stepper } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { SET_COUNT_RANGE } from '../../../domain/workouts/schemas';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useScaledWidth } from '../../../hooks/useScaledWidth';
import { useExercise } from '../hooks/useExercise';
import { useExerciseMenuItems } from '../hooks/useExerciseMenuItems';

const MIN_TITLE_WIDTH = 116;

export function RoutineExerciseRow({ entry, onSetCountChange, ...listProps }) {
  const titleWidth = useScaledWidth(MIN_TITLE_WIDTH);
  const exercise = useExercise(entry.exerciseId);
  const isReadOnly = useIsReadOnly();
  const menuItems = useExerciseMenuItems({ entry, ...listProps });
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Row gap="xs" isWrapping style={styles.row}>
      <CaptionedHeading
        title={exercise.name}
        caption={exercise.muscleGroup}
        style={[styles.titles, { flexBasis: titleWidth }]}
      />
      <View style={styles.controls}>
        <Stepper
          label={`sets of ${exercise.name}`}
          value={entry.setCount}
          unit={entry.setCount === 1 ? 'set' : 'sets'}
          isDisabled={isReadOnly}
          onChange={onSetCountChange}
          {...SET_COUNT_RANGE}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${exercise.name}`}
          variant="plain"
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && (
        <MenuSheet title={exercise.name} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, rowGap: spacing.sm },
  // On one line the titles take the spare width; on two, the controls span the second line.
  titles: { flexGrow: 100 },
  controls: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
  },
});
