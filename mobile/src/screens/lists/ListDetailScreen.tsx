import { Screen } from '@/components/Screen';

export function ListDetailScreen() {
  return <Screen>{null}</Screen>;
}
