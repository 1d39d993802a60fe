import { AppText, BottomSheet, MarkdownText } from '../../../components/ui';
import { describeExercise } from '../../../domain/workouts/exercises';

function HowToText({ exercise }) {
  if (!exercise.howTo) {
    return (
      <AppText color="muted">
        There are no notes for this exercise yet. To add your own, open it in Records and choose
        Edit.
      </AppText>
    );
  }
  return exercise.isCustom ? (
    <AppText>{exercise.howTo}</AppText>
  ) : (
    <MarkdownText>{exercise.howTo}</MarkdownText>
  );
}

export function HowToSheet({ exercise, onClose }) {
  return (
    <BottomSheet title={exercise.name} subtitle={describeExercise(exercise)} onClose={onClose}>
      <HowToText exercise={exercise} />
    </BottomSheet>
  );
}
