export * from './drivers/services';
export * from './drivers/store';
