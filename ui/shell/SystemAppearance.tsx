import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { AppearanceContext } from '@/theme/appearance';

export function SystemAppearance({ children }: { children: ReactNode }) {
  const appearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
