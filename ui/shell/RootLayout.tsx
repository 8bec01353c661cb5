import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootSiblingParent } from 'react-native-root-siblings';

import { AppProvider } from '@/state/AppProvider';

import { FONT_FILES } from './fontFiles';
import { RootStack } from './RootStack';
import { SystemAppearance } from './SystemAppearance';

void preventAutoHideAsync();

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <GestureHandlerRootView>
      <SystemAppearance>
        <RootSiblingParent>
          <AppProvider>{(areFontsLoaded || fontError) && <RootStack />}</AppProvider>
        </RootSiblingParent>
      </SystemAppearance>
    </GestureHandlerRootView>
  );
}
