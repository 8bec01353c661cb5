import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Feather from '@expo/vector-icons/Feather';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootSiblingParent } from 'react-native-root-siblings';

import { AppProvider } from '@/state/AppProvider';
import { FONTS } from '@/theme/typography';

import { RootStack } from './RootStack';
import { SystemAppearance } from './SystemAppearance';

const FONT_FILES = {
  [FONTS.regular]: Figtree_400Regular,
  [FONTS.medium]: Figtree_500Medium,
  [FONTS.semibold]: Figtree_600SemiBold,
  [FONTS.bold]: Figtree_700Bold,
  ...Ionicons.font,
  ...Feather.font,
};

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
