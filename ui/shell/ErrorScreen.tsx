import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { MessagePage } from '../MessagePage';
import { SystemAppearance } from './SystemAppearance';

/** Replaces the app after a render error or a failed read of storage. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <SystemAppearance>
      <MessagePage
        icon="umbrella-outline"
        title="Something went wrong"
        advice="Your places and settings are still on this device."
        action={{ label: 'Retry', onPress: retry }}
      />
    </SystemAppearance>
  );
}
