import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, CaptionedHeading, Card, IconButton, MenuSheet, Row } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { updateById } from '../../../domain/lists';
import { isAssisted } from '../../../domain/workouts/exercises';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useExercise } from '../hooks/useExercise';
import { useExerciseMenuItems } from '../hooks/useExerciseMenuItems';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { HowToSheet } from './HowToSheet';
import { RestDurationSheet } from './RestDurationSheet';
import { SetTable } from './SetTable';

/** With large text an icon replaces the label, which would leave the name too little width. */
function HowToButton({ exercise, onPress }) {
  const isLargeText = useIsLargeText();
  const label = `How to do ${exercise.name}`;
  return isLargeText ? (
    <IconButton icon="information-circle-outline" label={label} variant="plain" onPress={onPress} />
  ) : (
    <Button label="How to" aria-label={label} variant="text" isCompact onPress={onPress} />
  );
}

export const BlockCard = memo(function BlockCard({
  block,
  index,
  blockCount,
  updateBlocks,
  onSetLogged,
}) {
  const navigation = useNavigation();
  const exercise = useExercise(block.exerciseId);
  const isReadOnly = useIsReadOnly();
  const listMenuItems = useExerciseMenuItems({
    entry: block,
    index,
    entryCount: blockCount,
    updateEntries: updateBlocks,
  });
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);
  const updateBlock = useCallback(
    (transform) => updateBlocks((blocks) => updateById(blocks, block.id, transform)),
    [updateBlocks, block.id],
  );

  const menuItems = [
    {
      label: 'History and records',
      icon: 'trending-up',
      onPress: () => navigation.navigate('ExerciseProgress', { exerciseId: block.exerciseId }),
    },
    { label: 'Rest time', icon: 'timer', onPress: () => setOpenSheet('restTime') },
    ...listMenuItems,
  ];
  const caption = isAssisted(exercise)
    ? `${exercise.muscleGroup} · Weight is assistance`
    : exercise.muscleGroup;

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <CaptionedHeading title={exercise.name} caption={caption} style={styles.titles} />
        <HowToButton exercise={exercise} onPress={() => setOpenSheet('howTo')} />
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${exercise.name}`}
          variant="plain"
          onPress={() => setOpenSheet('menu')}
        />
      </Row>
      <SetTable
        block={block}
        exercise={exercise}
        isReadOnly={isReadOnly}
        updateBlock={updateBlock}
        onSetLogged={onSetLogged}
      />
      {openSheet === 'howTo' && <HowToSheet exercise={exercise} onClose={closeSheet} />}
      {openSheet === 'restTime' && <RestDurationSheet exercise={exercise} onClose={closeSheet} />}
      {openSheet === 'menu' && (
        <MenuSheet title={exercise.name} items={menuItems} onClose={closeSheet} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: 0 },
  header: { paddingLeft: spacing.xs },
  titles: { flex: 1 },
});
