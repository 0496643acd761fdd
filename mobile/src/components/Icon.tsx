import Feather from '@expo/vector-icons/Feather';

import { useColors, type ColorName } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, color = 'brand' }: IconProps) {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}
