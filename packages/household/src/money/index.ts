export * from './billEdits';
export * from './budgets';
export * from './formatAmount';
export * from './notation';
export * from './occurrences';
export * from './readAmount';
export * from './unpaid';
