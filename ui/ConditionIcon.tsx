import type { ConditionIconName } from '@/core/forecast/conditions';
import { useAppearance } from '@/theme/appearance';
import { ICON_COLORS, type IconBackground } from '@/theme/conditionIcons';

import { ConditionSymbol } from './conditionSymbol/ConditionSymbol';

interface ConditionIconProps {
  name: ConditionIconName;
  size: number;
  /** Defaults to a card in the active appearance. */
  background?: IconBackground;
}

export function ConditionIcon({ name, size, background }: ConditionIconProps) {
  const appearance = useAppearance();
  return <ConditionSymbol name={name} size={size} colors={ICON_COLORS[background ?? appearance]} />;
}
