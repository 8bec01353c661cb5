import { useIsFocused } from 'expo-router';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/appearance';

import { InertView } from './InertView';

interface ScreenProps {
  statusBarStyle?: StatusBarStyle;
  children: ReactNode;
}

/** The root view of a route. Navigators keep inactive routes mounted, so it makes them inert. */
export function Screen({ statusBarStyle = 'auto', children }: ScreenProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <InertView role="main" isInert={!isFocused} style={styles.screen}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {children}
    </InertView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
}));
