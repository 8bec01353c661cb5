import type { ConditionIconName } from '@/core/forecast/conditions';
import type { IconColorRole } from '@/theme/conditionIcons';

export interface ConditionSymbolProps {
  name: ConditionIconName;
  size: number;
  colors: Record<IconColorRole, string>;
}
