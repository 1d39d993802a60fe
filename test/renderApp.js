export * from './drivers/app';
export * from './drivers/controls';
