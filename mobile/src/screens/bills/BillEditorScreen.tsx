import { Screen } from '@/components/Screen';

export function BillEditorScreen() {
  return <Screen>{null}</Screen>;
}
