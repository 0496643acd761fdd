export const useMyDueTaskCount = (): number => 0;
