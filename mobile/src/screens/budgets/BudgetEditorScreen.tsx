import { Screen } from '@/components/Screen';

export function BudgetEditorScreen() {
  return <Screen>{null}</Screen>;
}
