export * from './files';
export type { RowSource } from './snapshot';
