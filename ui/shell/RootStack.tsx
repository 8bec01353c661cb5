import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useSettings } from '@/state/hooks';
import { useIsFirstFrame } from '@/state/useIsFirstFrame';
import { usePalette } from '@/theme/appearance';

import { AlertAnnouncer } from '../alerts/AlertAnnouncer';
import { MotionReadyContext } from '../motion/MotionView';
import { ToastHost } from './ToastHost';

export function RootStack() {
  const { isOnboarded } = useSettings();
  const palette = usePalette();
  const isFirstFrame = useIsFirstFrame();
  useEffect(() => hideSplashScreen(), []);

  return (
    <MotionReadyContext value={!isFirstFrame}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
      >
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="search" options={{ animation: 'fade' }} />
          <Stack.Screen name="alert" />
          <Stack.Screen name="place/[id]" options={{ animation: 'none' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      {!isFirstFrame && <ToastHost />}
      {!isFirstFrame && <AlertAnnouncer />}
    </MotionReadyContext>
  );
}
