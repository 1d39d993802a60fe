import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Returns `openPicker()`. The picker returns to this route, which calls `onPick(exerciseIds)`. */
export function useExercisePicker(onPick) {
  const navigation = useNavigation();
  const route = useRoute();
  const pickedExerciseIds = route.params?.pickedExerciseIds;
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    if (pickedExerciseIds) {
      navigation.setParams({ pickedExerciseIds: undefined });
      handlePick(pickedExerciseIds);
    }
  }, [navigation, pickedExerciseIds]);

  return () => navigation.navigate('ExercisePicker', { returnRouteName: route.name });
}
