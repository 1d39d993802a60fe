import { useMemo } from 'react';
import { useAppStore } from '../../../context/StoreContext';
import {
  summarizeMood,
  summarizeNutrient,
  summarizeVolume,
} from '../../../domain/patterns/metrics';
import { summarizeMoodByCycleDay } from '../../../domain/patterns/moodByCycleDay';
import { summarizeTagsByPhase } from '../../../domain/patterns/tagsByPhase';
import { useToday } from '../../../hooks/useToday';

/** Returns every summary that the Patterns screen shows. */
export function usePatterns() {
  const cycles = useAppStore((state) => state.cycles);
  const journalEntries = useAppStore((state) => state.journalEntries);
  const workouts = useAppStore((state) => state.workouts);
  const meals = useAppStore((state) => state.meals);
  const weightUnit = useAppStore((state) => state.profile.weightUnit);
  const today = useToday();

  return useMemo(
    () => ({
      mood: summarizeMood(journalEntries, cycles),
      moodByCycleDay: summarizeMoodByCycleDay(journalEntries, cycles),
      tagsByPhase: summarizeTagsByPhase(journalEntries, cycles),
      volume: summarizeVolume(workouts, cycles, weightUnit),
      calories: summarizeNutrient({ meals, cycles, today }, 'calories'),
      protein: summarizeNutrient({ meals, cycles, today }, 'proteinG'),
      weightUnit,
    }),
    [cycles, journalEntries, workouts, meals, weightUnit, today],
  );
}
