export * from './builders/workouts';
export { buildCollection as buildWorkoutCollection } from './builders/collections';
