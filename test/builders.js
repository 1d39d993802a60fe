export * from './builders/cycles';
export * from './builders/state';
