export const useUrgentBillCount = (): number => 0;
