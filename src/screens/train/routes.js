import { ExerciseEditorScreen } from './ExerciseEditorScreen';
import { ExercisePickerScreen } from './ExercisePickerScreen';
import { ExerciseProgressScreen } from './ExerciseProgressScreen';
import { RecordsScreen } from './RecordsScreen';
import { RoutineEditorScreen } from './RoutineEditorScreen';
import { SessionScreen } from './SessionScreen';
import { WorkoutDetailScreen } from './WorkoutDetailScreen';
import { WorkoutEditorScreen } from './WorkoutEditorScreen';
import { WorkoutSummaryScreen } from './WorkoutSummaryScreen';

export const trainRoutes = [
  { name: 'Session', component: SessionScreen, isModal: true },
  { name: 'ExercisePicker', component: ExercisePickerScreen, isModal: true },
  { name: 'ExerciseEditor', component: ExerciseEditorScreen, isModal: true },
  { name: 'WorkoutSummary', component: WorkoutSummaryScreen, isModal: true },
  { name: 'WorkoutDetail', component: WorkoutDetailScreen },
  { name: 'WorkoutEditor', component: WorkoutEditorScreen, isModal: true },
  { name: 'RoutineEditor', component: RoutineEditorScreen, isModal: true },
  { name: 'Records', component: RecordsScreen },
  { name: 'ExerciseProgress', component: ExerciseProgressScreen },
];
