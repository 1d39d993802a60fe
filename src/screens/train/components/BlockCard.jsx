import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, IconButton, MenuSheet, Row } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useSnackbar } from '../../../context/SnackbarContext';
import { isAssisted } from '../../../domain/workouts/exercises';
import { insertAt, removeById, updateById } from '../../../domain/workouts/lists';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useExercise } from '../hooks/useExercise';
import { HowToSheet } from './HowToSheet';
import { RestDurationSheet } from './RestDurationSheet';
import { SetTable } from './SetTable';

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
  const showSnackbar = useSnackbar();
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);
  const updateBlock = (transform) =>
    updateBlocks((blocks) => updateById(blocks, block.id, transform));
  const insertBlock = (targetIndex) =>
    updateBlocks((blocks) => insertAt(blocks, block, targetIndex));

  function removeBlock() {
    updateBlocks((blocks) => removeById(blocks, block.id));
    showSnackbar({
      message: `${exercise.name} removed`,
      action: { label: 'Undo', onPress: () => insertBlock(index) },
    });
  }

  const menuItems = [
    {
      label: 'History and records',
      icon: 'trending-up',
      onPress: () => navigation.navigate('ExerciseProgress', { exerciseId: block.exerciseId }),
    },
    { label: 'Rest time', icon: 'timer', onPress: () => setOpenSheet('restTime') },
    {
      label: 'Move up',
      icon: 'arrow-up',
      isDisabled: isReadOnly || index === 0,
      onPress: () => insertBlock(index - 1),
    },
    {
      label: 'Move down',
      icon: 'arrow-down',
      isDisabled: isReadOnly || index === blockCount - 1,
      onPress: () => insertBlock(index + 1),
    },
    {
      label: 'Remove exercise',
      icon: 'trash',
      isDestructive: true,
      isDisabled: isReadOnly,
      onPress: removeBlock,
    },
  ];

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="row" role="heading">
            {exercise.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {exercise.muscleGroup}
            {isAssisted(exercise) && ' · Weight is assistance'}
          </AppText>
        </View>
        <Button
          label="How to"
          aria-label={`How to do ${exercise.name}`}
          variant="text"
          isCompact
          onPress={() => setOpenSheet('howTo')}
        />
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
