export * from './formatAmount';
export * from './notation';
export * from './readAmount';
