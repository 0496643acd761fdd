import { Screen } from '@/components/Screen';

export function TaskEditorScreen() {
  return <Screen>{null}</Screen>;
}
