import { SymbolView } from 'expo-symbols';

import { SF_SYMBOLS } from '@/theme/conditionIcons';

import type { ConditionSymbolProps } from './types';

export function ConditionSymbol({ name, size, colors }: ConditionSymbolProps) {
  const symbol = SF_SYMBOLS[name];
  // expo-symbols ignores a palette of fewer than two colors.
  const [primaryRole, secondaryRole = primaryRole] = symbol.colors;
  return (
    <SymbolView
      accessibilityElementsHidden
      name={symbol.name}
      size={size}
      type="palette"
      colors={[colors[primaryRole], colors[secondaryRole]]}
    />
  );
}
