import { Screen } from '@/components/Screen';

export function FamilySetupScreen() {
  return <Screen>{null}</Screen>;
}
