import { useIsFocused } from 'expo-router';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/appearance';

interface ScreenProps {
  statusBarStyle?: StatusBarStyle;
  children: ReactNode;
}

/** The root view of a route. Navigators keep inactive routes mounted, so it makes them inert. */
export function Screen({ statusBarStyle = 'auto', children }: ScreenProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const inertProps = { 'aria-hidden': !isFocused, inert: !isFocused };
  return (
    <View role="main" {...inertProps} style={styles.screen}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
}));
